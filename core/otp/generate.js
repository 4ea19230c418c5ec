// One-time codes: HOTP (RFC 4226), TOTP (RFC 6238) and Steam Guard.
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { createView, hexToBytes } from '@noble/hashes/utils.js';

import { decodeOtpSecret } from './secret.js';

const HASH_FUNCTIONS = { SHA1: sha1, SHA256: sha256, SHA512: sha512 };
const STEAM_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY';

/** Returns the 31-bit result of dynamic truncation (RFC 4226, section 5.3). */
function computeTruncatedHmac(otp, counter) {
  const message = hexToBytes(counter.toString(16).padStart(16, '0'));
  const digest = hmac(HASH_FUNCTIONS[otp.algorithm], decodeOtpSecret(otp.secret), message);
  const offset = digest[digest.length - 1] & 0x0f;
  return createView(digest).getUint32(offset) & 0x7fffffff;
}

/** Steam writes `value` in base 26, least significant character first. */
function formatSteamCode(value, length) {
  const radix = STEAM_ALPHABET.length;
  return Array.from(
    { length },
    (_, index) => STEAM_ALPHABET[Math.floor(value / radix ** index) % radix],
  ).join('');
}

/** Returns the code at `unixSeconds`, or for HOTP the code of `otp.counter`. */
export function generateOtpCode(otp, unixSeconds) {
  const counter = otp.type === 'hotp' ? otp.counter : Math.floor(unixSeconds / otp.period);
  const value = computeTruncatedHmac(otp, counter);
  if (otp.type === 'steam') return formatSteamCode(value, otp.digits);
  return String(value % 10 ** otp.digits).padStart(otp.digits, '0');
}

/** Returns the whole seconds until a time-based code changes, from `otp.period` down to 1. */
export function getRemainingSeconds(otp, unixSeconds) {
  return otp.period - (Math.floor(unixSeconds) % otp.period);
}
