// A run with marked values leaves none of them in anything that core writes, logs or throws.
import { inspect } from 'node:util';

import { parseScannedCode } from '../../core/codes/parse.js';
import { createOtpConfig } from '../../core/otp/config.js';
import { importText } from '../durability/support/sampleVault.js';
import { createFakeDevice } from '../fakes/fakeDevice.js';
import { startCore } from '../support/createTestCore.js';
import { writeBackup } from '../support/nodeBackup.js';
import { findLeaks, MARKED } from './markedValues.js';

const { title, host, login, password, newPassword, notes, group, otpSecret, sid, passphrase, pin } =
  MARKED;
const FIELDS = {
  title,
  host,
  login,
  password,
  notes,
  group,
  otp: createOtpConfig({ secret: otpSecret }),
};
const parseCode = (kind, url) => parseScannedCode(`qrauth:${kind}?url=${url}&sid=${sid}`);

const device = createFakeDevice();
const { storage, fileStorage, keystore, files, siteClient } = device.services;
const writeSpies = [storage, fileStorage, keystore].map((store) => jest.spyOn(store, 'set'));
const consoleSpies = ['debug', 'log', 'info', 'warn', 'error'].map((name) =>
  jest.spyOn(console, name),
);
const getCalls = (spies) => spies.flatMap((spy) => spy.mock.calls);
let core, accountId;

const importFile = (text, options) => importText({ core, device }, text, options);

beforeAll(async () => {
  core = await startCore(device);
  await core.lock.createVault(pin);
  await core.lock.enableBiometrics('prompt');
  ({ id: accountId } = await core.accounts.createAccount(FIELDS));
  await core.accounts.updateAccount(accountId, { password: newPassword });
  siteClient.enqueueResponse({ status: 401, message: `No such user: ${login}` });
  await core.signIn.send({ code: parseCode('signin', `https://${host}/`), accountId });
  await core.signIn.send({ code: parseCode('signin', `https://${host}/`), accountId });
  siteClient.enqueueResponse({ errorCode: 'timeout' });
  await core.register.send({
    code: parseCode('register', `https://${host}/`),
    fields: { title, login: `${login}2`, password, otpSecret },
  });
  await core.clipboard.copySecret(password);
  await core.exporter.shareBackup(await core.exporter.createBackup(passphrase));
  await importFile(`name,url,username,password\n${title},https://${host},${login}3,${password}\n`);
  await core.lock.changePin(pin, pin);
});

afterAll(() => jest.restoreAllMocks());

test.each(['', 'a', 'ab'])('the search finds a value in Base64 after the prefix %j', (prefix) => {
  expect(findLeaks(btoa(`${prefix}${login}","next`))).toEqual(['login']);
});

test('the site receives only what a request needs', () => {
  expect(findLeaks(siteClient.requests)).toEqual([
    'host',
    'login',
    'password',
    'newPassword',
    'otpSecret',
    'sid',
  ]);
});

test('no write to a store or the keystore ever held a marked value', () => {
  expect(getCalls(writeSpies)).not.toEqual([]);
  expect(findLeaks(getCalls(writeSpies))).toEqual([]);
});

test('the vault key is written only to the fingerprint-bound entry', () => {
  const { key } = JSON.parse(keystore.entries.get('biometric'));
  const writes = getCalls(writeSpies).filter(([, text]) => text.includes(key));

  expect(writes.map(([name]) => name)).toEqual(['biometric']);
});

test('the cache holds only the encrypted export', () => {
  expect([...files.cache.keys()]).toEqual([expect.stringMatching(/^scanlatch-backup-/)]);
  expect(findLeaks([...files.cache])).toEqual([]);
});

test('the cache is emptied at the next start', async () => {
  const restartedDevice = createFakeDevice();
  await restartedDevice.services.files.shareFile('backup.json', '{}');
  await startCore(restartedDevice);

  expect(restartedDevice.services.files.cache.size).toBe(0);
});

test('nothing is logged', () => {
  expect(getCalls(consoleSpies)).toEqual([]);
});

test.each([
  [
    'fieldTooLong',
    () => core.accounts.createAccount({ ...FIELDS, password: password.repeat(500) }),
  ],
  ['invalidAccount', () => core.accounts.createAccount({ ...FIELDS, otp: { secret: password } })],
  [
    'hostMismatch',
    () => core.signIn.send({ code: parseCode('signin', `https://a.${host}/`), accountId }),
  ],
  [
    'httpRefused',
    () => core.signIn.send({ code: parseCode('signin', `http://${host}/`), accountId }),
  ],
  ['invalidPin', () => core.lock.changePin(pin, `${pin}0`)],
  ['wrongPin', () => core.lock.verifyPin(`${pin}0`)],
  ['damagedFile', () => importFile(`{"items":[{"password":${password}`)],
  ['wrongPassphrase', () => importFile(writeBackup([FIELDS], { iterations: 1 }), { passphrase })],
])('the error %s holds no marked value', async (code, runOperation) => {
  const error = await runOperation().catch((reason) => reason);

  expect(error.code).toBe(code);
  expect(findLeaks(inspect(error, { depth: null }))).toEqual([]);
});

test('no observable state holds a marked value while locked', async () => {
  core.lock.lockNow();
  const states = Object.values(core).map((part) => part.getState?.());
  await core.lock.unlockWithPin(pin);

  expect(findLeaks(states)).toEqual([]);
});
