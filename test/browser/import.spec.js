// Import and export through their screens.
import QRCode from 'qrcode';

import { MINUTE_MS } from '../../constants/timings.js';
import { createTransferUri, SECRET } from '../core/importers/support.js';
import { PASSPHRASE, writeBackup } from '../support/nodeBackup.js';
import { SIGN_IN_CODE } from './support/AppDriver.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const TRANSFER_PARTS = ['ann', 'bob', 'cy', 'di'].map((name, batchIndex) =>
  createTransferUri([{ name, issuer: 'Shop' }], { batchSize: 4, batchIndex, batchId: 7 }),
);

test.describe('into an empty vault', () => {
  test.use({ vault: { accounts: [] } });

  const USER = { login: 'sam', password: 'sam’s, "long" password' };
  const importSteps = {
    'Google Authenticator': (app) =>
      app.scanCode(createTransferUri([{ name: 'sam', issuer: 'Example' }])),
    async Bitwarden(app) {
      const login = {
        username: USER.login,
        password: USER.password,
        uris: [{ uri: 'https://example.test/login' }],
      };
      await app.openImport();
      await app.chooseFile(
        'export.json',
        JSON.stringify({ encrypted: false, items: [{ type: 1, name: 'My site', login }] }),
      );
    },
  };

  for (const order of [Object.keys(importSteps), Object.keys(importSteps).reverse()]) {
    test(`${order.join(' then ')} ends in one row that signs in with password and OTP`, async ({
      app,
      request,
      site,
    }) => {
      await request.post(`${site.origin}/auth/register`, {
        data: { sid: 'r1', ...USER, otpSecret: SECRET },
      });
      for (const name of order) {
        await importSteps[name](app);
        await app.finishImport();
      }
      await expect(app.getAccountRows()).toHaveCount(1);

      await app.scanCode(SIGN_IN_CODE);
      await app.getButton('Send').click();

      await expect(app.getHeading('Signed in')).toBeVisible();
      expect(site.receivedPosts.at(-1).body).toMatchObject({
        ...USER,
        otp: expect.stringMatching(/^\d{6}$/),
      });
    });
  }

  test('transfer codes arrive by camera, paste and photos, in any order and across a lock', async ({
    app,
    page,
  }) => {
    await app.scanCode(TRANSFER_PARTS[2]);
    await expect(app.getText('1 of 4')).toBeVisible();
    await page.evaluate((text) => navigator.clipboard.writeText(text), TRANSFER_PARTS[0]);
    await app.getButton('Paste a code').click();
    await expect(app.getText('2 of 4')).toBeVisible();
    await app.runInBackground(5 * MINUTE_MS);
    await app.unlockVault();

    const drawPhoto = async (index) => ({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer: await QRCode.toBuffer(TRANSFER_PARTS[index]),
    });
    const chooser = page.waitForEvent('filechooser');
    await app.getButton('Read from a photo').click();
    await (await chooser).setFiles(await Promise.all([3, 1].map(drawPhoto)));

    await expect(app.getHeading('4 new, 0 duplicates')).toBeVisible();
  });

  test('the preview names an account whose OTP key cannot be used', async ({ app }) => {
    await app.openImport();
    await app.chooseFile('codes.txt', `otpauth://totp/Odd:jane?secret=${SECRET}&algorithm=MD5`);

    await expect(app.getHeading('Imported without their codes')).toBeVisible();
    await expect(app.getText(/^Odd/)).toBeVisible();
  });

  test('a cut-off backup and an unknown version each get their message', async ({ app, page }) => {
    const text = writeBackup([TEST_ACCOUNT]);
    await app.openImport();

    await app.chooseFile('backup.json', text.slice(0, -50));
    await expect(page.getByRole('alert')).toHaveText(/cut off or damaged/);
    await app.chooseFile('backup.json', text.replace('"version":1', '"version":2'));
    await expect(page.getByRole('alert')).toHaveText(/a version that this app doesn’t know/);
  });

  test('opening a backup shows progress and can be cancelled', async ({ app, page }) => {
    await app.openImport();
    await app.openEncryptedFile(writeBackup([TEST_ACCOUNT], { iterations: 2_000_000 }), PASSPHRASE);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);

    await app.getButton('Cancel').click();

    await expect(app.getField('Passphrase')).toBeVisible();
  });
});

test.describe('into a vault with accounts', () => {
  const PENDING = {
    title: 'Unfinished',
    host: 'new.test',
    login: 'jane',
    password: 'x',
    status: 'pending',
  };
  const CSV = `name,url,username,password\nExample,example.test,jane.doe,other\nHuge,huge.test,jane,${'x'.repeat(5000)}\n`;

  test.use({ vault: { accounts: [TEST_ACCOUNT, PENDING] } });
  test.beforeEach(async ({ app }) => {
    await app.openImport();
    await app.chooseFile('passwords.csv', CSV);
  });

  test('the preview names what differs and what is left out', async ({ app }) => {
    await expect(app.getHeading('0 new, 1 duplicate')).toBeVisible();
    await expect(app.getText(/Differs in: Password/)).toBeVisible();
    await expect(app.getText('Huge')).toBeVisible();
    await expect(app.getText(/longer than 4,096 characters/)).toBeVisible();
  });

  test('a skipped duplicate is not imported', async ({ app }) => {
    await app.getRadio(/^Skip/).click();
    await app.finishImport();

    await expect(app.getAccountRows()).toHaveCount(2);
  });

  test('an unencrypted export ends with the reminder to delete it', async ({ app }) => {
    await app.getButton('Import accounts').click();

    await expect(app.getText('Now delete the export')).toBeVisible();
  });

  test('Replace all first says what it removes', async ({ app, page }) => {
    await app.getRadio('Replace all').click();
    await app.getButton('Replace all accounts').click();
    await expect(page.getByRole('dialog')).toContainText(/removes the 2 accounts[^]*Unfinished/);

    await app.getButton('Remove and replace').click();
    await app.getButton('Go to Accounts').click();
    await expect(app.getAccountRows()).toHaveCount(1);
  });
});
