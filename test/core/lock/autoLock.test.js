// Auto-lock after time in the background.
import { createUnlockedCore, restartAndUnlock, TEST_PIN } from '../../support/createTestCore.js';
import { ACCOUNT_FIELDS } from '../../support/sampleData.js';

async function leaveAndReturn(device, state, durationMs) {
  device.services.appState.setState(state);
  await device.advanceTime(durationMs);
  device.services.appState.setState('active');
}

test.each([
  [1, 55, 'unlocked'],
  [1, 61, 'locked'],
  [5, 295, 'unlocked'],
  [15, 901, 'locked'],
  [0, 0, 'locked'],
])('autoLockMinutes %i after %i s in the background is %s', async (minutes, seconds, expected) => {
  const { core, device } = await createUnlockedCore();
  await core.settings.update({ autoLockMinutes: minutes });
  await leaveAndReturn(device, 'background', seconds * 1000);

  expect(core.lock.getState().status).toBe(expected);
});

test('the inactive state never locks', async () => {
  const { core, device } = await createUnlockedCore();
  await core.settings.update({ autoLockMinutes: 0 });
  await leaveAndReturn(device, 'inactive', 3_600_000);

  expect(core.lock.getState().status).toBe('unlocked');
});

test.each([
  ['the device sleeps, which stops the monotonic clock', 3_600_000, 0, 'locked'],
  ['the wall clock is held still', 0, 61_000, 'locked'],
  ['the wall clock is set back to before the app was left', -1000, 0, 'locked'],
  ['the wall clock is set back to just after the app was left', 5000, 40_000, 'locked'],
  ['the clocks drift apart by a second', 30_000, 31_000, 'unlocked'],
])(
  'when %s (wall %i ms, monotonic %i ms), the vault is %s',
  async (_, wallMs, monotonicMs, expected) => {
    const { core, device } = await createUnlockedCore();
    const { appState, clock } = device.services;
    appState.setState('background');
    clock.wallTime += wallMs;
    clock.monotonicTime += monotonicMs;
    appState.setState('active');

    expect(core.lock.getState().status).toBe(expected);
  },
);

describe('with immediate auto-lock', () => {
  let core, device;

  beforeEach(async () => {
    ({ core, device } = await createUnlockedCore());
    await core.lock.enableBiometrics('prompt');
    await core.settings.update({ autoLockMinutes: 0 });
  });

  /** Makes a service call send the app to the background, as Android's system screens do. */
  function leaveDuringCall(serviceName, method, durationMs) {
    const service = device.services[serviceName];
    const original = service[method];
    service[method] = async (...parameters) => {
      await leaveAndReturn(device, 'background', durationMs);
      return original(...parameters);
    };
  }

  function lockAndUseFingerprint() {
    core.lock.lockNow();
    return core.lock.unlockWithBiometrics('prompt');
  }

  describe.each([
    ['the file picker', 'files', 'pickFile', () => core.importer.pickSource()],
    [
      'the share sheet',
      'files',
      'shareFile',
      () => core.exporter.shareBackup({ name: 'a', text: '' }),
    ],
    [
      'the prompt that turns the fingerprint on',
      'biometrics',
      'saveKey',
      () => core.lock.enableBiometrics('prompt'),
    ],
    ['the identity prompt', 'biometrics', 'readKey', () => core.lock.verifyBiometrics('prompt')],
    ['the unlock prompt', 'biometrics', 'readKey', lockAndUseFingerprint],
  ])('%s', (_, serviceName, method, showSystemUi) => {
    test.each([
      [119, 'unlocked'],
      [121, 'locked'],
    ])('open for %i s leaves the vault %s', async (seconds, expected) => {
      leaveDuringCall(serviceName, method, seconds * 1000);
      await showSystemUi();

      expect(core.lock.getState().status).toBe(expected);
    });
  });

  test('a prompt that resolves before the app is active again keeps its grace period', async () => {
    await core.lock.runWithGracePeriod(async () => device.services.appState.setState('background'));
    device.services.appState.setState('active');

    expect(core.lock.getState().status).toBe('unlocked');
  });

  test('a cancelled prompt leaves no grace period behind', async () => {
    device.services.biometrics.acceptsPrompt = false;
    await core.lock.verifyBiometrics('prompt').catch(() => {});
    device.services.appState.setState('background');

    expect(core.lock.getState().status).toBe('locked');
  });

  test('leaving while the PIN is checked keeps the vault locked', async () => {
    core.lock.lockNow();
    // The attempt is stored just before the check.
    core.settings.subscribe(() => device.services.appState.setState('background'));
    await core.lock.unlockWithPin(TEST_PIN);

    expect(core.lock.getState().status).toBe('locked');
  });

  test('a save in flight commits, and then the accounts leave memory', async () => {
    const saving = core.accounts.createAccount(ACCOUNT_FIELDS);
    device.services.appState.setState('background');
    await saving;

    expect(core.accounts.getState().accounts).toEqual([]);
    expect((await restartAndUnlock(device)).accounts.getState().accounts).toHaveLength(1);
  });
});
