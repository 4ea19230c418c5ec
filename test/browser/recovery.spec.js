// The ways back from a lost key, a forgotten PIN and a damaged vault.
import { PASSPHRASE, writeBackup } from '../support/nodeBackup.js';
import { enableFingerprint } from './support/enableFingerprint.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const NEW_PIN = '1357';
const BACKUP_TEXT = writeBackup([TEST_ACCOUNT], { iterations: 10 });

test.use({ vault: { accounts: [TEST_ACCOUNT] } });

async function loseKey(app) {
  await app.frame.evaluate(() => caches.delete('keystore'));
  await app.restartApp();
  await expect(app.getHeading('This vault’s key is missing')).toBeVisible();
}

async function damageBothCopies(app, prefix) {
  await app.frame.evaluate(async (keyPrefix) => {
    const key = Object.keys(localStorage).find((name) => name.startsWith(keyPrefix));
    localStorage.setItem(key, 'damaged');
    await (await caches.open('files')).put(`/${key}`, new Response('damaged'));
  }, prefix);
  await app.restartApp();
  await app.unlockVault();
}

async function openEraseFromLock(app) {
  await app.getButton('Lock now').click();
  await app.getButton('Forgot PIN?').click();
  await app.getButton('Erase and start over').click();
}

async function eraseAndRestore(app) {
  await app.getButton('Erase everything').click();
  await app.answerSystemDialog('Unlock the phone');
  await app.completeSetup(NEW_PIN);
  await app.getButton('Restore a backup or import').click();
  await app.openEncryptedFile(BACKUP_TEXT, PASSPHRASE);
  await app.finishImport();
}

test('a lost key with no fingerprint copy leads to a backup', async ({ app, page }) => {
  await loseKey(app);
  await expect(app.getButton('Recover with fingerprint')).toBeHidden();
  await expectAccessible(page);

  await app.getButton('Start over from a backup').click();
  await eraseAndRestore(app);

  await expect(app.getAccountRows()).toHaveCount(1);
});

test('the fingerprint copy recovers a lost key under a new PIN', async ({ app }) => {
  await enableFingerprint(app);
  await loseKey(app);

  await app.getButton('Recover with fingerprint').click();
  await app.enterPin(NEW_PIN, 'Continue');
  await expect(app.getHeading('Repeat your PIN')).toBeVisible();
  await app.enterPin(NEW_PIN, 'Continue');
  await app.answerSystemDialog('Touch the sensor');

  await expect(app.getAccountRows()).toHaveCount(1);
});

test('Forgot PIN leads through an erase to a restored backup', async ({ app }) => {
  await openEraseFromLock(app);

  await eraseAndRestore(app);

  await expect(app.getAccountRows()).toHaveCount(1);
});

test('nothing is erased when the phone’s own lock is cancelled', async ({ app, page }) => {
  await openEraseFromLock(app);

  await app.getButton('Erase everything').click();
  await app.answerSystemDialog('Cancel');

  await expect(app.getText(/so nothing was erased/)).toBeVisible();
  await expectAccessible(page);
  await app.restartApp();
  await app.unlockVault();
  await expect(app.getAccountRows()).toHaveCount(1);
});

test('a damaged page is reported, and a backup brings its account back', async ({ app }) => {
  await damageBothCopies(app, 'vault.accounts.');
  await expect(app.getText(/^1 account is damaged/)).toBeVisible();

  await app.getButton('Import a backup').click();
  await app.openEncryptedFile(BACKUP_TEXT, PASSPHRASE);
  await app.finishImport();

  await expect(app.getAccountRows()).toHaveCount(1);
});

test('a damaged root is reported above the recovered accounts', async ({ app }) => {
  await damageBothCopies(app, 'vault.root.');

  await expect(app.getText(/index was damaged/)).toBeVisible();
  await expect(app.getAccountRows()).toHaveCount(1);
});
