// Mocks of expo-secure-store's and expo-local-authentication's Swift and Kotlin modules.
import { Platform } from 'react-native';

import { phone } from './phone.js';

const IS_IOS = Platform.OS === 'ios';
const SECURITY_LEVELS = { none: 0, passcode: 1, weak: 2, strong: 3 };

const getItemId = (key, options) => `${options.keychainService}/${key}`;
const isInvalidated = (item) =>
  item.options.requireAuthentication && item.enrolmentId !== phone.enrolmentId;

function showBiometricPrompt(options) {
  phone.promptTexts.push(options.authenticationPrompt);
  if (phone.isBiometricLockedOut) throw new Error('Too many attempts');
  if (!phone.isPromptAccepted) throw new Error('User canceled the authentication');
}

export const ExpoSecureStore = {
  // Only the iOS module exports accessibility constants.
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: IS_IOS ? 6 : undefined,

  async getValueWithKeyAsync(key, options) {
    const item = phone.keychainItems.get(getItemId(key, options));
    if (!item || isInvalidated(item)) return null;
    if (item.options.requireAuthentication) showBiometricPrompt(options);
    return item.value;
  },

  async setValueWithKeyAsync(value, key, options) {
    const itemId = getItemId(key, options);
    const existingItem = phone.keychainItems.get(itemId);
    if (IS_IOS && existingItem) {
      // SecItemUpdate replaces the value and keeps the item's access control.
      existingItem.value = value;
      return;
    }
    if (!IS_IOS && options.requireAuthentication) showBiometricPrompt(options);
    phone.keychainItems.set(itemId, { value, options, enrolmentId: phone.enrolmentId });
  },

  async deleteValueWithKeyAsync(key, options) {
    phone.keychainItems.delete(getItemId(key, options));
  },
};

export const ExpoLocalAuthentication = {
  isEnrolledAsync: async () => phone.biometricStrength !== 'none',

  async getEnrolledLevelAsync() {
    if (!phone.hasPasscode) return SECURITY_LEVELS.none;
    // On iOS, canEvaluatePolicy fails for biometrics during a lockout.
    const isUsable = phone.biometricStrength !== 'none' && !(IS_IOS && phone.isBiometricLockedOut);
    return isUsable ? SECURITY_LEVELS[phone.biometricStrength] : SECURITY_LEVELS.passcode;
  },

  async authenticateAsync({ promptMessage, disableDeviceFallback }) {
    const hasNoMethod =
      !phone.hasPasscode || (disableDeviceFallback && phone.biometricStrength === 'none');
    if (hasNoMethod) return { success: false, error: 'not_enrolled' };
    phone.promptTexts.push(promptMessage);
    return phone.isPromptAccepted ? { success: true } : { success: false, error: 'user_cancel' };
  },
};
