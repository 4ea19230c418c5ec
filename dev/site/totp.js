// The site's TOTP (SHA-1, 6 digits, 30 s), on node:crypto so that it checks the app's independently.
import { createHmac } from 'node:crypto';

import { base32nopad } from '@scure/base';

export const TOTP_PERIOD_MS = 30_000;

export function generateTotp(secret, timeMs) {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(timeMs / TOTP_PERIOD_MS)));
  const digest = createHmac('sha1', base32nopad.decode(secret)).update(counter).digest();
  const value = digest.readUInt32BE(digest.at(-1) & 0x0f) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

// Accepts the previous and the next period too, for clock drift.
export function verifyTotp(secret, otp, timeMs) {
  return [-1, 0, 1].some((step) => generateTotp(secret, timeMs + step * TOTP_PERIOD_MS) === otp);
}
