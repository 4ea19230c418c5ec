// The screen privacy adapter.
import './native/install.js';

import { allowScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from '../../services/index.js';
import { flushPromises, setAppState } from './native/lifecycle.js';
import { phone } from './native/phone.js';

// expo-screen-capture remembers its keys in module state.
afterEach(() => allowScreenCaptureAsync('root'));

test('protects the window', async () => {
  await screenPrivacy.enable();
  expect(phone.window.isSecure).toBe(true);
});

test('protects a window that did not exist at launch', async () => {
  phone.window = null;
  await expect(screenPrivacy.enable()).rejects.toThrow('no window');

  phone.window = { isSecure: false };
  setAppState('active');
  await flushPromises();
  expect(phone.window.isSecure).toBe(true);
});

if (Platform.OS === 'ios') {
  test('blurs the app switcher preview fully', async () => {
    await screenPrivacy.enable();
    expect(phone.appSwitcherBlurIntensity).toBe(1);
  });
} else {
  test('protects the window of a recreated activity', async () => {
    await screenPrivacy.enable();
    phone.window = { isSecure: false };
    setAppState('active');
    await flushPromises();
    expect(phone.window.isSecure).toBe(true);
  });
}
