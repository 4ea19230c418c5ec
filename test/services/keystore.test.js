// The keystore adapter.
import './native/install.js';

import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { biometrics, keystore } from '../../services/index.js';
import { phone } from './native/phone.js';

const getStoredOptions = () => [...phone.keychainItems.values()].map((item) => item.options);

test('an empty slot reads as null', async () => {
  expect(await keystore.get('primary')).toBeNull();
});

test('removing one slot leaves the other', async () => {
  await keystore.set('primary', 'first');
  await keystore.set('secondary', 'second');
  await keystore.remove('primary');
  expect([await keystore.get('primary'), await keystore.get('secondary')]).toEqual([
    null,
    'second',
  ]);
});

test('the three copies of the key use three keychain services', async () => {
  await keystore.set('primary', 'key');
  await keystore.set('secondary', 'key');
  await biometrics.saveKey('key', 'Turn on');
  expect(new Set(getStoredOptions().map((options) => options.keychainService)).size).toBe(3);
});

test('a slot is restricted to this device', async () => {
  await keystore.set('primary', 'key');
  expect(getStoredOptions()[0].keychainAccessible).toBe(WHEN_UNLOCKED_THIS_DEVICE_ONLY);
});

test('a slot survives a change of biometric enrolment', async () => {
  await keystore.set('primary', 'key');
  phone.enrolmentId += 1;
  expect(await keystore.get('primary')).toBe('key');
});
