// Tours of the Scanner, Sign-in confirm, Activity and Register.
import { REGISTRATION_CODE, SIGN_IN_CODE } from '../support/AppDriver.js';
import { SAMPLE_VAULT } from './sampleVault.js';

export const signInTour = {
  vault: SAMPLE_VAULT,
  async run({ app, capture }) {
    await app.openTab('Activity');
    await capture('activity-empty', 'No sign-ins yet');
    await app.openTab('Accounts');
    await app.openScanner();
    await capture('scanner', 'Point the camera at a QR code');
    await app.showCode(SIGN_IN_CODE);
    await capture('confirm', 'Sign in as');
    await app.getButton('Send').click();
    await capture('success', 'Signed in');
    await app.getButton('Done').click();

    await app.setSwitches({ airplaneMode: true });
    await app.openScanner();
    await capture('offline', 'Offline sign-in');
    await app.setSwitches({ airplaneMode: false, site: '500' });
    await app.getButton('Try anyway').click();
    await capture('server-error', /error 500/);
    await app.setSwitches({ site: '401' });
    await app.getButton('Retry').click();
    await capture('rejected', 'Expired');
    await app.getButton('Close').click();
    await app.openTab('Activity');
    await capture('activity', 'Today');
  },
};

export const warningsTour = {
  vault: SAMPLE_VAULT,
  async run({ app, page, capture }) {
    await app.scanCode(SIGN_IN_CODE.replace('example', 'examp1e'));
    await capture('lookalike', 'This is not example.test');
    await app.getButton('Cancel').click();
    await app.scanCode(
      SIGN_IN_CODE.replace('example', 'a-rather-long-name.accounts.somewhere-else'),
    );
    await capture('no-account', 'Add account for this host');
    await app.getButton('Cancel').click();
    await app.scanCode(SIGN_IN_CODE.replace('https', 'http'));
    await capture('http-refused', 'HTTP');
    await app.getButton('Cancel').click();

    await app.setSwitches({ cameraDenied: true });
    await app.openScanner();
    await capture('camera-denied', 'Open settings');
    await page.evaluate((text) => navigator.clipboard.writeText(text), 'not a code');
    await app.getButton('Paste a code').click();
    await capture('unknown-code', /^This isn’t a sign-in/);
    await page.evaluate((text) => navigator.clipboard.writeText(text), SIGN_IN_CODE);
    await app.getButton('Paste a code').click();
    await capture('pasted-code', /^This code was pasted/);
    await app.getButton('Send').click();
    await capture('source-dialog', 'Yes, I started it');
  },
};

export const registerTour = {
  vault: SAMPLE_VAULT,
  async run({ app, capture }) {
    await app.setSwitches({ site: 'down' });
    await app.scanCode(REGISTRATION_CODE);
    await capture('form', 'Display name');
    await app.getButton('Send').click();
    await capture('pending', 'Saved as pending');
    await app.setSwitches({ site: '401' });
    await app.getButton('Resend').click();
    await capture('refused', 'Scan a fresh code');
    await app.setSwitches({ site: 'up' });
    await app.getButton('Resend').click();
    await capture('created', 'Account created');
    await app.getButton('Done').click();

    await app.setSwitches({ confirmNumber: true });
    await app.scanCode(SIGN_IN_CODE);
    await app.getRadio(/^sam/).click();
    await capture('two-accounts', 'Sign in as');
    // The site accepts each one-time code once.
    await app.clock.advance(30_000);
    await app.getButton('Send').click();
    await capture('confirm-number', 'One more step');
  },
};
