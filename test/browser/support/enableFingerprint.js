// Enrols a fingerprint on the simulated phone and turns fingerprint unlock on, from Accounts and back.
import { expect } from '@playwright/test';

import { TEST_PIN } from '../../support/createTestCore.js';

export async function enableFingerprint(app) {
  await app.setSwitches({ fingerprint: 'enrolled' });
  await app.openTab('Settings');
  await app.getSwitch('Fingerprint unlock').click();
  await app.enterPin(TEST_PIN, 'Continue');
  await app.answerSystemDialog('Touch the sensor');
  await expect(app.getSwitch('Fingerprint unlock')).toBeChecked();
  await app.openTab('Accounts');
}
