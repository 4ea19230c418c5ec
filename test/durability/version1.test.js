// Every later version must open what version 1 wrote, and so must the script in the documentation.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeDevice } from '../fakes/fakeDevice.js';
import { createUnlockedCore, restartAndUnlock, startCore } from '../support/createTestCore.js';
import {
  FIXTURE_PASSPHRASE,
  FIXTURE_PIN,
  getFixturePath,
  readFixture,
} from './support/fixtures.js';
import { getAccounts, importText, readContent } from './support/sampleVault.js';

const { accounts, events, settings } = JSON.parse(readFixture('expected.json'));

function loadDevice() {
  const device = createFakeDevice();
  for (const [name, entries] of Object.entries(JSON.parse(readFixture('device.json')))) {
    for (const [key, text] of Object.entries(entries)) device.services[name].entries.set(key, text);
  }
  return device;
}

describe('the stored vault', () => {
  test.each([
    ['PIN', (lock) => lock.unlockWithPin(FIXTURE_PIN)],
    ['fingerprint', (lock) => lock.unlockWithBiometrics('prompt')],
  ])('opens with the %s', async (_, unlockVault) => {
    const core = await startCore(loadDevice());
    await unlockVault(core.lock);

    expect(await readContent(core)).toMatchObject({ status: 'ready', accounts, events });
  });

  test('keeps its settings', async () => {
    expect((await startCore(loadDevice())).settings.getState()).toMatchObject(settings);
  });

  test('accepts a change', async () => {
    const device = loadDevice();
    await (await restartAndUnlock(device, FIXTURE_PIN)).accounts.deleteAccount(accounts[0].id);

    expect(getAccounts(await restartAndUnlock(device, FIXTURE_PIN))).toMatchObject(
      accounts.slice(1),
    );
  });
});

describe('the backup', () => {
  test('restores every field', async () => {
    const app = await createUnlockedCore();
    await importText(app, readFixture('backup.json'), { passphrase: FIXTURE_PASSPHRASE });

    expect(getAccounts(app.core)).toMatchObject(accounts.map(({ id, ...fields }) => fields));
  });

  test('opens with the script in docs/backup-format.md', () => {
    const [, script] = readFileSync('docs/backup-format.md', 'utf8').match(/```js\n(.*?)```/s);
    const directory = mkdtempSync(join(tmpdir(), 'scanlatch-'));
    const scriptPath = join(directory, 'decrypt.mjs');
    writeFileSync(scriptPath, script);
    try {
      const output = execFileSync(process.execPath, [scriptPath, getFixturePath('backup.json')], {
        input: `${FIXTURE_PASSPHRASE.normalize('NFD')}\n`,
        stdio: 'pipe',
      });

      expect(JSON.parse(output)).toEqual(accounts);
    } finally {
      rmSync(directory, { recursive: true });
    }
  });
});
