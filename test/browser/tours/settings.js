// A tour of Settings and the screens that it leads to.
import { SAMPLE_VAULT } from './sampleVault.js';

// The row's label, and a text on the screen that it opens.
const SCREENS = {
  'vault-check': ['Vault check', /need attention$/],
  'change-pin': ['Change PIN', 'Enter your current PIN'],
  'auto-lock': ['Auto-lock', 'Immediately'],
  clipboard: ['Clear clipboard', 'After 10 seconds'],
  appearance: ['Appearance', 'Dark'],
  language: ['Language', 'English'],
  sort: ['Sort accounts', 'By last use'],
  integration: ['Integration info', 'Sign-in code'],
};

export const settingsTour = {
  vault: SAMPLE_VAULT,
  async run({ app, captureScreen }) {
    await app.openTab('Settings');
    await captureScreen('list', 'Security');
    for (const [name, [label, expectedText]] of Object.entries(SCREENS)) {
      await app.openSetting(label);
      await captureScreen(name, expectedText);
      await app.getButton('Back').click();
    }
    await app.openSetting('About');
    await captureScreen('about', 'Privacy');
    await app.getButton('Open-source licences').click();
    await captureScreen('licences', '@babel/runtime');
  },
};
