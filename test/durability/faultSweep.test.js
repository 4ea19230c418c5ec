// A stop, a failure or a full disk at every write leaves the vault wholly before or wholly after.
import './support/nativeCrypto.js';

import { didSucceed } from '../../core/async.js';
import { createCore } from '../../core/createCore.js';
import { cloneFakeDevice, createFakeDevice } from '../fakes/fakeDevice.js';
import { restartAndUnlock, startCore, TEST_PIN } from '../support/createTestCore.js';
import { NEW_PIN, OPERATIONS, REGISTRATION } from './support/operations.js';
import {
  buildFields,
  createSampleVault,
  getAccounts,
  getLogins,
  readContent,
} from './support/sampleVault.js';
import { expectEqualStores, listKeys, STORE_NAMES } from './support/storedEntries.js';
import { FAULT_KINDS, sweepFaults } from './support/sweepFaults.js';

/** Starts and unlocks `core`, and returns everything that a user could observe. */
async function startAndReadState({ core }) {
  await core.start();
  const hasOldPin = await didSucceed(core.lock.unlockWithPin(TEST_PIN));
  if (!hasOldPin) await core.lock.unlockWithPin(NEW_PIN);
  const { biometricEnabled, autoLockMinutes } = core.settings.getState();
  return { hasOldPin, biometricEnabled, autoLockMinutes, ...(await readContent(core)) };
}

function launchCore(device) {
  device.killApp();
  return createCore(device.services);
}

const readState = (device) => startAndReadState({ core: launchCore(device) });

async function runWithoutFaults(source, ...steps) {
  const device = cloneFakeDevice(source);
  const core = await restartAndUnlock(device);
  for (const runStep of steps) await runStep({ core, device });
  return { state: await readState(device), keyCount: listKeys(device.services.storage).length };
}

describe.each(OPERATIONS)('$name', ({ prepare, run }) => {
  let source, before, after;

  beforeAll(async () => {
    const app = await createSampleVault();
    await prepare?.(app);
    source = app.device;
    before = await runWithoutFaults(source);
    after = await runWithoutFaults(source, run);
  });
  beforeEach(() => expect.hasAssertions());

  const sweepFaultPoints = (kind, verify) =>
    sweepFaults({ source, kind, launch: restartAndUnlock, run, verify });

  async function expectWholeState({ device, outcome }) {
    const allowed = { confirmed: [after], refused: [before], unknown: [before, after] }[outcome];
    expect(allowed.map(({ state }) => state)).toContainEqual(await readState(device));
  }

  test('changes the state', () => {
    expect(after.state).not.toEqual(before.state);
  });

  test.each(FAULT_KINDS)('%s leaves a whole state', (kind) =>
    sweepFaultPoints(kind, expectWholeState),
  );

  test.each(FAULT_KINDS)('%s leaves nothing behind after the next unlock', (kind) =>
    sweepFaultPoints(kind, async ({ device }) => {
      device.faults.setDiskFull(false);
      const { biometricEnabled } = await readState(device);
      const { storage, keystore } = device.services;

      expectEqualStores(device);
      expect([before.keyCount, after.keyCount]).toContain(listKeys(storage).length);
      expect(keystore.entries.get('secondary')).toBe(keystore.entries.get('primary'));
      if (!biometricEnabled) expect(keystore.entries.has('biometric')).toBe(false);
    }),
  );

  test.each(['failOnce', 'diskFull'])('changes made after %s survive a restart', (kind) =>
    sweepFaultPoints(kind, async ({ core, device, outcome }) => {
      device.faults.setDiskFull(false);
      await core.accounts.createAccount(buildFields('zoe', { title: 'Zoo' }));
      await core.accounts.deleteAccount(getAccounts(core)[0].id);
      const content = await readContent(core);
      const { accounts } = (outcome === 'confirmed' ? after : before).state;

      expect(content.accounts).toEqual([
        ...accounts.slice(1),
        expect.objectContaining({ login: 'zoe' }),
      ]);
      expect(await readState(device)).toMatchObject(content);
    }),
  );

  test.each(['stopDuring', 'diskFull'])(
    'a stop, then %s in the repair, leaves a whole state',
    (kind) =>
      sweepFaultPoints('stopDuring', async ({ device: stoppedDevice, outcome }) => {
        const verify = ({ device }) => expectWholeState({ device, outcome });
        await sweepFaults({
          source: stoppedDevice,
          kind,
          launch: launchCore,
          run: startAndReadState,
          verify,
        });
      }),
  );

  test.each(STORE_NAMES)('a stop, then the loss of %s, leaves a whole state', (storeName) =>
    sweepFaultPoints('stopDuring', ({ device, outcome }) => {
      device.services[storeName].entries.clear();
      return expectWholeState({ device, outcome });
    }),
  );
});

describe.each(FAULT_KINDS)('%s', (kind) => {
  beforeEach(() => expect.hasAssertions());

  async function expectUsableEmptyVault(core, device) {
    await core.accounts.createAccount(buildFields('first'));
    const restartedCore = await restartAndUnlock(device);
    expect(getLogins(restartedCore)).toEqual(['first']);
    expect(restartedCore.vault.getState().status).toBe('ready');
  }

  function restartWithFreeDisk(device) {
    device.faults.setDiskFull(false);
    return startCore(device);
  }

  test('in a registration never loses a secret that the site received', async () => {
    const { device: source } = await createSampleVault();
    const run = ({ core }) => core.register.send(REGISTRATION);
    async function verify({ device }) {
      const saved = getAccounts(await restartAndUnlock(device)).map(({ password, otp }) => [
        password,
        otp?.secret,
      ]);
      const sent = device.services.siteClient.requests.map(({ body }) => [
        body.password,
        body.otpSecret,
      ]);
      expect(saved).toEqual(expect.arrayContaining(sent));
    }
    await sweepFaults({ source, kind, launch: restartAndUnlock, run, verify });
  });

  test('in Setup leads to Setup again or to a working vault', async () => {
    const run = ({ core }) => core.lock.createVault(TEST_PIN);
    async function verify({ device, outcome }) {
      const core = await restartWithFreeDisk(device);
      const { status } = core.lock.getState();
      expect(
        { confirmed: ['locked'], refused: ['setup'], unknown: ['setup', 'locked'] }[outcome],
      ).toContain(status);

      await (status === 'setup' ? run({ core }) : core.lock.unlockWithPin(TEST_PIN));
      await expectUsableEmptyVault(core, device);
    }
    await sweepFaults({ source: createFakeDevice(), kind, launch: startCore, run, verify });
  });

  test('in an erase leaves the whole vault or an erase that can be finished', async () => {
    const { core: sourceCore, device: source } = await createSampleVault();
    await sourceCore.lock.enableBiometrics('prompt');
    const content = await readContent(sourceCore);
    const run = ({ core }) => core.lock.eraseVault('prompt');
    async function verify({ device, outcome }) {
      const core = await restartWithFreeDisk(device);
      const { status } = core.lock.getState();
      if (outcome === 'confirmed') expect(status).toBe('setup');
      if (status === 'locked') {
        expect(await readState(device)).toMatchObject(content);
        return;
      }
      if (status === 'keyMissing') await run({ core });
      await core.lock.createVault(TEST_PIN);
      await expectUsableEmptyVault(core, device);
    }
    await sweepFaults({ source, kind, launch: startCore, run, verify });
  });
});
