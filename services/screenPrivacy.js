// Hides the app from screenshots, screen recordings and the app switcher.
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appState } from './appState.js';

const MAX_BLUR_INTENSITY = 1;

let requestCount = 0;

// The library ignores a key that has already succeeded. Android can recreate the activity, and so
// lose FLAG_SECURE, while JavaScript keeps running, so each request there uses a new key.
function protectWindow() {
  requestCount += 1;
  return preventScreenCaptureAsync(Platform.OS === 'android' ? `root-${requestCount}` : 'root');
}

export const screenPrivacy = {
  /** Rejects if the window does not exist yet. Protection is applied again on each activation. */
  async enable() {
    appState.subscribe((state) => {
      // A failure has no caller to report to, and the next activation retries.
      if (state === 'active') protectWindow().catch(() => {});
    });
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    await protectWindow();
  },
};
