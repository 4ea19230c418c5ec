// Installs the mocked native modules beneath the libraries' real JavaScript. Import this first.
import { AppState, NativeModules } from 'react-native';

import { APP_DIRECTORIES } from './appFiles.js';
import { addAppStateListener, RNBackgroundTimer, setAppState } from './lifecycle.js';
import { resetPhone } from './phone.js';
import { ExpoCamera, ExpoDocumentPicker, ExponentImagePicker, ExpoSharing } from './pickers.js';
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
