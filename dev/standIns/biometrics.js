// Stand-in for the fingerprint sensor and the keystore entry that is bound to its enrolment.
import { createBrowserStore } from './support/browserStore.js';
import { switches, switchesLoaded } from './support/switches.js';
import { showSystemDialog } from './support/systemDialog.js';

const store = createBrowserStore('biometrics');

async function getEnrolment() {
  await switchesLoaded;
  return switches.getState().fingerprint;
}

async function requireFingerprint(promptText) {
  const isAccepted = await showSystemDialog({
    title: 'Fingerprint sensor',
    message: promptText,
    acceptLabel: 'Touch the sensor',
    cancelLabel: 'Cancel',
    appState: 'inactive',
  });
  if (!isAccepted) throw new Error('The user cancelled the fingerprint prompt.');
}

export const biometrics = {
  isAvailable: async () => (await getEnrolment()) !== 'none',

  // Android prompts for a write as well as for a read.
  async saveKey(text, promptText) {
    const enrolment = await getEnrolment();
    if (enrolment === 'none') throw new Error('No fingerprint is enrolled.');
    await requireFingerprint(promptText);
    await store.set('entry', JSON.stringify({ text, enrolment }));
  },

  // A changed enrolment invalidates the entry permanently, without a prompt.
  async readKey(promptText) {
    const entry = JSON.parse(await store.get('entry'));
    if (entry?.enrolment !== (await getEnrolment())) {
      await store.remove('entry');
      return null;
    }
    await requireFingerprint(promptText);
    return entry.text;
  },

  removeKey: () => store.remove('entry'),

  confirmDeviceOwner: (promptText) =>
    showSystemDialog({
      title: 'Phone lock',
      message: promptText,
      acceptLabel: 'Unlock the phone',
      cancelLabel: 'Cancel',
      appState: 'inactive',
    }),
};
