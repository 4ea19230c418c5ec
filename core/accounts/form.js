// The account form: its string values, its validation rules, and the account fields it produces.
import * as v from 'valibot';

import {
  MAX_FIELD_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_OTP_SECRET_LENGTH,
} from '../../constants/limits.js';
import { AppError } from '../errors.js';
import { getHostKey, normalizeHostInput, normalizeOtherHost } from '../hosts/savedHost.js';
import { createOtpConfig, OTP_DEFAULTS } from '../otp/config.js';
import { parseOtpText } from '../otp/parse.js';

const OTP_VALUE_NAMES_BY_ERROR = {
  unsupportedOtpType: 'otpType',
  unsupportedOtpAlgorithm: 'otpAlgorithm',
  invalidOtpDigits: 'otpDigits',
  invalidOtpPeriod: 'otpPeriod',
  invalidOtpCounter: 'otpCounter',
};
const ERROR_PARAMS = {
  valueTooLong: { limit: MAX_FIELD_LENGTH },
  notesTooLong: { limit: MAX_NOTES_LENGTH },
  otpSecretTooShort: { limit: MIN_OTP_SECRET_LENGTH },
};

function hasText(value) {
  return value.trim() !== '';
}

function splitLines(text) {
  return text.split(/[\r\n]/).filter(hasText);
}

export function hasOtpUri(values) {
  return values.otpSecret.includes('://');
}

/** Returns the OtpConfig of `values` or null. A pasted URI overrides the other OTP values. */
function parseOtpValues(values) {
  if (!hasText(values.otpSecret)) return null;
  if (hasOtpUri(values)) return parseOtpText(values.otpSecret).otp;
  return createOtpConfig({
    type: values.otpType,
    secret: values.otpSecret,
    digits: values.otpDigits,
    period: values.otpPeriod,
    algorithm: values.otpAlgorithm,
    counter: values.otpCounter,
  });
}

function checkOtpValues({ dataset: { value: values }, addIssue }) {
  const addError = (key, code) => addIssue({ message: code, path: [{ type: 'object', key }] });
  try {
    const otp = parseOtpValues(values);
    if (otp && otp.secret.length < MIN_OTP_SECRET_LENGTH) {
      addError('otpSecret', 'otpSecretTooShort');
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const valueName = hasOtpUri(values) ? undefined : OTP_VALUE_NAMES_BY_ERROR[error.code];
    addError(valueName ?? 'otpSecret', error.code);
  }
}

// Each issue's message is an error code.
const textSchema = v.pipe(v.string(), v.maxLength(MAX_FIELD_LENGTH, 'valueTooLong'));
const formSchema = v.pipe(
  v.looseObject({
    title: textSchema,
    host: v.pipe(
      textSchema,
      v.check(hasText, 'hostRequired'),
      v.check((text) => normalizeHostInput(text).host !== '', 'invalidHost'),
    ),
    login: v.pipe(textSchema, v.check(hasText, 'loginRequired')),
    password: textSchema,
    notes: v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH, 'notesTooLong')),
    group: textSchema,
    otherHosts: v.pipe(
      textSchema,
      v.check((text) => splitLines(text).every(normalizeOtherHost), 'invalidOtherHost'),
    ),
    otpSecret: textSchema,
  }),
  v.forward(
    v.check(({ password, otpSecret }) => password !== '' || hasText(otpSecret), 'passwordRequired'),
    ['password'],
  ),
  v.rawCheck(checkOtpValues),
);

/** Returns the codes of the rules that `values` break, as { [valueName]: string[] }. */
function getErrorCodes(values) {
  const { issues } = v.safeParse(formSchema, values);
  return issues ? v.flatten(issues).nested : {};
}

/** A rule is waived for an unchanged value when `existingAccount` already breaks it. */
function getErrors(values, existingAccount) {
  const savedValues = getFormValues(existingAccount);
  const savedErrorCodes = existingAccount ? getErrorCodes(savedValues) : {};
  const errors = {};
  for (const [name, codes] of Object.entries(getErrorCodes(values))) {
    const waivedCodes = values[name] === savedValues[name] ? (savedErrorCodes[name] ?? []) : [];
    const code = codes.find((candidate) => !waivedCodes.includes(candidate));
    if (code) errors[name] = { code, params: ERROR_PARAMS[code] ?? {} };
  }
  return errors;
}

function getOtpField(values, savedOtp) {
  const otp = parseOtpValues(values);
  const isSavedHotpKey = otp?.type === 'hotp' && otp.secret === savedOtp?.secret;
  const isCounterEdited = !hasOtpUri(values) && values.otpCounter !== values.initialOtpCounter;
  if (!isSavedHotpKey || isCounterEdited) return otp;
  // Codes may have been used since the form was opened.
  return { ...otp, counter: Math.max(otp.counter, savedOtp.counter) };
}

function getAccountFields(values, existingAccount) {
  const savedValues = getFormValues(existingAccount);
  // An unchanged value keeps its stored form, which normalizing could alter.
  const isUnchanged = (name) => Boolean(existingAccount) && values[name] === savedValues[name];
  const getField = (name, editedValue) => (isUnchanged(name) ? existingAccount[name] : editedValue);

  const { host, loginUrl } = isUnchanged('host')
    ? existingAccount
    : normalizeHostInput(values.host);
  const otherHosts = [...new Set(splitLines(values.otherHosts).map(normalizeOtherHost))];
  return {
    title: getField('title', values.title.trim() || host || values.login.trim()),
    host,
    loginUrl,
    login: getField('login', values.login.trim()),
    password: values.password,
    notes: values.notes,
    otp: getOtpField(values, existingAccount?.otp),
    group: getField('group', values.group.trim() || undefined),
    otherHosts: getField('otherHosts', otherHosts.length > 0 ? otherHosts : undefined),
  };
}

/** The host input shows `loginUrl` when saving that URL would give the same host. */
function getHostValue({ host = '', loginUrl }) {
  const isUrlOfHost =
    host && loginUrl && getHostKey(normalizeHostInput(loginUrl).host) === getHostKey(host);
  return isUrlOfHost ? loginUrl : host;
}

export function getOtpFormValues(otp) {
  return {
    otpSecret: otp.secret,
    otpType: otp.type,
    otpDigits: String(otp.digits),
    otpPeriod: String(otp.period),
    otpAlgorithm: otp.algorithm,
    otpCounter: String(otp.counter),
  };
}

/**
 * Returns the form's values for an account, prefilled fields, or nothing (an empty form).
 * `initialOtpCounter` has no input: it is passed back unchanged, to detect an edited counter.
 */
export function getFormValues(source) {
  const account = source ?? {};
  const otp = account.otp ?? { ...OTP_DEFAULTS, secret: '' };
  return {
    title: account.title ?? '',
    host: getHostValue(account),
    login: account.login ?? '',
    password: account.password ?? '',
    notes: account.notes ?? '',
    group: account.group ?? '',
    otherHosts: (account.otherHosts ?? []).join('\n'),
    ...getOtpFormValues(otp),
    initialOtpCounter: String(otp.counter),
  };
}

/**
 * Returns { fields } to save, or { errors: { [valueName]: { code, params } } }.
 * An empty `group` or `otherHosts` is undefined in `fields`, which clears it.
 */
export function validateAccountForm(values, existingAccount) {
  const errors = getErrors(values, existingAccount);
  if (Object.keys(errors).length > 0) return { errors };
  return { fields: getAccountFields(values, existingAccount) };
}
