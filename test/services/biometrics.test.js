// The biometrics adapter.
import './native/install.js';

import { Platform } from 'react-native';

import { biometrics } from '../../services/index.js';
import { phone } from './native/phone.js';

describe('isAvailable', () => {
  test('is true with strong biometrics', async () => {
    expect(await biometrics.isAvailable()).toBe(true);
  });

  test('is false with only a passcode', async () => {
    phone.biometricStrength = 'none';
    expect(await biometrics.isAvailable()).toBe(false);
  });

  test('stays true during a lockout', async () => {
    phone.isBiometricLockedOut = true;
    expect(await biometrics.isAvailable()).toBe(true);
  });

  if (Platform.OS === 'android') {
    test('is false with only weak biometrics', async () => {
      phone.biometricStrength = 'weak';
      expect(await biometrics.isAvailable()).toBe(false);
    });
  }
});

describe('readKey', () => {
  beforeEach(async () => {
    await biometrics.saveKey('key', 'Turn on');
    phone.promptTexts = [];
  });

  test('returns the key after exactly one prompt', async () => {
    expect(await biometrics.readKey('Unlock')).toBe('key');
    expect(phone.promptTexts).toEqual(['Unlock']);
  });

  test('rejects when the prompt is cancelled', async () => {
    phone.isPromptAccepted = false;
    await expect(biometrics.readKey('Unlock')).rejects.toThrow('canceled');
  });

  test('rejects during a lockout', async () => {
    phone.isBiometricLockedOut = true;
    await expect(biometrics.readKey('Unlock')).rejects.toThrow('Too many attempts');
  });

  test('returns null after enrolment changes', async () => {
    phone.enrolmentId += 1;
    expect(await biometrics.readKey('Unlock')).toBeNull();
  });

  test('returns a key saved again under the new enrolment', async () => {
    phone.enrolmentId += 1;
    await biometrics.saveKey('new key', 'Turn on');
    expect(await biometrics.readKey('Unlock')).toBe('new key');
  });

  test('returns null after removeKey', async () => {
    await biometrics.removeKey();
    expect(await biometrics.readKey('Unlock')).toBeNull();
  });
});

describe('confirmDeviceOwner', () => {
  test('accepts the passcode on a device without biometrics', async () => {
    phone.biometricStrength = 'none';
    expect(await biometrics.confirmDeviceOwner('Erase')).toBe(true);
    expect(phone.promptTexts).toEqual(['Erase']);
  });

  test('is false when the prompt is cancelled', async () => {
    phone.isPromptAccepted = false;
    expect(await biometrics.confirmDeviceOwner('Erase')).toBe(false);
  });

  test('still prompts during a biometric lockout', async () => {
    phone.isBiometricLockedOut = true;
    await biometrics.confirmDeviceOwner('Erase');
    expect(phone.promptTexts).toEqual(['Erase']);
  });

  test('is true on a device with no lock', async () => {
    phone.hasPasscode = false;
    expect(await biometrics.confirmDeviceOwner('Erase')).toBe(true);
  });
});
