// Expiring keys for a site that runs as one process. Several servers need Redis or a database table.
export function createMemoryStore(getTime = Date.now) {
  const entries = new Map();

  function getEntry(key) {
    const entry = entries.get(key);
    return entry?.expiresAt > getTime() ? entry : undefined;
  }

  function setEntry(key, value, lifetimeMs) {
    const entry = { value, expiresAt: getTime() + lifetimeMs };
    entries.set(key, entry);
    setTimeout(() => entries.get(key) === entry && entries.delete(key), lifetimeMs).unref();
    return entry;
  }

  return {
    get: async (key) => getEntry(key)?.value,

    async set(key, value, lifetimeMs) {
      setEntry(key, value, lifetimeMs);
    },

    async delete(key) {
      entries.delete(key);
    },

    // Must be atomic. Returns the new count; lifetimeMs runs from the first increment.
    async increment(key, lifetimeMs) {
      const entry = getEntry(key) ?? setEntry(key, 0, lifetimeMs);
      entry.value += 1;
      return entry.value;
    },
  };
}
