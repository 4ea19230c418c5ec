// The demo site's credential check.
import { generateTotp, TOTP_PERIOD_MS } from '../../dev/site/totp.js';
import { createUsers, TEST_USER } from '../../dev/site/users.js';

const TIME_MS = Date.UTC(2030, 0, 1);
const { login, password, otpSecret } = TEST_USER;

let users;

beforeEach(() => {
  users = createUsers(() => TIME_MS);
});

test('the reference TOTP matches the RFC 6238 vector for 1111111109 s', () => {
  expect(generateTotp('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', 1_111_111_109_000)).toBe('081804');
});

test('the test login may omit the OTP', () => {
  expect(users.verify({ login, password, otp: '' })).toBe(true);
});

test.each([
  [-2, false],
  [-1, true],
  [0, true],
  [1, true],
  [2, false],
])('an OTP that is %i periods away is accepted: %s', (periodCount, isAccepted) => {
  const otp = generateTotp(otpSecret, TIME_MS + periodCount * TOTP_PERIOD_MS);
  expect(users.verify({ login, password, otp })).toBe(isAccepted);
});

test('a user who registered an OTP key must send an OTP', () => {
  users.register({ login: 'sam', password, otpSecret });
  expect(users.verify({ login: 'sam', password, otp: '' })).toBe(false);
});
