// The demo page's three steps, for tests that use the `framedApp` fixture.
import { expect } from '@playwright/test';

import { TEST_USER } from '../../../dev/site/users.js';

// From the first screen to Accounts, with the camera then on the sign-in code.
export async function saveTestLogin(app, page) {
  await app.completeSetup();
  await expect(page.getByText('The camera sees: Account code')).toBeVisible();
  await app.openScanner();
  await app.saveAccount();
  await expect(page.getByText('The camera sees: Sign-in code')).toBeVisible();
}

export async function scanAndSend(app) {
  await app.openScanner();
  await app.getButton('Send').click();
}

export function getGreeting(page) {
  return page.getByRole('heading', { name: `Signed in as ${TEST_USER.login}` });
}
