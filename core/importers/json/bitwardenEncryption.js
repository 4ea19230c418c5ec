// Decrypts Bitwarden's password-protected export: PBKDF2, HKDF-Expand, then AES-CBC with HMAC.
import { cbc } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { expand } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { yieldToEventLoop } from '../../async.js';
import { decodeBase64 } from '../../crypto/base64.js';
import { KEY_BYTES } from '../../crypto/cipher.js';
import { derivePassphraseKey } from '../../crypto/passphraseKey.js';
import { AppError } from '../../errors.js';
import { parseDecryptedJson } from './decryption.js';

const CBC_HMAC_PREFIX = '2.';

function parseEncryptedString(text) {
  const parts = text.slice(CBC_HMAC_PREFIX.length).split('|');
  if (!text.startsWith(CBC_HMAC_PREFIX) || parts.length !== 3) throw new AppError('damagedFile');
  const [iv, ciphertext, mac] = parts.map(decodeBase64);
  return { iv, ciphertext, mac };
}

export async function decryptBitwardenExport({ data, salt, kdfIterations }, passphrase, task) {
  const { iv, ciphertext, mac } = parseEncryptedString(data);
  // The salt is the Base64 text itself, not the bytes that it encodes.
  const key = await derivePassphraseKey(passphrase, utf8ToBytes(salt), kdfIterations, task);
  const expandKey = (info) => expand(sha256, key, utf8ToBytes(info), KEY_BYTES);
  const expectedMac = hmac(sha256, expandKey('mac'), concatBytes(iv, ciphertext));
  if (!equalBytes(mac, expectedMac)) throw new AppError('wrongPassphrase');
  await yieldToEventLoop();
  return parseDecryptedJson(cbc(expandKey('enc'), iv).decrypt(ciphertext));
}
