// Builds a complete, valid OtpConfig from the fields of a URI, a form or an imported file.
import { AppError } from '../errors.js';
import { normalizeOtpSecret } from './secret.js';

export const OTP_TYPES = ['totp', 'hotp', 'steam'];
export const OTP_ALGORITHMS = ['SHA1', 'SHA256', 'SHA512'];
export const OTP_DEFAULTS = { type: 'totp', digits: 6, period: 30, algorithm: 'SHA1', counter: 0 };

const STEAM_DIGITS = 5;
const INTEGER_RULES = {
  digits: { minimum: 6, maximum: 8, errorCode: 'invalidOtpDigits' },
  period: { minimum: 1, maximum: 86_400, errorCode: 'invalidOtpPeriod' },
  // The maximum leaves room to increment within the safe integers.
  counter: { minimum: 0, maximum: 2 ** 52, errorCode: 'invalidOtpCounter' },
};

function getText(value) {
  return String(value ?? '').trim();
}

function parseType(value) {
  const type = getText(value).toLowerCase() || OTP_DEFAULTS.type;
  if (!OTP_TYPES.includes(type)) throw new AppError('unsupportedOtpType');
  return type;
}

function parseAlgorithm(value) {
  const name = getText(value).toUpperCase() || OTP_DEFAULTS.algorithm;
  const algorithm = name.replace(/^HMAC|[\s_-]/g, '');
  if (!OTP_ALGORITHMS.includes(algorithm)) throw new AppError('unsupportedOtpAlgorithm');
  return algorithm;
}

function parseInteger(fields, name) {
  const text = getText(fields[name]);
  if (text === '') return OTP_DEFAULTS[name];
  const { minimum, maximum, errorCode } = INTEGER_RULES[name];
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < minimum || value > maximum) {
    throw new AppError(errorCode);
  }
  return value;
}

/**
 * `fields` holds strings or numbers; an absent or empty one takes its default. A field that the
 * type does not use is ignored. Throws an AppError for any other unsupported value.
 */
export function createOtpConfig(fields) {
  const type = parseType(fields.type);
  const secret = normalizeOtpSecret(getText(fields.secret));
  if (type === 'steam') return { ...OTP_DEFAULTS, type, secret, digits: STEAM_DIGITS };
  return {
    type,
    secret,
    digits: parseInteger(fields, 'digits'),
    period: type === 'totp' ? parseInteger(fields, 'period') : OTP_DEFAULTS.period,
    algorithm: parseAlgorithm(fields.algorithm),
    counter: type === 'hotp' ? parseInteger(fields, 'counter') : OTP_DEFAULTS.counter,
  };
}
