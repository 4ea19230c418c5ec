// A keystore and a fingerprint-bound entry that fail as expo-secure-store does on Android.

/** A failed write still resolves, and reading an undecryptable entry deletes it. */
export function createFakeKeystore(faults) {
  const entries = new Map();
  const undecryptableSlots = new Set();
  return {
    entries,
    makeUndecryptable: (slot) => undecryptableSlots.add(slot),

    async get(slot) {
      if (undecryptableSlots.delete(slot)) entries.delete(slot);
      return entries.get(slot) ?? null;
    },

    async set(slot, text) {
      if (faults.beginWrite('set') === 'ok') entries.set(slot, text);
    },

    async remove(slot) {
      if (faults.beginWrite('remove') === 'ok') entries.delete(slot);
    },
  };
}

export function createFakeBiometrics(keystore) {
  const SLOT = 'biometric';
  const biometrics = {
    isEnrolled: true,
    acceptsPrompt: true,
    promptCount: 0,
    changeEnrolment: () => keystore.makeUndecryptable(SLOT),
    isAvailable: async () => biometrics.isEnrolled,
    saveKey: (text) => showPrompt().then(() => keystore.set(SLOT, text)),
    readKey: () => showPrompt().then(() => keystore.get(SLOT)),
    removeKey: () => keystore.remove(SLOT),
    confirmDeviceOwner: async () => biometrics.acceptsPrompt,
  };

  async function showPrompt() {
    biometrics.promptCount += 1;
    if (!biometrics.acceptsPrompt) throw new Error('User canceled the authentication');
  }

  return biometrics;
}
