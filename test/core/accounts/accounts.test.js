// Adding, changing, combining and deleting accounts.
import { createUnlockedCore, restartAndUnlock } from '../../support/createTestCore.js';
import {
  ACCOUNT_FIELDS,
  createSignInCode,
  HOTP,
  RFC_HOTP_CODES,
  TOTP,
} from '../../support/sampleData.js';

async function setUpAccount(fields) {
  const { core, device } = await createUnlockedCore();
  const account = await core.accounts.createAccount({ ...ACCOUNT_FIELDS, ...fields });
  return { core, device, account, id: account.id };
}

test('an account survives a restart unchanged', async () => {
  const { device, account } = await setUpAccount({ otp: TOTP, notes: '비밀 🔑\n\u0000"\ud800' });

  expect((await restartAndUnlock(device)).accounts.getState().accounts).toEqual([account]);
});

test('the list stays in title order, ignoring case and accents', async () => {
  const { core, id } = await setUpAccount();
  for (const title of ['zebra', 'Éclair', 'Fig']) await core.accounts.createAccount({ title });
  await core.accounts.updateAccount(id, { title: 'apple' });

  const titles = core.accounts.getState().accounts.map((account) => account.title);
  expect(titles).toEqual(['apple', 'Éclair', 'Fig', 'zebra']);
});

test('the five most recent previous passwords are kept', async () => {
  const { core, id } = await setUpAccount();
  for (const password of 'abcdefg') await core.accounts.updateAccount(id, { password });

  const { previousPasswords } = core.accounts.getAccount(id);
  expect(previousPasswords.map((entry) => entry.password)).toEqual([...'fedcb']);
});

test('a new host clears the stored endpoint', async () => {
  const { core, id } = await setUpAccount({ endpoint: 'https://example.test/auth' });

  expect((await core.accounts.updateAccount(id, { host: 'other.test' })).endpoint).toBeUndefined();
});

test('overlapping requests get consecutive HOTP codes', async () => {
  const { core, id } = await setUpAccount({ otp: HOTP });
  const codes = await Promise.all(RFC_HOTP_CODES.map(() => core.accounts.takeOtpCode(id)));

  expect(codes).toEqual(RFC_HOTP_CODES);
});

test('the history keeps the last 50 events of an account', async () => {
  const { core, device, id } = await setUpAccount();
  device.services.siteClient.enqueueResponse({ status: 401 });
  for (let index = 0; index < 51; index++) {
    await core.signIn.send({ code: createSignInCode(), accountId: id });
  }

  const events = await core.events.getAccountEvents(id);
  expect(events.map((event) => event.result)).toEqual(Array(50).fill('ok'));
});

test('deleting an account removes its events', async () => {
  const { core, id } = await setUpAccount();
  await core.signIn.send({ code: createSignInCode(), accountId: id });
  await core.accounts.deleteAccount(id);

  expect(await core.events.getAllEvents()).toEqual([]);
});

test('a duplicate has the same host, in any spelling, and the same login', async () => {
  const { core, account } = await setUpAccount();

  expect(core.accounts.findDuplicate({ host: 'WWW.Example.test', login: 'jane' })).toBe(account);
  expect(core.accounts.findDuplicate({ host: 'example.test', login: 'john' })).toBeUndefined();
});

test('combining leaves one account with the password, the key and both notes', async () => {
  const { core, id } = await setUpAccount({ notes: 'first' });
  const codeAccount = await core.accounts.createAccount({
    host: 'Example',
    otp: TOTP,
    notes: 'second',
  });
  await core.accounts.combineAccounts(id, codeAccount.id);

  expect(core.accounts.getState().accounts).toMatchObject([
    { ...ACCOUNT_FIELDS, id, otp: TOTP, notes: 'first\n\nsecond' },
  ]);
});

test('combining is refused when it would drop a key', async () => {
  const { core, id } = await setUpAccount({ otp: HOTP });
  const codeAccount = await core.accounts.createAccount({ otp: TOTP });

  await expect(core.accounts.combineAccounts(id, codeAccount.id)).rejects.toMatchObject({
    code: 'cannotCombine',
  });
});
