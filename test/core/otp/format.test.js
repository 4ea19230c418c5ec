// The otpauth:// URI that Account detail shows.
import { formatOtpUri } from '../../../core/otp/format.js';
import { parseOtpText } from '../../../core/otp/parse.js';
import { HOTP, TOTP } from '../../support/sampleData.js';

test('a TOTP key has the standard form', () => {
  expect(formatOtpUri({ title: 'Big Bank', login: 'jane@mail.test', otp: TOTP })).toBe(
    `otpauth://totp/Big%20Bank:jane%40mail.test?secret=${TOTP.secret}&issuer=Big%20Bank&algorithm=SHA1&digits=6&period=30`,
  );
});

test.each([
  { ...TOTP, algorithm: 'SHA512', digits: 8, period: 60 },
  { ...HOTP, counter: 41 },
  { ...TOTP, type: 'steam', digits: 5 },
])('a $type key reads back unchanged', (otp) => {
  expect(parseOtpText(formatOtpUri({ title: 'R&D: 株式会社', login: 'a+b?#', otp }))).toEqual({
    otp,
    issuer: 'R&D: 株式会社',
    accountName: 'a+b?#',
  });
});
