// Reads, writes and repairs vault entries across the two key-value stores that each hold a copy.
import { didSucceed } from '../async.js';
import { isEntryKey } from './entryKeys.js';

export function createReplicas(stores) {
  /**
   * Returns the entry keys of each store that can be listed (`keyLists`), their union (`storedKeys`),
   * and whether a store could not be listed (`hasReadError`).
   */
  async function listKeys() {
    const listings = await Promise.all(stores.map((store) => store.getKeys().catch(() => null)));
    const keyLists = listings.filter(Boolean).map((keys) => keys.filter(isEntryKey));
    const storedKeys = [...new Set(keyLists.flat())];
    return { keyLists, storedKeys, hasReadError: listings.includes(null) };
  }

  /** Returns each store's text: null where it is absent, undefined where the read failed. */
  function readCopies(key) {
    return Promise.all(stores.map((store) => store.get(key).catch(() => undefined)));
  }

  /**
   * Returns `{ value, hasReadError }`. `value` comes from the first copy that `decodeCopy` accepts, and
   * is null if there is none. That copy replaces any other that differs from it.
   */
  async function readAndRepair(key, decodeCopy, pendingCopies = readCopies(key)) {
    const copies = await pendingCopies;
    for (const text of copies) {
      const value = text ? decodeCopy(text) : null;
      if (value === null) continue;
      const outdatedStores = stores.filter((_, index) => copies[index] !== text);
      await Promise.all(outdatedStores.map((store) => didSucceed(store.set(key, text))));
      return { value, hasReadError: false };
    }
    return { value: null, hasReadError: copies.includes(undefined) };
  }

  /** Writes one store after the other, so that an interruption damages at most one copy. */
  async function write(key, text) {
    for (const store of stores) await store.set(key, text);
  }

  /** Resolves to whether the entry left every store. */
  async function remove(key) {
    const results = await Promise.all(stores.map((store) => didSucceed(store.remove(key))));
    return results.every(Boolean);
  }

  return { listKeys, readCopies, readAndRepair, write, remove };
}
