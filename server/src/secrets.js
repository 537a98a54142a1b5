import { hash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text) {
  return hash('sha256', text, 'buffer');
}
