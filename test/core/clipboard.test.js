// Clearing a copied secret.
import { createUnlockedCore, startCore } from '../support/createTestCore.js';

async function copySecret() {
  const { core, device } = await createUnlockedCore();
  await core.clipboard.copySecret('hunter2');
  return { core, device, clipboard: device.services.clipboard };
}

test('a secret is cleared after 30 seconds', async () => {
  const { device, clipboard } = await copySecret();

  await device.advanceTime(29_999);
  expect(clipboard.text).toBe('hunter2');
  await device.advanceTime(1);
  expect(clipboard.text).toBe('');
});

test('a second copy gets its own full time', async () => {
  const { core, device, clipboard } = await copySecret();
  await device.advanceTime(20_000);
  await core.clipboard.copySecret('second');
  await device.advanceTime(20_000);

  expect(clipboard.text).toBe('second');
});

test('public text that replaced a secret is not cleared', async () => {
  const { core, device, clipboard } = await copySecret();
  await core.clipboard.copyText('format');
  await device.advanceTime(60_000);

  expect(clipboard.text).toBe('format');
});

test('a secret is cleared while the app is in the background and locked', async () => {
  const { core, device, clipboard } = await copySecret();
  device.services.appState.setState('background');
  core.lock.lockNow();
  await device.advanceTime(30_000);

  expect(clipboard.text).toBe('');
});

describe.each([
  ['on return', (device) => device.services.appState.setState('active')],
  ['at start', startCore],
])('with timers stopped in the background, %s', (_, resumeApp) => {
  async function copyAndLeave(durationMs) {
    const { device, clipboard } = await copySecret();
    device.services.backgroundTimer.runsInBackground = false;
    device.services.appState.setState('background');
    await device.advanceTime(durationMs);
    await resumeApp(device);
    await device.advanceTime(0);
    return { device, clipboard };
  }

  test('an overdue secret is cleared at once', async () => {
    expect((await copyAndLeave(31_000)).clipboard.text).toBe('');
  });

  test('a secret is cleared at once if the clock was set back', async () => {
    expect((await copyAndLeave(-3_600_000)).clipboard.text).toBe('');
  });

  test('a secret keeps only its remaining time', async () => {
    const { device, clipboard } = await copyAndLeave(20_000);

    expect(clipboard.text).toBe('hunter2');
    await device.advanceTime(10_000);
    expect(clipboard.text).toBe('');
  });
});

test('a clear that failed is repeated on return', async () => {
  const { device, clipboard } = await copySecret();
  jest.spyOn(clipboard, 'clear').mockRejectedValueOnce(new Error('Denied in the background'));
  await device.advanceTime(30_000);
  device.services.appState.setState('active');
  await device.advanceTime(0);

  expect(clipboard.text).toBe('');
});

test('a secret is cleared on a full disk', async () => {
  const { core, device } = await createUnlockedCore();
  device.faults.setDiskFull(true);
  await core.clipboard.copySecret('hunter2');
  await device.advanceTime(30_000);

  expect(device.services.clipboard.text).toBe('');
});

test('a start after the secret was cleared leaves the clipboard alone', async () => {
  const { device, clipboard } = await copySecret();
  await device.advanceTime(30_000);
  clipboard.text = 'from another app';
  await startCore(device);
  await device.advanceTime(60_000);

  expect(clipboard.text).toBe('from another app');
});
