// Cryptographically secure random bytes.
import { getRandomValues } from 'expo-crypto';

export const random = {
  // Not expo-crypto's getRandomBytes, which can fall back to Math.random in a development build.
  getBytes: (length) => getRandomValues(new Uint8Array(length)),
};
