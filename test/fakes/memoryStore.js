// In-memory key-value stores that fail as async-storage and the file system do.
const MAX_READABLE_ENTRY_LENGTH = 2 * 1024 * 1024;

/** A write is not atomic: a failed one leaves half a file. */
export function createMemoryFileStorage(faults) {
  const entries = new Map();
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    getKeys: async () => [...entries.keys()],

    async set(key, text) {
      const writeResult = faults.beginWrite('set');
      if (writeResult === 'torn' && text) entries.set(key, text.slice(0, text.length / 2));
      if (writeResult !== 'ok') throw new Error('File write failed');
      entries.set(key, text);
    },

    async remove(key) {
      if (faults.beginWrite('remove') !== 'ok') throw new Error('File removal failed');
      entries.delete(key);
    },
  };
}

/**
 * As on iOS, a failed write still updates the cache until the app restarts. As on Android, an entry
 * over 2 MB can be written but not read.
 */
export function createMemoryAsyncStorage(faults) {
  const entries = new Map();
  const unsavedCache = new Map();
  return {
    entries,
    dropCache: () => unsavedCache.clear(),
    getKeys: async () => [...new Set([...entries.keys(), ...unsavedCache.keys()])],

    async get(key) {
      const text = unsavedCache.get(key) ?? entries.get(key) ?? null;
      if (text?.length > MAX_READABLE_ENTRY_LENGTH) throw new Error('Row too big for CursorWindow');
      return text;
    },

    async set(key, text) {
      unsavedCache.set(key, text);
      if (faults.beginWrite('set') !== 'ok') throw new Error('Storage write failed');
      unsavedCache.delete(key);
      entries.set(key, text);
    },

    async remove(key) {
      if (faults.beginWrite('remove') !== 'ok') throw new Error('Storage removal failed');
      unsavedCache.delete(key);
      entries.delete(key);
    },
  };
}
