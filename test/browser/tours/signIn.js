// Tours of the Scanner, Sign-in confirm, Activity and Register.
import { REGISTRATION_CODE, SIGN_IN_CODE } from '../support/AppDriver.js';
import { SAMPLE_VAULT } from './sampleVault.js';

export const signInTour = {
  vault: SAMPLE_VAULT,
  async run({ app, captureScreen }) {
    await app.openTab('Activity');
    await captureScreen('activity-empty', 'No sign-ins yet');
    await app.openTab('Accounts');
    await app.openScanner();
    await captureScreen('scanner', 'Point the camera at a QR code');
    await app.showCode(SIGN_IN_CODE);
    await captureScreen('confirm', 'Sign in as');
    await app.getButton('Send').click();
    await captureScreen('success', 'Signed in');
    await app.getButton('Done').click();

    await app.setSwitches({ airplaneMode: true });
    await app.openScanner();
    await captureScreen('offline', 'Offline sign-in');
    await app.setSwitches({ airplaneMode: false, site: '500' });
    await app.getButton('Try anyway').click();
    await captureScreen('server-error', /error 500/);
    await app.setSwitches({ site: '401' });
    await app.getButton('Retry').click();
    await captureScreen('rejected', 'Expired');
    await app.getButton('Close').click();
    await app.openTab('Activity');
    await captureScreen('activity', 'Today');
  },
};

export const warningsTour = {
  vault: SAMPLE_VAULT,
  async run({ app, page, captureScreen }) {
    await app.scanCode(SIGN_IN_CODE.replace('example', 'examp1e'));
    await captureScreen('lookalike', 'This is not example.test');
    await app.getButton('Cancel').click();
    await app.scanCode(
      SIGN_IN_CODE.replace('example', 'a-rather-long-name.accounts.somewhere-else'),
    );
    await captureScreen('no-account', 'Add account for this host');
    await app.getButton('Cancel').click();
    await app.scanCode(SIGN_IN_CODE.replace('https', 'http'));
    await captureScreen('http-refused', 'HTTP');
    await app.getButton('Cancel').click();

    await app.setSwitches({ cameraDenied: true });
    await app.openScanner();
    await captureScreen('camera-denied', 'Open settings');
    await page.evaluate((text) => navigator.clipboard.writeText(text), 'not a code');
    await app.getButton('Paste a code').click();
    await captureScreen('unknown-code', /^This isn’t a sign-in/);
    await page.evaluate((text) => navigator.clipboard.writeText(text), SIGN_IN_CODE);
    await app.getButton('Paste a code').click();
    await captureScreen('pasted-code', /^This code was pasted/);
    await app.getButton('Send').click();
    await captureScreen('source-dialog', 'Yes, I started it');
  },
};

export const registerTour = {
  vault: SAMPLE_VAULT,
  async run({ app, captureScreen }) {
    await app.setSwitches({ site: 'down' });
    await app.scanCode(REGISTRATION_CODE);
    await captureScreen('form', 'Display name');
    await app.getButton('Send').click();
    await captureScreen('pending', 'Saved as pending');
    await app.setSwitches({ site: '401' });
    await app.getButton('Resend').click();
    await captureScreen('refused', 'Scan a fresh code');
    await app.setSwitches({ site: 'up' });
    await app.getButton('Resend').click();
    await captureScreen('created', 'Account created');
    await app.getButton('Done').click();

    await app.setSwitches({ confirmNumber: true });
    await app.scanCode(SIGN_IN_CODE);
    await app.getRadio(/^sam/).click();
    await captureScreen('two-accounts', 'Sign in as');
    // The site accepts each one-time code once.
    await app.clock.advance(30_000);
    await app.getButton('Send').click();
    await captureScreen('confirm-number', 'One more step');
  },
};
