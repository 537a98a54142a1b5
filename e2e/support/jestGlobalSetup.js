import { startBackend } from './startBackend';

export default async function setUpBackend() {
  globalThis.stopBackend = await startBackend();
}
