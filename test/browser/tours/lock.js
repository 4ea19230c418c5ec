// Tours of Setup, Lock and the recovery screens.
import { DAY_MS } from '../../../constants/timings.js';
import { TEST_PIN } from '../../support/createTestCore.js';
import { SAMPLE_VAULT } from './sampleVault.js';

export const lockTour = {
  vault: null,
  async run({ app, captureScreen }) {
    await app.setSwitches({ fingerprint: 'enrolled' });
    await captureScreen('welcome', 'Scanlatch');
    await app.getButton('Get started').click();
    await captureScreen('choose-pin', 'Choose a PIN');
    await app.enterPin(TEST_PIN, 'Continue');
    await captureScreen('repeat-pin', 'Repeat your PIN');
    await app.enterPin(TEST_PIN, 'Continue');
    await captureScreen('fingerprint-offer', 'Unlock with your fingerprint?');
    await app.getButton('Use fingerprint').click();
    await app.answerSystemDialog('Touch the sensor');
    await captureScreen('empty-vault', 'No accounts yet');

    await app.runInBackground(15 * DAY_MS);
    await app.answerSystemDialog('Touch the sensor');
    await captureScreen('pin-reminder', 'Still know your PIN?');
    await app.getButton('Practise').click();
    await captureScreen('pin-practice', 'Practise your PIN');
    await app.getButton('Back').click();

    await app.getButton('Lock now').click();
    await captureScreen('locked', 'Enter your PIN');
    for (let count = 0; count < 5; count++) await app.enterPin('0000');
    await captureScreen('locked-out', /^Too many wrong PINs/);
    await app.getButton('Forgot PIN?').click();
    await captureScreen('forgot-pin', 'Erase and start over');
    await app.getButton('Erase and start over').click();
    await captureScreen('erase', 'Erase everything');
  },
};

// Runs in the browser.
async function deleteAccountPages() {
  const files = await caches.open('files');
  for (const key of Object.keys(localStorage).filter((name) =>
    name.startsWith('vault.accounts.'),
  )) {
    localStorage.removeItem(key);
    await files.delete(`/${key}`);
  }
}

// Runs in the browser. React logs the rendering error that this causes, so the log is muted too.
function breakRandomSource() {
  console.error = () => {};
  crypto.getRandomValues = () => {
    throw new Error('No entropy');
  };
}

export const recoveryTour = {
  vault: SAMPLE_VAULT,
  async run({ app, page, captureScreen }) {
    await app.getAccountRows().first().waitFor();
    await page.evaluate(deleteAccountPages);
    await app.restartApp();
    await app.unlockVault();
    await captureScreen('damaged', 'Part of your vault can’t be read');

    await page.evaluate(breakRandomSource);
    await app.openTab('Generator');
    await app.getButton('Restart').waitFor();
    await page.evaluate(() => delete crypto.getRandomValues);
    await captureScreen('crash', 'Restart');

    await app.setSwitches({ keystore: 'failsReads' });
    await app.restartApp();
    await captureScreen('key-missing', 'This vault’s key is missing');
    await page.addInitScript(
      () => (Cache.prototype.match = () => Promise.reject(new Error('I/O'))),
    );
    await app.restartApp();
    await captureScreen('unavailable', 'Your vault can’t be read right now');
  },
};
