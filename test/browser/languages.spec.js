// The app's language follows the phone, unless the setting overrides it.
import { TEST_PIN } from '../support/createTestCore.js';
import { setSystemLanguage } from './support/displaySettings.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const START_LABELS_BY_LOCALE = {
  'ko-KR': '시작하기',
  'ja-JP': 'はじめる',
  'zh-CN': '开始使用',
  'es-MX': 'Empezar',
  'fr-FR': 'Get started',
};

for (const [locale, startLabel] of Object.entries(START_LABELS_BY_LOCALE)) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`Setup offers “${startLabel}”`, async ({ app }) => {
      await expect(app.getButton(startLabel)).toBeVisible();
    });
  });
}

test.describe('with a vault', () => {
  test.use({ vault: { accounts: [TEST_ACCOUNT] } });

  async function chooseSpanish(app) {
    await app.openSetting('Language');
    await app.getRadio('Español').click();
    await expect(app.getHeading('Idioma')).toBeVisible();
  }

  test('a change of the phone’s language applies without a restart', async ({ app, page }) => {
    await setSystemLanguage(page, 'ja');
    await expect(app.getHeading('アカウント')).toBeVisible();
  });

  test('the setting overrides the phone’s language until it is reset', async ({ app, page }) => {
    await chooseSpanish(app);
    await setSystemLanguage(page, 'ko');
    await app.getRadio('El del teléfono').click();
    await expect(app.getHeading('언어')).toBeVisible();
  });

  test('the setting survives a restart', async ({ app }) => {
    await chooseSpanish(app);
    await app.restartApp();
    await app.enterPin(TEST_PIN, 'Desbloquear');
    await expect(app.getHeading('Cuentas')).toBeVisible();
  });
});
