// The keystore record: the vault key, sealed under a key derived from the PIN.
import { hmac } from '@noble/hashes/hmac.js';
import { pbkdf2, pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import {
  MAX_PIN_ITERATIONS,
  MAX_PIN_LENGTH,
  MIN_PIN_ITERATIONS,
  MIN_PIN_LENGTH,
} from '../../constants/limits.js';
import { PIN_DERIVATION_TARGET_MS, TIME_SLICE_MS } from '../../constants/timings.js';
import { decodeBase64, encodeBase64 } from '../crypto/base64.js';
import { createCipher, KEY_BYTES, SALT_BYTES } from '../crypto/cipher.js';
import { AppError } from '../errors.js';

const RECORD_VERSION = 1;
const KEY_ID_BYTES = 8;
const CALIBRATION_ITERATIONS = 1000;
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export function assertValidPin(pin) {
  if (!PIN_PATTERN.test(pin)) {
    throw new AppError('invalidPin', { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH });
  }
}

function derivePinKey(pin, salt, iterations) {
  const options = { c: iterations, dkLen: KEY_BYTES, asyncTick: TIME_SLICE_MS };
  return pbkdf2Async(sha256, pin, salt, options);
}

// Keyed with the vault key, so that a copy of the settings cannot be used to test a guess.
const computePinHash = (vaultKey, pinKey) => encodeBase64(hmac(sha256, vaultKey.bytes, pinKey));

export function createPinRecords({ random, clock }) {
  function calibrateIterations(salt) {
    const start = clock.getMonotonicTime();
    pbkdf2(sha256, salt, salt, { c: CALIBRATION_ITERATIONS, dkLen: KEY_BYTES });
    const elapsedMs = clock.getMonotonicTime() - start;
    const iterations = Math.round((CALIBRATION_ITERATIONS * PIN_DERIVATION_TARGET_MS) / elapsedMs);
    return Math.min(MAX_PIN_ITERATIONS, Math.max(MIN_PIN_ITERATIONS, iterations));
  }

  function generateVaultKey() {
    return { id: bytesToHex(random.getBytes(KEY_ID_BYTES)), bytes: random.getBytes(KEY_BYTES) };
  }

  /** Returns `{ record, pinHash }`. */
  async function sealVaultKey(vaultKey, pin, generation) {
    const salt = random.getBytes(SALT_BYTES);
    const iterations = calibrateIterations(salt);
    const pinKey = await derivePinKey(pin, salt, iterations);
    const record = {
      version: RECORD_VERSION,
      keyId: vaultKey.id,
      generation,
      salt: encodeBase64(salt),
      iterations,
      sealedKey: createCipher(pinKey, random).encrypt(vaultKey.bytes, vaultKey.id),
    };
    return { record, pinHash: computePinHash(vaultKey, pinKey) };
  }

  /** Returns `{ vaultKey, pinHash }`, or null when `pin` is wrong. */
  async function unsealVaultKey(record, pin) {
    const pinKey = await derivePinKey(pin, decodeBase64(record.salt), record.iterations);
    const bytes = createCipher(pinKey, random).decrypt(record.sealedKey, record.keyId);
    if (!bytes) return null;
    const vaultKey = { id: record.keyId, bytes };
    return { vaultKey, pinHash: computePinHash(vaultKey, pinKey) };
  }

  return { generateVaultKey, sealVaultKey, unsealVaultKey };
}
