// A keystore entry bound to the enrolled biometrics, and the device's own lock prompt.
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const { SecurityLevel } = LocalAuthentication;

const ENTRY_NAME = 'biometric-vault-key';
const ENTRY_OPTIONS = {
  keychainService: 'scanlatch.biometric',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

async function isAvailable() {
  // During a biometric lockout, iOS lowers the enrolled level while isEnrolledAsync stays true.
  if (Platform.OS === 'ios') return LocalAuthentication.isEnrolledAsync();
  // On Android, isEnrolledAsync also counts weak biometrics, which cannot unlock a keystore key.
  return (await LocalAuthentication.getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

function removeKey() {
  return SecureStore.deleteItemAsync(ENTRY_NAME, ENTRY_OPTIONS);
}

async function saveKey(text, promptText) {
  // iOS updates an existing item in place, which would keep it bound to the previous enrolment.
  await removeKey();
  await SecureStore.setItemAsync(ENTRY_NAME, text, {
    ...ENTRY_OPTIONS,
    authenticationPrompt: promptText,
  });
}

/** Shows the prompt. Resolves to null if enrolment has changed; rejects on cancel or lockout. */
function readKey(promptText) {
  return SecureStore.getItemAsync(ENTRY_NAME, {
    ...ENTRY_OPTIONS,
    authenticationPrompt: promptText,
  });
}

/** Asks for the device's biometrics or passcode. Resolves to true if the device has no lock. */
async function confirmDeviceOwner(promptText) {
  if ((await LocalAuthentication.getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  const { success } = await LocalAuthentication.authenticateAsync({ promptMessage: promptText });
  return success;
}

export const biometrics = { isAvailable, saveKey, readKey, removeKey, confirmDeviceOwner };
