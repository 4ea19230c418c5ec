// Number confirmation in the example server module.
import { MINUTE_MS } from '../../constants/timings.js';
import { TEST_USER } from '../../dev/site/users.js';
import { setUpSite } from './setUpSite.js';

// The site's numbers have four digits.
const WRONG_NUMBER = '00000';

const { site, createCode, signIn, register, pollCode } = setUpSite({
  needsConfirmation: () => true,
});

let code, confirm;

beforeEach(async () => {
  code = await createCode();
  ({ confirm } = (await signIn(code)).body);
});

test('the phone is answered with four digits', () => {
  expect(confirm).toMatch(/^\d{4}$/);
});

test('the browser is not signed in before it sends the number', async () => {
  expect(await pollCode(code)).toBe('needsConfirm');
  expect(site.signedInLogins).toEqual([]);
});

test('the right number signs the browser in at the third attempt', async () => {
  expect(await pollCode(code, WRONG_NUMBER)).toBe('wrongConfirm');
  expect(await pollCode(code, WRONG_NUMBER)).toBe('wrongConfirm');
  expect(await pollCode(code, confirm)).toBe('signedIn');
  expect(site.signedInLogins).toEqual([TEST_USER.login]);
});

test('three wrong numbers end the code, also when they are concurrent', async () => {
  await Promise.all([1, 2, 3].map(() => pollCode(code, WRONG_NUMBER)));
  expect(await pollCode(code, confirm)).toBe('expired');
});

test('the right number does not sign in another browser', async () => {
  const { cookie } = await createCode();
  expect(await pollCode({ sid: code.sid, cookie }, confirm)).toBe('expired');
});

test('another browser cannot use up the attempts', async () => {
  await Promise.all([1, 2, 3].map(() => pollCode({ sid: code.sid, cookie: '' }, WRONG_NUMBER)));
  expect(await pollCode(code, confirm)).toBe('signedIn');
});

test('the number expires after two minutes', async () => {
  site.timeMs += 2 * MINUTE_MS;
  expect(await pollCode(code, confirm)).toBe('expired');
});

test('a repeated registration is answered with the same number', async () => {
  const registrationCode = await createCode({ kind: 'register' });
  const { body } = await register(registrationCode);
  expect(body.confirm).toMatch(/^\d{4}$/);
  expect((await register(registrationCode)).body).toEqual(body);
});
