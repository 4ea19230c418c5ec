// Aegis vault exports, plain or encrypted, with content versions 1 to 3.
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { MAX_SCRYPT_BYTES, MEGABYTE } from '../../../constants/limits.js';
import { PROGRESS_SLICE_MS } from '../../../constants/timings.js';
import { assertNotCancelled } from '../../async.js';
import { decodeBase64 } from '../../crypto/base64.js';
import { KEY_BYTES } from '../../crypto/cipher.js';
import { AppError } from '../../errors.js';
import { decryptGcm, parseDecryptedJson } from './decryption.js';
import { indexGroupNames } from './groupNames.js';

const PASSWORD_SLOT_TYPE = 1;
const SCRYPT_BLOCK_BYTES = 128;

function getPasswordSlots({ slots }) {
  if (!Array.isArray(slots)) throw new AppError('damagedFile');
  const passwordSlots = slots.filter((slot) => slot?.type === PASSWORD_SLOT_TYPE);
  if (passwordSlots.length === 0) throw new AppError('unsupportedEncryption', { app: 'Aegis' });
  // Counting `p` bounds the time as well as the memory.
  if (passwordSlots.some(({ n, r, p }) => SCRYPT_BLOCK_BYTES * n * r * p > MAX_SCRYPT_BYTES)) {
    throw new AppError('scryptTooLarge', { megabytes: MAX_SCRYPT_BYTES / MEGABYTE });
  }
  return passwordSlots;
}

function deriveSlotKey(passphrase, { salt, n, r, p }, onProgress) {
  const options = { N: n, r, p, dkLen: KEY_BYTES, asyncTick: PROGRESS_SLICE_MS, onProgress };
  return scryptAsync(passphrase, hexToBytes(salt), options);
}

function decryptValue(key, { nonce, tag }, ciphertext) {
  return decryptGcm(key, hexToBytes(nonce), concatBytes(ciphertext, hexToBytes(tag)));
}

async function decryptDatabase({ header, db }, slots, passphrase, { onProgress, signal }) {
  for (const [index, slot] of slots.entries()) {
    const slotKey = await deriveSlotKey(passphrase, slot, (fraction) => {
      assertNotCancelled(signal);
      onProgress((index + fraction) / slots.length);
    });
    const masterKey = decryptValue(slotKey, slot.key_params, hexToBytes(slot.key));
    if (masterKey) {
      return parseDecryptedJson(decryptValue(masterKey, header.params, decodeBase64(db)));
    }
  }
  throw new AppError('wrongPassphrase');
}

function readDatabase({ entries, groups }) {
  const groupNames = indexGroupNames(groups, 'uuid');
  function toEntry(record) {
    const { algo, ...otpFields } = record.info;
    return {
      issuer: record.issuer,
      login: record.name,
      notes: record.note,
      favourite: record.favorite,
      groups: record.groups?.map((uuid) => groupNames.get(uuid)) ?? [record.group],
      otp: { type: record.type, algorithm: algo, ...otpFields },
    };
  }
  return { records: entries, toEntry };
}

export function identifyAegis(json) {
  if (!json.header || !json.db) return null;
  if (typeof json.db !== 'string') {
    return { format: 'Aegis', loadContent: () => readDatabase(json.db) };
  }
  const slots = getPasswordSlots(json.header);
  return {
    format: 'Aegis',
    needsPassphrase: true,
    loadContent: async (passphrase, task) =>
      readDatabase(await decryptDatabase(json, slots, passphrase, task)),
  };
}
