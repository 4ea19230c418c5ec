// Keeps the PIN record in two keystore slots. Writes are read back, and the newer slot repairs the older.
import { didSucceed } from '../async.js';
import { AppError } from '../errors.js';
import { parseJsonOrNull } from '../json.js';
import { computeChecksum } from '../store/checksum.js';

const SLOTS = ['primary', 'secondary'];

// Without a checksum, a damaged record could not be told from a wrong PIN.
const encodeRecord = (record) => JSON.stringify({ record, checksum: computeChecksum(record) });

function decodeRecord(text) {
  const entry = parseJsonOrNull(text);
  return entry?.record && entry.checksum === computeChecksum(entry.record) ? entry.record : null;
}

export function createKeySlots(keystore) {
  /** Resolves to the slot's text, null when it is empty, or undefined when the read failed. */
  const readSlot = (slot) => keystore.get(slot).catch(() => undefined);

  async function writeSlot(slot, record) {
    const text = encodeRecord(record);
    await didSucceed(keystore.set(slot, text));
    return (await readSlot(slot)) === text;
  }

  async function clearSlot(slot) {
    await didSucceed(keystore.remove(slot));
    return (await readSlot(slot)) === null;
  }

  /** Returns the newest record of an accepted key, or null for none. Rejects when that is unknown. */
  async function readNewest(acceptsKeyId) {
    const texts = await Promise.all(SLOTS.map(readSlot));
    const records = texts
      .map(decodeRecord)
      .filter((record) => record && acceptsKeyId(record.keyId));
    if (records.length === 0 && texts.includes(undefined)) throw new AppError('keystoreFailed');
    return records.sort((left, right) => right.generation - left.generation)[0] ?? null;
  }

  /** Leaves out a slot whose read fails, because it may hold a newer record. */
  async function repairReadable(record) {
    for (const slot of SLOTS) {
      const text = await readSlot(slot);
      if (text !== undefined && text !== encodeRecord(record)) await writeSlot(slot, record);
    }
  }

  async function repair(record) {
    for (const slot of SLOTS) {
      if ((await readSlot(slot)) !== encodeRecord(record)) await writeSlot(slot, record);
    }
  }

  async function write(record) {
    for (const slot of SLOTS) {
      if (!(await writeSlot(slot, record))) throw new AppError('keystoreFailed');
    }
  }

  /** Rejects only if `previousRecord` is still in force, so that the user knows which PIN is valid. */
  async function replace(previousRecord, record) {
    if (await didSucceed(write(record))) return;
    await repair(previousRecord);
    const newest = await readNewest((keyId) => keyId === record.keyId);
    if (newest?.generation !== record.generation) throw new AppError('keystoreFailed');

    // The rollback failed, so the new PIN stands and the previous one must not survive beside it.
    for (const slot of SLOTS) {
      if ((await readSlot(slot)) === encodeRecord(previousRecord)) await clearSlot(slot);
    }
  }

  async function clear() {
    for (const slot of SLOTS) {
      if (!(await clearSlot(slot))) throw new AppError('keystoreFailed');
    }
  }

  return { readNewest, repairReadable, repair, write, replace, clear };
}
