// AES-256-GCM for stored values: Base64 of the IV, the ciphertext and the tag.
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { decodeBase64, encodeBase64 } from './base64.js';

export const KEY_BYTES = 32;
export const IV_BYTES = 12;
export const SALT_BYTES = 16;

/** `label` is authenticated data, so a value cannot be moved to another storage key. */
export function createCipher(key, random) {
  function encrypt(plaintext, label) {
    const iv = random.getBytes(IV_BYTES);
    return encodeBase64(concatBytes(iv, gcm(key, iv, utf8ToBytes(label)).encrypt(plaintext)));
  }

  /** Returns the plaintext bytes, or null when `text` is not authentic. */
  function decrypt(text, label) {
    try {
      const bytes = decodeBase64(text);
      const iv = bytes.subarray(0, IV_BYTES);
      return gcm(key, iv, utf8ToBytes(label)).decrypt(bytes.subarray(IV_BYTES));
    } catch {
      return null;
    }
  }

  return { encrypt, decrypt };
}
