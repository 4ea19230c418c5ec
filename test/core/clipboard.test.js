// Clearing a copied secret.
import { createUnlockedCore } from '../support/createTestCore.js';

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
