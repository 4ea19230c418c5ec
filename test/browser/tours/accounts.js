// Tours of Accounts, Account detail, Account edit and the Generator.
import { TEST_PIN } from '../../support/createTestCore.js';
import { SAMPLE_VAULT } from './sampleVault.js';

export const accountsTour = {
  vault: SAMPLE_VAULT,
  async run({ app, page, capture }) {
    await capture('list', 'Fernhill Bank');
    await page.getByRole('searchbox').fill('nothing');
    await capture('no-matches', 'No matches');
    await app.getButton('Clear search').click();

    await app.openAccount();
    await app.getButton('Show Password').click();
    await capture('detail', 'Last sign-ins');
    await app.getButton('Delete').click();
    await capture('delete', 'Delete account');
    await app.getButton('Cancel').click();
    await app.getButton(/^Show two-factor key/).click();
    await capture('confirm-identity', 'Confirm it’s you');
    await app.enterPin(TEST_PIN, 'Continue');
    await capture('otp-key', /^Scan this with another/);
    await app.getButton('Back').click();
    await app.getButton('Back').click();

    await app.openAccount('Office VPN');
    await app.getButton('Show code').click();
    await capture('counter-code', '755 224');
    await app.getButton('Combine').click();
    await capture('chooser', 'Choose an account');
  },
};

export const editTour = {
  vault: SAMPLE_VAULT,
  async run({ app, capture }) {
    await app.getButton('Add account').click();
    await app.getButton('Save').click();
    await capture('errors', /^Enter the site’s address/);
    await app.getButton('Generate password').click();
    await capture('generate', 'Use this password');
    await app.getButton('Use this password').click();
    await app.getButton('Back').click();
    await capture('discard', 'Discard changes?');
    await app.getButton('Discard').click();

    await app.scanCode('otpauth://totp/Kiln%20Books:janed?secret=JBSWY3DPEHPK3PXP');
    await capture('scanned-key', 'Add to an existing account');
    await app.getField('Group').scrollIntoViewIfNeeded();
    await capture('otp-options', 'Algorithm');
    await app.saveAccount();

    await app.openTab('Generator');
    await capture('generator', 'Length');
    await app.getRadio('Two-factor key').click();
    await capture('generator-key', /^A random 160-bit key/);
  },
};
