// Sending a sign-in: the body, the guards, the HOTP counter and the event log.
import { createUnlockedCore, restartAndUnlock } from '../../support/createTestCore.js';
import { createDeferred } from '../../support/deferred.js';
import {
  ACCOUNT_FIELDS,
  createSignInCode,
  HOTP,
  RFC_HOTP_CODES,
  TOTP,
} from '../../support/sampleData.js';

const HTTP_CODE = createSignInCode('http://example.test/auth');

async function setUpAccount(fields) {
  const { core, device } = await createUnlockedCore();
  const { id } = await core.accounts.createAccount({ ...ACCOUNT_FIELDS, ...fields });
  const sendSignIn = (request) =>
    core.signIn.send({ code: createSignInCode(), accountId: id, ...request });
  return { core, device, id, sendSignIn, site: device.services.siteClient };
}

test('posts the sid, login and password to the address in the code', async () => {
  const { sendSignIn, site } = await setUpAccount();
  await sendSignIn();

  const body = { sid: 's1', login: 'jane', password: 'correct horse 42' };
  expect(site.requests).toEqual([{ url: 'https://example.test/auth', body }]);
});

test.each([
  [{ status: 200 }, 'ok', 200],
  [{ status: 401, message: 'Expired' }, 'rejected', 401],
  [{ status: 500 }, 'network_error', 500],
  [{ errorCode: 'timeout', delayMs: 1 }, 'network_error', null],
])('response %j is logged as %s', async (response, result, httpStatus) => {
  const { core, id, sendSignIn, site } = await setUpAccount();
  site.enqueueResponse(response);
  await sendSignIn();

  expect(await core.events.getAccountEvents(id)).toMatchObject([
    { result, httpStatus, host: 'example.test' },
  ]);
});

test('a retry sends a fresh TOTP code', async () => {
  const { device, sendSignIn, site } = await setUpAccount({ otp: TOTP });
  device.services.clock.wallTime = 30_000;
  await sendSignIn();
  await device.advanceTime(30_000);
  await sendSignIn();

  expect(site.requests.map(({ body }) => body.otp)).toEqual(RFC_HOTP_CODES.slice(1));
});

test('no HOTP code is sent when its counter cannot be saved', async () => {
  const { device, sendSignIn, site } = await setUpAccount({ otp: HOTP });
  device.faults.setDiskFull(true);

  await expect(sendSignIn()).rejects.toMatchObject({ code: 'saveFailed' });
  expect(site.requests).toEqual([]);
});

test('without a connection nothing is tried and no HOTP code is used', async () => {
  const { core, device, id, sendSignIn, site } = await setUpAccount({ otp: HOTP });
  device.services.network.isOnline = false;

  expect(await sendSignIn()).toMatchObject({ result: 'offline_shown' });
  expect(site.requests).toEqual([]);
  expect(core.accounts.getAccount(id).otp.counter).toBe(0);
});

test('ignoreOffline sends despite the connection hint', async () => {
  const { device, sendSignIn } = await setUpAccount();
  device.services.network.isOnline = false;

  expect(await sendSignIn({ ignoreOffline: true })).toMatchObject({ result: 'ok' });
});

test('a double tap sends once', async () => {
  const { sendSignIn, site } = await setUpAccount();
  await Promise.all([sendSignIn(), sendSignIn()]);

  expect(site.requests).toHaveLength(1);
});

test('a second account cannot share the result of a request in flight', async () => {
  const { core, sendSignIn } = await setUpAccount();
  const other = await core.accounts.createAccount({ ...ACCOUNT_FIELDS, login: 'john' });
  const firstRequest = sendSignIn();

  await expect(sendSignIn({ accountId: other.id })).rejects.toMatchObject({ code: 'stillSending' });
  await firstRequest;
});

test('an account is never sent to another host', async () => {
  const { sendSignIn } = await setUpAccount();
  const code = createSignInCode('https://login.example.test/auth');

  await expect(sendSignIn({ code })).rejects.toMatchObject({ code: 'hostMismatch' });
});

test('HTTP is refused by default, even when confirmed', async () => {
  const { sendSignIn } = await setUpAccount();

  await expect(sendSignIn({ code: HTTP_CODE, httpConfirmed: true })).rejects.toMatchObject({
    code: 'httpRefused',
  });
});

test('with allowHttp, an HTTP target still needs confirmation', async () => {
  const { core, sendSignIn } = await setUpAccount();
  await core.settings.update({ allowHttp: true });

  await expect(sendSignIn({ code: HTTP_CODE })).rejects.toMatchObject({ code: 'httpUnconfirmed' });
  expect(await sendSignIn({ code: HTTP_CODE, httpConfirmed: true })).toMatchObject({
    result: 'ok',
  });
});

test('only the first success stores the endpoint, without its query', async () => {
  const { core, id, sendSignIn } = await setUpAccount();
  await sendSignIn({ code: createSignInCode('https://example.test/auth?tenant=7') });
  await sendSignIn({ code: createSignInCode('https://example.test/other') });

  expect(core.accounts.getAccount(id).endpoint).toBe('https://example.test/auth');
});

test('a success is still reported when its event cannot be saved', async () => {
  const { device, sendSignIn } = await setUpAccount();
  device.faults.setDiskFull(true);

  expect(await sendSignIn()).toMatchObject({ result: 'ok', isLogged: false });
});

test('a request in flight commits before a lock drops the accounts', async () => {
  const { core, device, id, sendSignIn, site } = await setUpAccount();
  const response = createDeferred();
  site.enqueueResponse({ waitFor: response.promise });
  const request = sendSignIn();
  core.lock.lockNow();
  response.resolve();
  await request;

  expect(core.accounts.getState().accounts).toEqual([]);
  const restarted = await restartAndUnlock(device);
  expect(await restarted.events.getAccountEvents(id)).toMatchObject([{ result: 'ok' }]);
});
