// Tours of Export and Import.
import { createTransferUri } from '../../core/importers/support.js';
import { TEST_PIN } from '../../support/createTestCore.js';
import { PASSPHRASE, writeBackup } from '../../support/nodeBackup.js';
import { SAMPLE_VAULT } from './sampleVault.js';

const CSV = `name,url,username,password,note
Zephyr,https://zephyr.test,jane,a-fresh-password,
Kiln Books,https://kilnbooks.test,janed,another-password,
Fernhill,https://bank.fernhill.test,40221873,tulip-88,Branch 12
Server key,https://server.test,root,${'x'.repeat(5000)},`;

export const exportTour = {
  vault: SAMPLE_VAULT,
  async run({ app, captureScreen }) {
    await app.openSetting('Backup and import');
    await captureScreen('backup', 'Keep a copy elsewhere');
    await app.getButton(/^Export a backup/).click();
    await app.enterPin(TEST_PIN, 'Continue');
    await app.getField('Passphrase').fill(PASSPHRASE);
    await app.getButton('Export').click();
    await captureScreen('passphrase', 'The two passphrases are different.');
    await app.getField('Repeat passphrase').fill(PASSPHRASE);
    await app.getButton('Export').click();
    await app.saveSharedFile();
    await captureScreen('keep-file', 'Did you keep the file?');
  },
};

export const importTour = {
  vault: SAMPLE_VAULT,
  async run({ app, page, captureScreen }) {
    await app.openImport();
    await captureScreen('start', 'Bring your accounts');
    await app.getButton(/^How to export/).click();
    await captureScreen('guide', 'Authenticators');
    await app.getButton('Back').click();
    await app.chooseFile('letter.txt', 'Dear Jane');
    await captureScreen('unknown-file', page.getByRole('alert'));
    await app.chooseFile('passwords.csv', CSV);
    await captureScreen('preview', '1 new, 2 duplicates');
    await app.getRadio('Replace all').click();
    await app.getButton('Replace all accounts').click();
    await captureScreen('replace-dialog', 'Replace everything?');
    await app.getButton('Cancel').click();
    await app.getRadio('Merge').click();
    await app.getSwitch('Zephyr').scrollIntoViewIfNeeded();
    await captureScreen('preview-pairs', 'Passwords and codes to join');
    await app.getButton('Import accounts').click();
    await captureScreen('done', 'Import complete');
    await app.getButton('Go to Accounts').click();

    await app.scanCode(createTransferUri([{ name: 'jane' }], { batchSize: 4, batchId: 7 }));
    await captureScreen('series', '1 of 4');
    await app.getButton('Close scanner').click();

    await app.openImport();
    await app.openEncryptedFile(writeBackup([]), 'a wrong passphrase');
    await captureScreen('passphrase', 'Wrong passphrase or damaged file');
    // A wake lock request that never settles holds the app on its progress screen.
    await page.evaluate(() => void (navigator.wakeLock.request = () => new Promise(() => {})));
    await app.getField('Passphrase').fill(PASSPHRASE);
    await app.getButton('Open file').click();
    await captureScreen('progress', 'Reading your accounts');
  },
};
