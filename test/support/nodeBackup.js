// Reads and writes the backup format with node:crypto alone, independently of the app's code.
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

export const PASSPHRASE = 'correct horse battery';
const TAG_BYTES = 16;

function deriveKey(passphrase, salt, iterations) {
  return pbkdf2Sync(passphrase.normalize('NFC'), salt, iterations, 32, 'sha256');
}

export function writeBackup(accounts, { passphrase = PASSPHRASE, iterations = 210_000 } = {}) {
  const [salt, iv] = [randomBytes(16), randomBytes(12)];
  const cipher = createCipheriv('aes-256-gcm', deriveKey(passphrase, salt, iterations), iv);
  const parts = [cipher.update(JSON.stringify(accounts)), cipher.final(), cipher.getAuthTag()];
  return JSON.stringify({
    version: 1,
    kdf: 'PBKDF2-SHA256',
    iterations,
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
    ciphertext: Buffer.concat(parts).toString('base64'),
  });
}

export function readBackup(text, passphrase = PASSPHRASE) {
  const file = JSON.parse(text);
  const [salt, iv, ciphertext] = [file.salt, file.iv, file.ciphertext].map((value) =>
    Buffer.from(value, 'base64'),
  );
  const decipher = createDecipheriv(
    'aes-256-gcm',
    deriveKey(passphrase, salt, file.iterations),
    iv,
  );
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
  return JSON.parse(
    Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_BYTES)), decipher.final()]),
  );
}
