// What a browser test does to the app and to the simulated phone around it.
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { drawCode } from '../../../dev/site/controls.js';
import { TEST_PIN } from '../../support/createTestCore.js';
import { TEST_ACCOUNT } from './seedVault.js';

export const SIGN_IN_CODE = 'qrauth:signin?url=https://example.test/auth&sid=s1';
export const REGISTRATION_CODE =
  'qrauth:register?url=https://example.test/auth/register&sid=r1&login=sam&need=password,otp';

export class AppDriver {
  constructor({ frame, site, clock }) {
    this.frame = frame;
    this.site = site;
    this.clock = clock;
  }

  getButton(name) {
    return this.frame.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.frame.getByRole('heading', { name, exact: true });
  }

  getField(name) {
    return this.frame.getByRole('textbox', { name, exact: true });
  }

  getRadio(name) {
    return this.frame.getByRole('radio', { name });
  }

  getSwitch(name) {
    return this.frame.getByRole('switch', { name });
  }

  // The rows of Accounts, whose names join the title, the host and the login.
  getAccountRows() {
    return this.getButton(/ · /);
  }

  // Screens beneath the current one stay mounted, so hidden matches are left out.
  getText(text) {
    return this.frame.getByText(text, { exact: true }).filter({ visible: true });
  }

  // Takes the names in DEFAULT_SWITCHES, and resolves once the app has applied the changes.
  async setSwitches(changes) {
    if (changes.site && changes.site !== 'up') this.site.allowFailures();
    const revision = this.site.setSwitches(changes);
    await this.frame.locator(`html[data-switches-revision="${revision}"]`).waitFor();
  }

  async showCode(text) {
    await this.setSwitches({ cameraImage: await drawCode(text) });
  }

  async runInBackground(durationMs) {
    await this.setSwitches({ inBackground: true });
    await this.clock.advance(durationMs);
    await this.setSwitches({ inBackground: false });
  }

  // Answers the fingerprint prompt, the phone's lock, the share sheet or the system settings.
  async answerSystemDialog(buttonName) {
    await this.frame.locator('.system-dialog').getByRole('button', { name: buttonName }).click();
  }

  readClipboard() {
    return this.frame.evaluate(() => navigator.clipboard.readText());
  }

  // A cold start, with stored data kept.
  async restartApp() {
    await this.frame.goto(new URL('/', this.frame.url()).href);
  }

  async enterPin(pin = TEST_PIN, confirmLabel = 'Unlock') {
    for (const digit of pin) await this.getButton(digit).click();
    await this.getButton(confirmLabel).click();
  }

  async unlockVault(pin = TEST_PIN) {
    await this.enterPin(pin);
    await expect(this.getHeading('Enter your PIN')).toBeHidden();
  }

  // From the first screen to the end of the repeated PIN.
  async choosePin(pin = TEST_PIN) {
    await this.getButton('Get started').click();
    await this.enterPin(pin, 'Continue');
    await expect(this.getHeading('Repeat your PIN')).toBeVisible();
    await this.enterPin(pin, 'Continue');
  }

  // From the first screen to Accounts, on a phone without a fingerprint.
  async completeSetup(pin = TEST_PIN) {
    await this.choosePin(pin);
    await expect(this.getHeading('Accounts')).toBeVisible();
  }

  // From Accounts and back. The defaults are the demo site's test login, without an OTP key.
  async addAccount(changes) {
    const { title, host, login, password, otpSecret = '' } = { ...TEST_ACCOUNT, ...changes };
    await this.getButton('Add account').click();
    await this.getField('Title').fill(title);
    await this.getField('Host or URL').fill(host);
    await this.getField('Login').fill(login);
    await this.getField('Password').fill(password);
    await this.getField('Two-factor key').fill(otpSecret);
    await this.saveAccount();
  }

  // From Account edit, through Account detail, to Accounts.
  async saveAccount() {
    await this.getButton('Save').click();
    await expect(this.getHeading('Account')).toBeVisible();
    await this.getButton('Back').click();
  }

  async openAccount(title = TEST_ACCOUNT.title) {
    await this.frame.getByRole('button', { name: `${title} · ` }).click();
  }

  async openTab(name) {
    await this.frame.getByRole('tab', { name }).click();
  }

  async openSetting(label) {
    await this.openTab('Settings');
    await this.getButton(new RegExp(`^${label}`)).click();
  }

  // From the first step of Import.
  async chooseFile(name, content) {
    const chooser = this.frame.page().waitForEvent('filechooser');
    await this.getButton('Choose a file').click();
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  async openImport() {
    await this.openSetting('Backup and import');
    await this.getButton(/^Import/).click();
  }

  async openEncryptedFile(content, passphrase) {
    await this.chooseFile('backup.json', content);
    await this.getField('Passphrase').fill(passphrase);
    await this.getButton('Open file').click();
  }

  // From the preview to Accounts.
  async finishImport() {
    await this.getButton('Import accounts').click();
    await this.getButton('Go to Accounts').click();
  }

  // From Accounts, through the backup reminder, to the share sheet.
  async startExport(passphrase) {
    await this.getButton('Back up your changes').click();
    await this.enterPin(TEST_PIN, 'Continue');
    await this.getField('Passphrase').fill(passphrase);
    await this.getField('Repeat passphrase').fill(passphrase);
    await this.getButton('Export').click();
  }

  // Accepts the share sheet, and returns the file's text.
  async saveSharedFile() {
    const download = this.frame.page().waitForEvent('download');
    await this.answerSystemDialog('Save to Downloads');
    return readFile(await (await download).path(), 'utf8');
  }

  // As on iOS, the keystore outlives the app.
  async reinstallApp() {
    await this.frame.evaluate(async () => {
      localStorage.clear();
      await caches.delete('files');
    });
    await this.restartApp();
  }

  async openScanner() {
    await this.getButton(/^Scan( code)?$/).click();
  }

  // From Accounts.
  async scanCode(text) {
    await this.showCode(text);
    await this.openScanner();
  }
}
