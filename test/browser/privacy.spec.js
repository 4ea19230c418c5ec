// Marked values reach no store, file, log or address, and nothing shows through the lock.
import { findLeaks, MARKED } from '../privacy/markedValues.js';
import { expect, test } from './support/fixtures.js';

const { title, host, login, password, notes, otpSecret, sid, passphrase } = MARKED;
const SITE_QUERY = `url=https://${host}/auth&sid=${sid}`;
const ACCOUNT_CODE = `qrauth:account?host=${host}&login=${login}&password=${password}&title=${title}`;

test.use({ vault: { accounts: [] } });

const openLink = (page, link) => page.evaluate((text) => postMessage({ link: text }), link);

// Runs in the browser before the app.
function reportWrites() {
  const methods = [
    [History.prototype, 'pushState'],
    [History.prototype, 'replaceState'],
    [Storage.prototype, 'setItem'],
    [Cache.prototype, 'put'],
  ];
  for (const [prototype, name] of methods) {
    const original = prototype[name];
    prototype[name] = function (...parameters) {
      const values = parameters.map((value) =>
        value instanceof Response ? value.clone().text() : value,
      );
      Promise.all(values).then((content) =>
        globalThis.recordOutput(name, [content, document.title]),
      );
      return original.apply(this, parameters);
    };
  }
}

test('a run with marked values leaves none of them behind', async ({ app, page }) => {
  const output = {};
  const recordOutput = (channel, content) => (output[channel] ??= []).push(content);
  page.on('console', (message) => recordOutput('console', message.text()));
  await page.exposeFunction('recordOutput', recordOutput);
  await page.addInitScript(reportWrites);
  await app.restartApp();
  await app.unlockVault();
  // The marked host is not the demo site, so no request may be sent.
  await app.setSwitches({ airplaneMode: true });

  await app.scanCode(ACCOUNT_CODE);
  await app.getField('Notes').fill(notes);
  await app.getField('Two-factor key').fill(otpSecret);
  await app.saveAccount();
  await openLink(page, `qrauth:signin?${SITE_QUERY}`);
  await app.getButton('Copy Password').click();
  await app.getButton('Back').click();
  await app.startExport(passphrase);
  const backupText = await app.saveSharedFile();
  recordOutput('file', backupText);
  await app.getButton('Yes, I kept it').click();
  await app.openImport();
  await app.openEncryptedFile(backupText, `${passphrase}?`);
  recordOutput('error', await app.getText(/^Wrong passphrase/).textContent());
  await openLink(page, `otpauth://totp/${login}?secret=${otpSecret}&algorithm=${password}`);
  recordOutput('error', await app.getText(/algorithm/).textContent());
  await openLink(page, `qrauth:register?${SITE_QUERY}&login=${login}2&need=password`);
  await app.getButton('Send').click();
  await app.getButton('Yes, I started it').click();
  await expect(app.getHeading('Saved as pending')).toBeVisible();

  expect(Object.keys(output)).toEqual(expect.arrayContaining(['pushState', 'setItem', 'put']));
  expect(findLeaks(output)).toEqual([]);
});

test.describe('locked over a form with unsaved secrets', () => {
  test.beforeEach(async ({ app, page }) => {
    await openLink(page, ACCOUNT_CODE);
    await app.getField('Notes').fill(notes);
    await app.runInBackground(120_000);
    await expect(app.getHeading('Enter your PIN')).toBeVisible();
  });

  const readAccessibilityTree = (page) => page.locator('body').ariaSnapshot();

  test('the text and the accessibility tree equal those of a cold start', async ({ app, page }) => {
    const readScreen = async () => [
      await page.innerText('body'),
      await readAccessibilityTree(page),
    ];
    const coveredScreen = await readScreen();

    await app.restartApp();
    await expect(app.getHeading('Enter your PIN')).toBeVisible();

    await expect.poll(readScreen).toEqual(coveredScreen);
  });

  test('the keyboard focus never leaves the lock', async ({ page }) => {
    for (let index = 0; index < 30; index++) {
      await page.keyboard.press('Tab');

      expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
    }
  });

  test('Back uncovers nothing', async ({ page }) => {
    const tree = await readAccessibilityTree(page);

    await page.goBack();

    expect(await readAccessibilityTree(page)).toBe(tree);
  });

  test('a link shows nothing until the unlock', async ({ app, page }) => {
    const tree = await readAccessibilityTree(page);

    await openLink(page, `qrauth:signin?${SITE_QUERY}`);

    expect(await readAccessibilityTree(page)).toBe(tree);
    await app.unlockVault();
    await expect(app.getButton('Add account for this host')).toBeVisible();
  });
});

test('a route address does not get past the lock', async ({ app, page }) => {
  await page.goto('/settings');

  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);
});

test('the camera stream ends while the vault is locked', async ({ app, page }) => {
  await app.openScanner();
  const stream = await page.waitForFunction(() => document.querySelector('video')?.srcObject);

  await app.runInBackground(120_000);

  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});
