// Setup, unlocking, the fingerprint and changing the PIN.
import { createFakeDevice } from '../../fakes/fakeDevice.js';
import {
  createUnlockedCore,
  restartAndUnlock,
  startCore,
  TEST_PIN,
} from '../../support/createTestCore.js';
import { ACCOUNT_FIELDS } from '../../support/sampleData.js';

const getStatus = (core) => core.lock.getState().status;

async function startWithBiometrics() {
  const { core, device } = await createUnlockedCore();
  await core.lock.enableBiometrics('prompt');
  return { core: await startCore(device), biometrics: device.services.biometrics };
}

test('a fresh install starts at Setup', async () => {
  expect(getStatus(await startCore(createFakeDevice()))).toBe('setup');
});

test('screen privacy is enabled at start', async () => {
  const { device } = await createUnlockedCore();

  expect(device.calls).toContain('screenPrivacy.enable');
});

test.each(['123', '123456789', '12a4', ''])('Setup refuses the PIN %j', async (pin) => {
  const core = await startCore(createFakeDevice());

  await expect(core.lock.createVault(pin)).rejects.toMatchObject({ code: 'invalidPin' });
});

test.each([
  [1000, 2000],
  [50, 5000],
  [0, 210_000],
])('a device that needs %i ms for 1,000 iterations uses %i', async (elapsedMs, expected) => {
  const device = createFakeDevice();
  device.services.clock.monotonicStepMs = elapsedMs;
  await createUnlockedCore(device);

  const { record } = JSON.parse(device.services.keystore.entries.get('primary'));
  expect(record.iterations).toBe(expected);
});

test('a cold start is locked', async () => {
  const { device } = await createUnlockedCore();

  expect(getStatus(await startCore(device))).toBe('locked');
});

test('locking drops the accounts and refuses changes', async () => {
  const { core } = await createUnlockedCore();
  await core.accounts.createAccount(ACCOUNT_FIELDS);
  core.lock.lockNow();

  expect(core.accounts.getState().accounts).toEqual([]);
  await expect(core.accounts.createAccount(ACCOUNT_FIELDS)).rejects.toMatchObject({
    code: 'vaultLocked',
  });
});

test('the fingerprint unlocks with one prompt', async () => {
  const { core, biometrics } = await startWithBiometrics();
  biometrics.promptCount = 0;
  await core.lock.unlockWithBiometrics('prompt');

  expect(getStatus(core)).toBe('unlocked');
  expect(biometrics.promptCount).toBe(1);
});

test('a cancelled prompt leaves fingerprint unlock on', async () => {
  const { core, biometrics } = await startWithBiometrics();
  biometrics.acceptsPrompt = false;

  await expect(core.lock.unlockWithBiometrics('prompt')).rejects.toMatchObject({
    code: 'biometricCancelled',
  });
  expect(core.settings.getState().biometricEnabled).toBe(true);
});

test.each([
  ['changed', (biometrics) => biometrics.changeEnrolment()],
  ['removed', (biometrics) => (biometrics.isEnrolled = false)],
])('a %s enrolment turns fingerprint unlock off', async (_, changeEnrolment) => {
  const { core, biometrics } = await startWithBiometrics();
  changeEnrolment(biometrics);

  await expect(core.lock.unlockWithBiometrics('prompt')).rejects.toMatchObject({
    code: 'biometricChanged',
  });
  expect(core.settings.getState().biometricEnabled).toBe(false);
});

test('after a change, only the new PIN unlocks', async () => {
  const { core, device } = await createUnlockedCore();
  await core.lock.changePin(TEST_PIN, '13579');

  await expect(restartAndUnlock(device, TEST_PIN)).rejects.toMatchObject({ code: 'wrongPin' });
  expect(getStatus(await restartAndUnlock(device, '13579'))).toBe('unlocked');
});
