// The backup file, version 1: AES-256-GCM over the JSON array of accounts.
import { gcm } from '@noble/ciphers/aes.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { BACKUP_ITERATIONS } from '../../constants/limits.js';
import { yieldToEventLoop } from '../async.js';
import { decodeBase64, encodeBase64 } from '../crypto/base64.js';
import { IV_BYTES, SALT_BYTES } from '../crypto/cipher.js';
import { derivePassphraseKey } from '../crypto/passphraseKey.js';
import { AppError } from '../errors.js';
import { parseJsonBytes } from '../json.js';

const VERSION = 1;
const KDF_NAME = 'PBKDF2-SHA256';

function deriveKey(passphrase, salt, iterations, task) {
  return derivePassphraseKey(passphrase.normalize('NFC'), salt, iterations, task);
}

/** Returns the text of the file. `task` is `{ onProgress, signal }`. */
export async function encryptBackup(accounts, passphrase, random, task) {
  const salt = random.getBytes(SALT_BYTES);
  const iv = random.getBytes(IV_BYTES);
  const key = await deriveKey(passphrase, salt, BACKUP_ITERATIONS, task);
  const ciphertext = gcm(key, iv).encrypt(utf8ToBytes(JSON.stringify(accounts)));
  await yieldToEventLoop();
  return JSON.stringify({
    version: VERSION,
    kdf: KDF_NAME,
    iterations: BACKUP_ITERATIONS,
    salt: encodeBase64(salt),
    iv: encodeBase64(iv),
    ciphertext: encodeBase64(ciphertext),
  });
}

function decodeField(text) {
  try {
    return decodeBase64(text.trim());
  } catch {
    throw new AppError('damagedFile');
  }
}

/** Checks the parsed JSON of a backup file. Decoding `ciphertext` is slow, so it is left for later. */
export function parseBackupEnvelope({ version, kdf, iterations, ciphertext, ...fields }) {
  if (version !== VERSION || kdf !== KDF_NAME) throw new AppError('unknownBackupVersion');
  if (typeof ciphertext !== 'string') throw new AppError('damagedFile');
  const [salt, iv] = [fields.salt, fields.iv].map(decodeField);
  const hasValidCount = Number.isSafeInteger(iterations) && iterations > 0;
  if (!hasValidCount || salt.length !== SALT_BYTES || iv.length !== IV_BYTES) {
    throw new AppError('damagedFile');
  }
  return { iterations, salt, iv, ciphertext };
}

/** Returns the decrypted JSON value, which the caller still has to validate. */
export async function decryptBackup({ iterations, salt, iv, ciphertext }, passphrase, task) {
  const ciphertextBytes = decodeField(ciphertext);
  const key = await deriveKey(passphrase, salt, iterations, task);
  try {
    return parseJsonBytes(gcm(key, iv).decrypt(ciphertextBytes));
  } catch {
    throw new AppError('wrongPassphrase');
  }
}
