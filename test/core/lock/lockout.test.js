// The PIN lockout.
import { createUnlockedCore, startCore, TEST_PIN } from '../../support/createTestCore.js';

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
