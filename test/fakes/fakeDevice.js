// A whole fake phone: the services that core needs, with controls for time and faults.
import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { createFakeBiometrics, createFakeKeystore } from './fakeKeystore.js';
import { FakeSiteClient } from './FakeSiteClient.js';
import { createFakeTime } from './fakeTime.js';
import { createFaultInjector } from './faultInjector.js';
import { createMemoryAsyncStorage, createMemoryFileStorage } from './memoryStore.js';

export function createSeededRandom(seed) {
  const generator = rngChacha8(sha256(utf8ToBytes(String(seed))));
  return { getBytes: (length) => generator.randomBytes(length) };
}

function createFakeClipboard() {
  const clipboard = {
    text: '',
    async setText(text) {
      clipboard.text = text;
    },
    getText: async () => clipboard.text,
    clear: () => clipboard.setText(''),
  };
  return clipboard;
}

export function createFakeDevice({ seed = 1 } = {}) {
  const faults = createFaultInjector();
  const { advanceTime, resetProcess, ...timeServices } = createFakeTime();
  const keystore = createFakeKeystore(faults);
  const calls = [];
  const recordCall = (name) => async () => {
    calls.push(name);
  };

  const services = {
    ...timeServices,
    siteClient: new FakeSiteClient(),
    storage: createMemoryAsyncStorage(faults),
    fileStorage: createMemoryFileStorage(faults),
    keystore,
    biometrics: createFakeBiometrics(keystore),
    clipboard: createFakeClipboard(),
    network: { isOnline: true, isConnected: async () => services.network.isOnline },
    random: createSeededRandom(seed),
    screenPrivacy: { enable: recordCall('screenPrivacy.enable') },
    systemSettings: { open: recordCall('systemSettings.open') },
  };

  /** Ends the app's process: only what reached the stores and the keystore remains. */
  function killApp() {
    faults.clearPlannedFault();
    services.storage.dropCache();
    resetProcess();
  }

  return { services, faults, calls, advanceTime, killApp };
}

/** Returns a new device that holds a copy of the persistent state of `source`. */
export function cloneFakeDevice(source, options) {
  const device = createFakeDevice({ seed: 'clone', ...options });
  for (const name of ['storage', 'fileStorage', 'keystore']) {
    source.services[name].entries.forEach((text, key) => {
      device.services[name].entries.set(key, text);
    });
  }
  return device;
}
