// The PIN's route to the vault key: setting a PIN, checking one, and keeping its record whole.
import { didSucceed } from '../async.js';
import { getIsoTimestamp } from '../time.js';
import { createKeySlots } from './keySlots.js';
import { createPinRecords } from './pinRecord.js';

export function createPinKey({ services, settings, attempts }) {
  const slots = createKeySlots(services.keystore);
  const { generateVaultKey, sealVaultKey, unsealVaultKey } = createPinRecords(services);
  let record = null;

  // The keystore record is the authority, so this copy may lag until the next correct PIN.
  function savePinSettings(pinHash) {
    const pinPromptedAt = getIsoTimestamp(services.clock);
    return didSucceed(settings.update({ pinHash, pinSalt: record.salt, pinPromptedAt }));
  }

  /** Resolves to whether the keystore holds a record whose key `acceptsKeyId` accepts. */
  async function load(acceptsKeyId) {
    record = await slots.readNewest(acceptsKeyId);
    if (record) await slots.repairReadable(record);
    return record !== null;
  }

  async function setPin(vaultKey, pin) {
    const sealed = await sealVaultKey(vaultKey, pin, (record?.generation ?? 0) + 1);
    if (record) await slots.replace(record, sealed.record);
    else await slots.write(sealed.record);
    record = sealed.record;
    await savePinSettings(sealed.pinHash);
  }

  /** Returns the vault key, or throws `wrongPin` or `lockedOut`. */
  async function readVaultKey(pin) {
    const { vaultKey, pinHash } = await attempts.runAttempt(() => unsealVaultKey(record, pin));
    await savePinSettings(pinHash);
    return vaultKey;
  }

  async function clear() {
    await slots.clear();
    record = null;
  }

  const hasKeyId = (keyId) => keyId === record.keyId;
  const repair = () => slots.repair(record);

  return { generateVaultKey, load, hasKeyId, setPin, readVaultKey, repair, clear };
}
