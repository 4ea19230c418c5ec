// Auto-lock after time in the background.
import { createUnlockedCore } from '../../support/createTestCore.js';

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
