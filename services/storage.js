// Key-value storage over async-storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  getKeys: () => AsyncStorage.getAllKeys(),
};
