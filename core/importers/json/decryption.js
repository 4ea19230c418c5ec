// The decryption steps that the encrypted exports share.
import { gcm } from '@noble/ciphers/aes.js';

import { AppError } from '../../errors.js';
import { parseJsonBytes } from '../../json.js';

/** Returns the plaintext, or null when `ciphertext` (tag last) is not authentic under `key`. */
export function decryptGcm(key, iv, ciphertext) {
  try {
    return gcm(key, iv).decrypt(ciphertext);
  } catch {
    return null;
  }
}

/** `plaintext` is the bytes of a JSON text, or null after a failed authentication. */
export function parseDecryptedJson(plaintext) {
  if (plaintext === null) throw new AppError('wrongPassphrase');
  return parseJsonBytes(plaintext);
}
