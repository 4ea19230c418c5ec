// The PIN lockout.
import { DAY_MS, MAX_LOCKOUT_MS } from '../../../constants/timings.js';
import { yieldToEventLoop } from '../../../core/async.js';
import {
  createUnlockedCore,
  restartAndUnlock,
  startCore,
  TEST_PIN,
} from '../../support/createTestCore.js';

async function startLocked() {
  const { device } = await createUnlockedCore();
  device.services.clock.monotonicStepMs = 0;
  return { core: await startCore(device), device };
}

async function enterWrongPins(core, count) {
  for (let index = 0; index < count; index++) await core.lock.unlockWithPin('0000').catch(() => {});
}

test('four wrong PINs cause no lockout', async () => {
  const { core } = await startLocked();
  await enterWrongPins(core, 4);

  expect(core.lock.getLockoutSeconds()).toBe(0);
});

test('during a lockout even the correct PIN is refused', async () => {
  const { core } = await startLocked();
  await enterWrongPins(core, 5);

  await expect(core.lock.unlockWithPin(TEST_PIN)).rejects.toMatchObject({ code: 'lockedOut' });
});

test('the lockout doubles from 30 seconds up to 15 minutes', async () => {
  const { core, device } = await startLocked();
  await enterWrongPins(core, 4);
  const durations = [];
  while (durations.length < 7) {
    await enterWrongPins(core, 1);
    durations.push(core.lock.getLockoutSeconds());
    await device.advanceTime(core.lock.getLockoutSeconds() * 1000);
  }

  expect(durations).toEqual([30, 60, 120, 240, 480, 900, 900]);
});

test('a correct PIN resets failedAttempts', async () => {
  const { core, device } = await startLocked();
  await enterWrongPins(core, 5);
  await device.advanceTime(30_000);
  await core.lock.unlockWithPin(TEST_PIN);

  expect(core.settings.getState()).toMatchObject({ failedAttempts: 0, lockoutUntil: null });
});

/** Restarts before every guess, and returns how many wrong PINs are checked before a lockout. */
async function countGuessesWithRestarts(device) {
  for (let guessCount = 0; guessCount < 12; guessCount++) {
    const core = await startCore(device);
    if (core.lock.getLockoutSeconds() > 0) return guessCount;
    await enterWrongPins(core, 1);
  }
  return Infinity;
}

test('restarts give no extra guesses', async () => {
  const { device } = await startLocked();

  expect(await countGuessesWithRestarts(device)).toBe(5);
});

test('simultaneous attempts give no extra guesses', async () => {
  const { core } = await startLocked();
  const pins = ['0000', '0001', '0002', '0003', '0004', TEST_PIN];
  await Promise.allSettled(pins.map((pin) => core.lock.unlockWithPin(pin)));

  expect(core.lock.getState().status).toBe('locked');
});

test('an attempt is stored before its PIN is checked', async () => {
  const { core, device } = await startLocked();
  // The first write stores the attempt in one store. Nothing after it reaches the disk.
  device.faults.planFault('stopBefore', 1);
  await core.lock.unlockWithPin(TEST_PIN);

  expect((await startCore(device)).settings.getState().failedAttempts).toBe(1);
});

test.each([
  ['verifyPin', (lock) => lock.verifyPin('0000')],
  ['changePin', (lock) => lock.changePin('0000', '1357')],
])('%s counts towards the lockout', async (_, enterWrongPin) => {
  const { core } = await startLocked();
  await core.lock.unlockWithPin(TEST_PIN);
  await Promise.allSettled(Array.from({ length: 5 }, () => enterWrongPin(core.lock)));

  expect(core.lock.getLockoutSeconds()).toBe(30);
});

test.each([DAY_MS, -DAY_MS])(
  'moving the clock by %i ms does not change a lockout',
  async (offsetMs) => {
    const { core, device } = await startLocked();
    await enterWrongPins(core, 5);
    device.services.clock.wallTime += offsetMs;

    expect(core.lock.getLockoutSeconds()).toBe(30);
    expect((await startCore(device)).lock.getLockoutSeconds()).toBe(30);
  },
);

test.each(['storage', 'fileStorage'])('a lockout survives the loss of %s', async (storeName) => {
  const { core, device } = await startLocked();
  await enterWrongPins(core, 5);
  device.services[storeName].entries.clear();

  expect((await startCore(device)).lock.getLockoutSeconds()).toBe(30);
});

test('a lockout that was served is not imposed again at the next start', async () => {
  const { core, device } = await startLocked();
  await enterWrongPins(core, 5);
  await device.advanceTime(30_000);
  device.services.appState.setState('background');
  await yieldToEventLoop();

  expect((await startCore(device)).lock.getLockoutSeconds()).toBe(0);
});

describe('on a full disk', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await startLocked());
    device.faults.setDiskFull(true);
  });

  test('restarts give no extra guesses', async () => {
    expect(await countGuessesWithRestarts(device)).toBe(5);
  });

  test('failures still count once there is space again', async () => {
    await enterWrongPins(await startCore(device), 3);
    device.faults.setDiskFull(false);

    expect(await countGuessesWithRestarts(device)).toBe(2);
  });

  test('the owner never waits while empty files can be created', async () => {
    const { fileStorage } = device.services;
    const { set } = fileStorage;
    fileStorage.set = async (key, text) =>
      text ? set(key, text) : fileStorage.entries.set(key, '');
    for (let index = 0; index < 6; index++) await restartAndUnlock(device);

    expect((await startCore(device)).lock.getLockoutSeconds()).toBe(0);
  });

  test('the owner waits 15 minutes at most, however often the app starts', async () => {
    for (let index = 0; index < 12; index++) {
      const core = await startCore(device);
      await device.advanceTime(MAX_LOCKOUT_MS);
      await core.lock.unlockWithPin(TEST_PIN);

      expect(core.lock.getState().status).toBe('unlocked');
    }
  });

  test('an attempt that cannot be remembered is allowed only after 15 minutes', async () => {
    device.services.fileStorage.entries.clear();
    const core = await startCore(device);
    await expect(core.lock.unlockWithPin(TEST_PIN)).rejects.toMatchObject({
      code: 'lockedOut',
      params: { seconds: 900 },
    });

    await device.advanceTime(MAX_LOCKOUT_MS);
    await core.lock.unlockWithPin(TEST_PIN);
    expect(core.lock.getState().status).toBe('unlocked');
  });
});
