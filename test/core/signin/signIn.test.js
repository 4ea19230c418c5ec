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

async function setUp(fields) {
  const { core, device } = await createUnlockedCore();
  const { id } = await core.accounts.createAccount({ ...ACCOUNT_FIELDS, ...fields });
  const send = (request) =>
    core.signIn.send({ code: createSignInCode(), accountId: id, ...request });
  return { core, device, id, send, site: device.services.siteClient };
}

test('posts the sid, login and password to the address in the code', async () => {
  const { send, site } = await setUp();
  await send();

  const body = { sid: 's1', login: 'jane', password: 'correct horse 42' };
  expect(site.requests).toEqual([{ url: 'https://example.test/auth', body }]);
});

test.each([
  [{ status: 200 }, 'ok', 200],
  [{ status: 401, message: 'Expired' }, 'rejected', 401],
  [{ status: 500 }, 'network_error', 500],
  [{ errorCode: 'timeout', delayMs: 1 }, 'network_error', null],
])('response %j is logged as %s', async (response, result, httpStatus) => {
  const { core, id, send, site } = await setUp();
  site.enqueueResponse(response);
  await send();

  expect(await core.events.getAccountEvents(id)).toMatchObject([
    { result, httpStatus, host: 'example.test' },
  ]);
});

test('a retry sends a fresh TOTP code', async () => {
  const { device, send, site } = await setUp({ otp: TOTP });
  device.services.clock.wallTime = 30_000;
  await send();
  await device.advanceTime(30_000);
  await send();

  expect(site.requests.map(({ body }) => body.otp)).toEqual(RFC_HOTP_CODES.slice(1));
});

test('no HOTP code is sent when its counter cannot be saved', async () => {
  const { device, send, site } = await setUp({ otp: HOTP });
  device.faults.setDiskFull(true);

  await expect(send()).rejects.toMatchObject({ code: 'saveFailed' });
  expect(site.requests).toEqual([]);
});

test('without a connection nothing is tried and no HOTP code is used', async () => {
  const { core, device, id, send, site } = await setUp({ otp: HOTP });
  device.services.network.isOnline = false;

  expect(await send()).toMatchObject({ result: 'offline_shown' });
  expect(site.requests).toEqual([]);
  expect(core.accounts.getAccount(id).otp.counter).toBe(0);
});

test('ignoreOffline sends despite the connection hint', async () => {
  const { device, send } = await setUp();
  device.services.network.isOnline = false;

  expect(await send({ ignoreOffline: true })).toMatchObject({ result: 'ok' });
});

test('a double tap sends once', async () => {
  const { send, site } = await setUp();
  await Promise.all([send(), send()]);

  expect(site.requests).toHaveLength(1);
});

test('a second account cannot share the result of a request in flight', async () => {
  const { core, send } = await setUp();
  const other = await core.accounts.createAccount({ ...ACCOUNT_FIELDS, login: 'john' });
  const firstRequest = send();

  await expect(send({ accountId: other.id })).rejects.toMatchObject({ code: 'stillSending' });
  await firstRequest;
});

test('an account is never sent to another host', async () => {
  const { send } = await setUp();
  const code = createSignInCode('https://login.example.test/auth');

  await expect(send({ code })).rejects.toMatchObject({ code: 'hostMismatch' });
});

test('HTTP is refused by default, even when confirmed', async () => {
  const { send } = await setUp();

  await expect(send({ code: HTTP_CODE, httpConfirmed: true })).rejects.toMatchObject({
    code: 'httpRefused',
  });
});

test('with allowHttp, an HTTP target still needs confirmation', async () => {
  const { core, send } = await setUp();
  await core.settings.update({ allowHttp: true });

  await expect(send({ code: HTTP_CODE })).rejects.toMatchObject({ code: 'httpUnconfirmed' });
  expect(await send({ code: HTTP_CODE, httpConfirmed: true })).toMatchObject({ result: 'ok' });
});

test('only the first success stores the endpoint, without its query', async () => {
  const { core, id, send } = await setUp();
  await send({ code: createSignInCode('https://example.test/auth?tenant=7') });
  await send({ code: createSignInCode('https://example.test/other') });

  expect(core.accounts.getAccount(id).endpoint).toBe('https://example.test/auth');
});

test('a success is still reported when its event cannot be saved', async () => {
  const { device, send } = await setUp();
  device.faults.setDiskFull(true);

  expect(await send()).toMatchObject({ result: 'ok', isLogged: false });
});

test('a request in flight commits before a lock drops the accounts', async () => {
  const { core, device, id, send, site } = await setUp();
  const response = createDeferred();
  site.enqueueResponse({ waitFor: response.promise });
  const request = send();
  core.lock.lockNow();
  response.resolve();
  await request;

  expect(core.accounts.getState().accounts).toEqual([]);
  const restarted = await restartAndUnlock(device);
  expect(await restarted.events.getAccountEvents(id)).toMatchObject([{ result: 'ok' }]);
});
