// The password and OTP key generator.
import { createGenerator, DEFAULT_PASSWORD_OPTIONS } from '../../core/generator/generator.js';
import { decodeOtpSecret } from '../../core/otp/secret.js';
import { createSeededRandom } from '../fakes/fakeDevice.js';

const DIGITS_ONLY = { lowercase: false, uppercase: false, symbols: false };

function generatePasswords(count, options, random = createSeededRandom(1)) {
  const { generatePassword } = createGenerator(random);
  return Array.from({ length: count }, () =>
    generatePassword({ ...DEFAULT_PASSWORD_OPTIONS, ...options }),
  );
}

test.each([8, 20, 64])('a password has the chosen length %i', (length) => {
  expect(generatePasswords(1, { length })[0]).toHaveLength(length);
});

test.each([7, 65, NaN])('length %d is refused', (length) => {
  expect(() => generatePasswords(1, { length })).toThrow(RangeError);
});

test('every chosen class appears even in the shortest password', () => {
  for (const password of generatePasswords(500, { length: 8 })) {
    expect(password).toMatch(/(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[^a-zA-Z\d])/);
  }
});

test('a class that is off never appears', () => {
  expect(generatePasswords(100, DIGITS_ONLY).join('')).toMatch(/^\d+$/);
});

test('look-alike characters can be excluded', () => {
  expect(generatePasswords(200, { excludeLookAlikes: true }).join('')).not.toMatch(/[0Oo1lI]/);
});

test('uniform bytes give exactly uniform characters', () => {
  let nextByte = 0;
  const cyclingRandom = { getBytes: (length) => Uint8Array.from({ length }, () => nextByte++) };
  const text = generatePasswords(50, { ...DIGITS_ONLY, length: 50 }, cyclingRandom).join('');

  const counts = Array.from('0123456789', (digit) => text.split(digit).length - 1);
  expect(counts).toEqual(Array(10).fill(250));
});

test('an OTP key is 160 bits of Base32', () => {
  const key = createGenerator(createSeededRandom(1)).generateOtpKey();

  expect(key).toMatch(/^[A-Z2-7]{32}$/);
  expect(decodeOtpSecret(key)).toHaveLength(20);
});
