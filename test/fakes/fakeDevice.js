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

function createFakeFiles() {
  const files = {
    // What the next pick returns: `{ name, bytes }`, or null for a cancelled picker.
    nextFile: null,
    // The temporary copies, by name.
    cache: new Map(),

    async pickFile() {
      if (!files.nextFile) return null;
      const { name, bytes } = files.nextFile;
      files.cache.set(name, bytes);
      async function readBytes() {
        files.cache.delete(name);
        return bytes;
      }
      return { name, size: bytes.length, readBytes };
    },
    async shareFile(name, text) {
      files.cache.set(name, text);
    },
    clearCache: async () => files.cache.clear(),
  };
  return files;
}

function createFakeLinks() {
  const listeners = new Set();
  return {
    openLink: (text) => listeners.forEach((listener) => listener(text)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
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
    files: createFakeFiles(),
    links: createFakeLinks(),
    photos: { textsByPhoto: null, pickCodes: async () => services.photos.textsByPhoto },
    wakeLock: { acquire: recordCall('wakeLock.acquire'), release: recordCall('wakeLock.release') },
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
