// Tours of Accounts, Account detail, Account edit and the Generator.
import { TEST_PIN } from '../../support/createTestCore.js';
import { SAMPLE_VAULT } from './sampleVault.js';

export const accountsTour = {
  vault: SAMPLE_VAULT,
  async run({ app, page, captureScreen }) {
    await captureScreen('list', 'Fernhill Bank');
    await page.getByRole('searchbox').fill('nothing');
    await captureScreen('no-matches', 'No matches');
    await app.getButton('Clear search').click();

    await app.openAccount();
    await app.getButton('Show Password').click();
    await captureScreen('detail', 'Last sign-ins');
    await app.getButton('Delete').click();
    await captureScreen('delete', 'Delete account');
    await app.getButton('Cancel').click();
    await app.getButton(/^Show two-factor key/).click();
    await captureScreen('confirm-identity', 'Confirm it’s you');
    await app.enterPin(TEST_PIN, 'Continue');
    await captureScreen('otp-key', /^Scan this with another/);
    await app.getButton('Back').click();
    await app.getButton('Back').click();

    await app.openAccount('Office VPN');
    await app.getButton('Show code').click();
    await captureScreen('counter-code', '755 224');
    await app.getButton('Combine').click();
    await captureScreen('chooser', 'Choose an account');
  },
};

export const editTour = {
  vault: SAMPLE_VAULT,
  async run({ app, captureScreen }) {
    await app.getButton('Add account').click();
    await app.getButton('Save').click();
    await captureScreen('errors', /^Enter the site’s address/);
    await app.getButton('Generate password').click();
    await captureScreen('generate', 'Use this password');
    await app.getButton('Use this password').click();
    await app.getButton('Back').click();
    await captureScreen('discard', 'Discard changes?');
    await app.getButton('Discard').click();

    await app.scanCode('otpauth://totp/Kiln%20Books:janed?secret=JBSWY3DPEHPK3PXP');
    await captureScreen('scanned-key', 'Add to an existing account');
    await app.getField('Group').scrollIntoViewIfNeeded();
    await captureScreen('otp-options', 'Algorithm');
    await app.saveAccount();

    await app.openTab('Generator');
    await captureScreen('generator', 'Length');
    await app.getRadio('Two-factor key').click();
    await captureScreen('generator-key', /^A random 160-bit key/);
  },
};
