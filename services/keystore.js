// The sealed vault key's two slots in the iOS keychain or the Android keystore.
import * as SecureStore from 'expo-secure-store';

const ENTRY_NAME = 'vault-key';

// On Android each keychainService has its own keystore alias, so losing one alias loses one slot.
function getSlotOptions(slot) {
  return {
    keychainService: `scanlatch.${slot}`,
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  };
}

export const keystore = {
  get: (slot) => SecureStore.getItemAsync(ENTRY_NAME, getSlotOptions(slot)),
  set: (slot, text) => SecureStore.setItemAsync(ENTRY_NAME, text, getSlotOptions(slot)),
  remove: (slot) => SecureStore.deleteItemAsync(ENTRY_NAME, getSlotOptions(slot)),
};
