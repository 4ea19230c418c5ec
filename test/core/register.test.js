// Registration, Resend and the reuse of secrets.
import { parseScannedCode } from '../../core/codes/parse.js';
import { createUnlockedCore, restartAndUnlock } from '../support/createTestCore.js';
import { createDeferred } from '../support/deferred.js';
import { createSignInCode, TOTP } from '../support/sampleData.js';

const FIELDS = {
  title: 'Example',
  login: 'jane',
  password: 'first-password',
  otpSecret: TOTP.secret,
};

function createCode(sid, scheme = 'https') {
  return parseScannedCode(
    `qrauth:register?url=${scheme}://example.test/join&sid=${sid}&need=password,otp`,
  );
}

async function sendRegistration(response, fields = FIELDS) {
  const { core, device } = await createUnlockedCore();
  const site = device.services.siteClient;
  site.enqueueResponse(response);
  const { accountId } = await core.register.send({ code: createCode('r1'), fields });
  return { core, site, accountId, getAccount: () => core.accounts.getAccount(accountId) };
}

test('the request is a sign-in request with otpSecret', async () => {
  const { site } = await sendRegistration({});

  expect(site.requests[0].body).toEqual({
    sid: 'r1',
    login: 'jane',
    password: 'first-password',
    otp: expect.stringMatching(/^\d{6}$/),
    otpSecret: TOTP.secret,
  });
});

test('without an OTP key neither otp nor otpSecret is sent', async () => {
  const { site } = await sendRegistration({}, { ...FIELDS, otpSecret: '' });

  expect(site.requests[0].body).toEqual({ sid: 'r1', login: 'jane', password: 'first-password' });
});

test.each([
  [{ status: 200 }, 'active'],
  [{ status: 409 }, 'pending'],
  [{ status: 500 }, 'pending'],
  [{ errorCode: 'unreachable' }, 'pending'],
])('response %j leaves the account %s, with its secrets', async (response, status) => {
  const { getAccount } = await sendRegistration(response);

  expect(getAccount()).toMatchObject({ status, password: 'first-password', otp: TOTP });
});

test('killing the app during the request loses no secret', async () => {
  const { core, device } = await createUnlockedCore();
  const posted = createDeferred();
  device.services.siteClient.post = () => new Promise(() => posted.resolve());
  core.register.send({ code: createCode('r1'), fields: FIELDS });
  await posted.promise;

  expect((await restartAndUnlock(device)).accounts.getState().accounts).toMatchObject([
    { status: 'pending', password: 'first-password', otp: TOTP, registration: { sid: 'r1' } },
  ]);
});

test('Resend repeats the request and activates the account', async () => {
  const { core, site, accountId, getAccount } = await sendRegistration({ status: 500 });
  await core.register.resend({ accountId });

  expect(site.requests[1]).toEqual(site.requests[0]);
  expect(getAccount().status).toBe('active');
});

test('a fresh code reuses the secrets that were already sent', async () => {
  const { core, site } = await sendRegistration({ status: 410 });
  const fields = { ...FIELDS, password: 'second-password', otpSecret: 'A'.repeat(32) };
  await core.register.send({ code: createCode('r2'), fields });

  expect(site.requests[1].body).toEqual({ ...site.requests[0].body, sid: 'r2' });
  expect(core.accounts.getState().accounts).toHaveLength(1);
});

test('a registration never overwrites an active account', async () => {
  const { core, getAccount } = await sendRegistration({});
  await core.register.send({ code: createCode('r2'), fields: { ...FIELDS, password: 'second' } });

  expect(getAccount().password).toBe('first-password');
});

test('a successful sign-in activates a pending account', async () => {
  const { core, accountId, getAccount } = await sendRegistration({ errorCode: 'timeout' });
  await core.signIn.send({ code: createSignInCode(), accountId });

  expect(getAccount().status).toBe('active');
});

test('an HTTP registration is refused before anything is saved', async () => {
  const { core } = await createUnlockedCore();

  await expect(
    core.register.send({ code: createCode('r1', 'http'), fields: FIELDS }),
  ).rejects.toMatchObject({ code: 'httpRefused' });
  expect(core.accounts.getState().accounts).toEqual([]);
});
