// Installs the mocked native modules beneath the libraries' real JavaScript. Import this first.
import { Paths } from 'expo-file-system';
import { AppState, NativeModules } from 'react-native';

import { addAppStateListener, RNBackgroundTimer, setAppState } from './lifecycle.js';
import { resetPhone } from './phone.js';
import {
  ExpoCamera,
  ExpoDocumentPicker,
  ExponentImagePicker,
  ExpoSharing,
  temporaryDirectory,
} from './pickers.js';
import { ExpoLocalAuthentication, ExpoSecureStore } from './security.js';
import {
  ExpoClipboard,
  ExpoCrypto,
  ExpoFetchModule,
  ExpoKeepAwake,
  ExpoNetwork,
  ExpoScreenCapture,
  RNCAsyncStorage,
} from './system.js';

const EXPO_MODULES = {
  ExpoCamera,
  ExpoClipboard,
  ExpoCrypto,
  ExpoDocumentPicker,
  ExpoFetchModule,
  ExpoKeepAwake,
  ExpoLocalAuthentication,
  ExponentImagePicker,
  ExpoNetwork,
  ExpoScreenCapture,
  ExpoSecureStore,
  ExpoSharing,
  // Null in every build except Expo Go.
  ExpoGo: null,
};
const APP_DIRECTORIES = [Paths.document, Paths.cache, temporaryDirectory];

const modulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = modulesCore.requireNativeModule;
modulesCore.requireNativeModule = (name) =>
  name in EXPO_MODULES ? EXPO_MODULES[name] : requirePresetModule(name);

Object.assign(NativeModules, { RNBackgroundTimer, RNCAsyncStorage });
AppState.addEventListener = addAppStateListener;

beforeEach(() => {
  resetPhone();
  setAppState('active');
  for (const directory of APP_DIRECTORIES) {
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
  }
});

function listFilesRecursively(directory) {
  return directory.list().flatMap((entry) => (entry.list ? listFilesRecursively(entry) : entry));
}

/** Every file in the app's documents, cache and temporary directories. */
export function listAppFiles() {
  return APP_DIRECTORIES.flatMap(listFilesRecursively);
}
