// Mocks of the native modules for storage, the clipboard, randomness, the screen and the network.
import { randomFillSync } from 'node:crypto';

import { Platform } from 'react-native';

import { phone } from './phone.js';

export const RNCAsyncStorage = {
  multiGet(keys, callback) {
    callback(
      null,
      keys.map((key) => [key, phone.asyncStorageEntries.get(key) ?? null]),
    );
  },
  multiSet(entries, callback) {
    for (const [key, value] of entries) phone.asyncStorageEntries.set(key, value);
    callback(null);
  },
  multiRemove(keys, callback) {
    for (const key of keys) phone.asyncStorageEntries.delete(key);
    callback(null);
  },
  getAllKeys: (callback) => callback(null, [...phone.asyncStorageEntries.keys()]),
};

export const ExpoClipboard = {
  getStringAsync: async () => phone.clipboardText,
  async setStringAsync(text) {
    phone.clipboardText = text;
    return true;
  },
};

export const ExpoCrypto = {
  getRandomValues(typedArray) {
    randomFillSync(typedArray);
  },
};

export const ExpoKeepAwake = {
  async activate(tag) {
    phone.keepAwakeTags.add(tag);
  },
  async deactivate(tag) {
    phone.keepAwakeTags.delete(tag);
  },
};

async function enableAppSwitcherProtection(blurIntensity) {
  phone.appSwitcherBlurIntensity = blurIntensity;
}

export const ExpoScreenCapture = {
  async preventScreenCapture() {
    if (!phone.window) throw new Error('The app has no window yet');
    phone.window.isSecure = true;
  },
  async allowScreenCapture() {
    phone.window.isSecure = false;
  },
  enableAppSwitcherProtection: Platform.OS === 'ios' ? enableAppSwitcherProtection : undefined,
};

export const ExpoNetwork = {
  getNetworkStateAsync: async () => phone.networkState,
};

// Records each request and answers it with 200 {"ok":true}.
export const ExpoFetchModule = {
  NativeRequest: class {
    async start(url, init, body) {
      phone.siteRequests.push({ url, ...init, body: JSON.parse(new TextDecoder().decode(body)) });
    }
    cancel() {}
  },
  NativeResponse: class extends globalThis.expo.SharedObject {
    get status() {
      return 200;
    }
    get _rawHeaders() {
      return [['content-type', 'application/json']];
    }
    async startStreaming() {
      return new TextEncoder().encode('{"ok":true}');
    }
    cancelStreaming() {}
  },
};
