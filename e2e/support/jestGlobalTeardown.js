export default function tearDownBackend() {
  return globalThis.stopBackend();
}
