// Stand-in for expo-secure-store, with the two silent failures that it has on Android.
import { createBrowserStore } from './support/browserStore.js';
import { switches, switchesLoaded } from './support/switches.js';

const store = createBrowserStore('keystore');

export const keystore = {
  // A read that fails to decrypt deletes the entry and resolves to null.
  async get(slot) {
    await switchesLoaded;
    if (switches.getState().keystore === 'failsReads') await store.remove(slot);
    return store.get(slot);
  },

  // A failed write still resolves.
  async set(slot, text) {
    if (switches.getState().keystore !== 'failsWrites') await store.set(slot, text);
  },

  remove: (slot) => store.remove(slot),
};
