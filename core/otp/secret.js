// Base32 OTP secrets, read as leniently as sites write them.
import { base32 } from '@scure/base';

import { AppError } from '../errors.js';

const BITS_PER_CHARACTER = 5;
const CHARACTERS_PER_BLOCK = 8;
// Two characters are the fewest that hold a whole byte.
const BASE32_PATTERN = /^[a-zA-Z2-7]{2,}$/;
// Whitespace, hyphens, and the zero-width and direction marks that copying from a page adds.
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015-]/g;

/** Returns `text` in upper case without separators or padding. Throws unless it is Base32. */
export function normalizeOtpSecret(text) {
  const secret = text.replace(SEPARATOR_PATTERN, '').replace(/=+$/, '');
  if (secret === '') throw new AppError('missingOtpSecret');
  if (!BASE32_PATTERN.test(secret)) throw new AppError('invalidOtpSecret');
  return secret.toUpperCase();
}

/** Returns the key bytes of `text`. Bits after the last whole byte are discarded. */
export function decodeOtpSecret(text) {
  const secret = normalizeOtpSecret(text);
  const paddedLength = Math.ceil(secret.length / CHARACTERS_PER_BLOCK) * CHARACTERS_PER_BLOCK;
  const byteCount = Math.floor((secret.length * BITS_PER_CHARACTER) / 8);
  return base32.decode(secret.padEnd(paddedLength, 'A')).slice(0, byteCount);
}
