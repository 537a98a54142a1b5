import { randomInt } from 'node:crypto';
import { computeSha256 } from '../secrets.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function generateGroup() {
  return Array.from(
    { length: GROUP_LENGTH },
    () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)],
  ).join('');
}

export function generateInvitationCode() {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case, white space and dashes. Crockford base32 decodes O as 0, and I and L as 1. */
export function hashInvitationCode(code) {
  const normalizedCode = code
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return computeSha256(normalizedCode);
}
