// The account list, Account detail and Account edit.
import { generateTotp } from '../../dev/site/totp.js';
import { TEST_PIN } from '../support/createTestCore.js';
import { HOTP, TOTP } from '../support/sampleData.js';
import { expect, test } from './support/fixtures.js';

const BANK = { title: 'Bänk', host: 'bank.test', login: 'jane', password: 'first', group: 'Money' };
const SHOP = {
  title: 'Shop',
  host: 'shop.test',
  login: 'john',
  password: 'second',
  lastUsedAt: '2027-01-01T00:00:00.000Z',
};
const SHOP_CODE = { title: 'Shop code', host: 'Shop', login: 'john', otp: TOTP };
const VPN = { title: 'VPN', host: 'vpn.test', login: 'jane', otp: HOTP };
const OTP_CODE = 'otpauth://totp/Bank:jane?secret=JBSWY3DPEHPK3PXP';

test.use({ vault: { accounts: [BANK, SHOP, SHOP_CODE, VPN] } });

test('search ignores case and accents', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('BANK JANE');

  await expect(app.getAccountRows()).toHaveText([/Bänk/]);
});

test('a group that is set in Edit becomes a chip with a count', async ({ app }) => {
  await app.openAccount('VPN');
  await app.getButton('Edit').click();
  await app.getRadio('Money').click();
  await app.saveAccount();

  await app.getRadio('Money 2').click();

  await expect(app.getAccountRows()).toHaveText([/Bänk/, /VPN/]);
});

test('a favourite moves to the top', async ({ app }) => {
  await app.openAccount('VPN');
  await app.getButton('Add to favourites').click();
  await app.getButton('Back').click();

  await expect(app.getAccountRows().first()).toHaveText(/VPN/);
});

test('the list can be sorted by last use', async ({ app }) => {
  await app.openSetting('Sort accounts');
  await app.getRadio('By last use').click();
  await app.getButton('Back').click();
  await app.openTab('Accounts');

  await expect(app.getAccountRows().first()).toHaveText(/shop\.test/);
});

test('the next code shows in the last seconds, and a tap copies the current one', async ({
  app,
  page,
}) => {
  const time = 1_800_000_025_000;
  await page.clock.setFixedTime(time);
  const nextCode = generateTotp(TOTP.secret, time + 30_000);
  const code = app.getButton(/^Copy code/);

  await expect(code).toContainText(`Next ${nextCode.slice(0, 3)} ${nextCode.slice(3)}`);
  await code.click();
  await expect.poll(() => app.readClipboard()).toBe(generateTotp(TOTP.secret, time));
});

test('a HOTP code shows on a tap and is not repeated after a restart', async ({ app }) => {
  await app.getButton('Show code').click();
  await expect(app.getText('755 224')).toBeVisible();

  await app.restartApp();
  await app.unlockVault();
  await app.getButton('Show code').click();
  await expect(app.getText('287 082')).toBeVisible();
});

test('deleting asks first', async ({ app }) => {
  await app.openAccount('VPN');
  await app.getButton('Delete').click();
  await app.getButton('Cancel').click();
  await app.getButton('Delete').click();
  await app.getButton('Delete account').click();

  await expect(app.getAccountRows()).toHaveCount(3);
});

test('Edit shows each error beside its field', async ({ app, page }) => {
  await app.getButton('Add account').click();
  await app.getField('Two-factor key').fill('JBSWY3DP');
  await app.getButton('Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    /site’s address/,
    /username or email/,
    /at least 16/,
  ]);
});

test('leaving Edit with unsaved typing asks first', async ({ app }) => {
  await app.getButton('Add account').click();
  await app.getField('Title').fill('Draft');
  await app.getButton('Back').click();
  await app.getButton('Keep editing').click();
  await expect(app.getField('Title')).toHaveValue('Draft');

  await app.getButton('Back').click();
  await app.getButton('Discard').click();
  await expect(app.getAccountRows()).toHaveCount(4);
});

test('a scanned duplicate updates the saved account only when asked, and keeps the previous password', async ({
  app,
}) => {
  await app.scanCode('qrauth:account?host=bank.test&login=jane&password=newer');
  await app.getButton('Save').click();
  await app.getButton('Update the saved one').click();

  await app.getButton('Show Password').click();
  await app.getButton(/^Show Password until/).click();
  await expect(app.getText('newer')).toBeVisible();
  await expect(app.getText('first')).toBeVisible();
});

test('a scanned OTP key joins an existing account', async ({ app }) => {
  await app.scanCode(OTP_CODE);
  await app.getButton(/^Add to an existing account/).click();
  await app.getButton(/^Bänk/).click();

  await expect(app.getHeading('Bänk')).toBeVisible();
  await expect(app.getButton(/^Copy code/)).toBeVisible();
});

test('a scanned OTP key does not replace a saved one without a question', async ({ app }) => {
  await app.scanCode(OTP_CODE);
  await app.getButton(/^Add to an existing account/).click();
  await app.getButton(/^VPN/).click();

  await expect(app.getHeading('Replace the two-factor key?')).toBeVisible();
});

test('Edit can scan a key into its form', async ({ app }) => {
  await app.getButton('Add account').click();
  await app.showCode(`${OTP_CODE}&digits=8`);
  await app.getButton('Scan key').click();

  await expect(app.getField('Two-factor key')).toHaveValue('JBSWY3DPEHPK3PXP');
  await expect(app.getRadio('8')).toBeChecked();
});

test('a code-only account is combined with its password twin', async ({ app }) => {
  await app.openAccount('Shop code');
  await app.getButton('Combine').click();
  await app.getButton(/^Shop/).click();
  await app.getButton('Combine accounts').click();

  await expect(app.getButton('Copy Password')).toBeVisible();
  await expect(app.getButton(/^Copy code/)).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getAccountRows()).toHaveCount(3);
});

test('after the PIN, the OTP key shows as a code that a camera can read', async ({ app, page }) => {
  await app.openAccount('Shop code');
  await app.getButton(/^Show two-factor key/).click();
  await app.enterPin(TEST_PIN, 'Continue');

  const picture = await page.getByRole('img', { name: 'Two-factor setup code' }).screenshot();
  const text = await page.evaluate(
    async (bytes) => {
      const image = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      const [barcode] = await new globalThis.BarcodeDetector().detect(image);
      return barcode.rawValue;
    },
    [...picture],
  );
  expect(text).toContain(`otpauth://totp/Shop%20code:john?secret=${TOTP.secret}`);
});
