// Inspects and damages what a fake device has stored.
export const STORE_NAMES = ['storage', 'fileStorage'];
export const STORE_PAIRS = [STORE_NAMES, [...STORE_NAMES].reverse()];

export const getStores = (device) => STORE_NAMES.map((name) => device.services[name]);

export function listKeys(store, prefix = 'vault.') {
  return [...store.entries.keys()].filter((key) => key.startsWith(prefix)).sort();
}

export function readEntries(store, prefix) {
  return Object.fromEntries(listKeys(store, prefix).map((key) => [key, store.entries.get(key)]));
}

/** Returns a function that puts the current content of `store` back. */
export function takeSnapshot({ entries }) {
  const snapshot = new Map(entries);
  return function restoreSnapshot() {
    entries.clear();
    snapshot.forEach((text, key) => entries.set(key, text));
  };
}

export function editEntry({ entries }, key, editText) {
  entries.set(key, editText(entries.get(key)));
}

export function truncateEntry(store, key) {
  editEntry(store, key, (text) => text.slice(0, -8));
}

/** Makes `store[method]` reject for keys that start with `prefix`. Returns a function that ends it. */
export function failCalls(store, method, prefix = '') {
  const original = store[method];
  store[method] = (key = '', ...rest) =>
    key.startsWith(prefix) ? Promise.reject(new Error('I/O error')) : original(key, ...rest);
  return () => (store[method] = original);
}

export function expectEqualStores(device) {
  const [storage, fileStorage] = getStores(device);
  expect(readEntries(fileStorage)).toEqual(readEntries(storage));
}
