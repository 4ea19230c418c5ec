// Starts core on a fake device.
import { createCore } from '../../core/createCore.js';
import { createFakeDevice } from '../fakes/fakeDevice.js';

export const TEST_PIN = '2468';

/** A cold start. Any core that ran on `device` before must not be used again. */
export async function startCore(device) {
  device.killApp();
  const core = createCore(device.services);
  await core.start();
  return core;
}

export async function createUnlockedCore(device = createFakeDevice()) {
  const core = await startCore(device);
  await core.lock.createVault(TEST_PIN);
  return { core, device };
}

export async function restartAndUnlock(device, pin = TEST_PIN) {
  const core = await startCore(device);
  await core.lock.unlockWithPin(pin);
  return core;
}
