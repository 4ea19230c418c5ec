// Classifies scanned text as a sign-in, account, registration, OTP or unknown code.
import { MAX_CODE_LENGTH } from '../../constants/limits.js';
import { AppError } from '../errors.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';
import { isOtpUri, parseOtpText } from '../otp/parse.js';
import { decodePercentEscapes, replacePlusBetweenWords, splitQuery } from './query.js';

const QRAUTH_PREFIX = /^qrauth:(?:\/\/)?(signin|account|register)\/?(?:\?|$)/i;
const UNENCODED_URL_PREFIX = /^https?:\/\//i;
const SECRET_KINDS = ['password', 'otp'];

function decodeParameter(name, value) {
  // The escapes in an unencoded URL are its own, so decoding would change the address.
  if (name === 'url' && UNENCODED_URL_PREFIX.test(value)) return value;
  const isDisplayName = name === 'title' || name === 'name';
  const decodedValue = decodePercentEscapes(isDisplayName ? replacePlusBetweenWords(value) : value);
  if (decodedValue === null) throw new AppError('malformedCode');
  return decodedValue;
}

/** Returns the decoded values of the parameters in `names`. Other parameters are ignored. */
function parseParameters(query, names) {
  const parameters = {};
  // The query of an unencoded URL extends to the next parameter in `names`.
  let isInsideUrlQuery = false;
  for (const { name, value, text } of splitQuery(query)) {
    if (isInsideUrlQuery && !names.includes(name)) {
      parameters.url += `&${text}`;
    } else if (value === null) {
      // This is the remainder of a value with an unescaped "&", which must not be truncated.
      throw new AppError('malformedCode');
    } else if (names.includes(name)) {
      if (name in parameters) throw new AppError('ambiguousCode');
      parameters[name] = decodeParameter(name, value);
      isInsideUrlQuery = name === 'url' && UNENCODED_URL_PREFIX.test(value) && value.includes('?');
    }
  }
  return parameters;
}

function parseSessionTarget({ url, sid }) {
  if (!url || !sid) throw new AppError('incompleteCode');
  const target = parseTargetUrl(url);
  if (!target) throw new AppError('invalidCodeUrl');
  return target;
}

function parseNeed(text = '') {
  const kinds = text
    .toLowerCase()
    .split(/[\s,+]/)
    .filter(Boolean);
  if (kinds.length === 0) return ['password'];
  if (!kinds.every((kind) => SECRET_KINDS.includes(kind))) throw new AppError('unsupportedNeed');
  return SECRET_KINDS.filter((kind) => kinds.includes(kind));
}

function parseSignInCode(query) {
  const parameters = parseParameters(query, ['url', 'sid']);
  const target = parseSessionTarget(parameters);
  return { kind: 'signin', url: target.url, sid: parameters.sid, fields: {} };
}

function parseRegistrationCode(query) {
  const parameters = parseParameters(query, ['url', 'sid', 'login', 'need', 'title', 'name']);
  const target = parseSessionTarget(parameters);
  const fields = {
    login: parameters.login ?? '',
    title: parameters.title?.trim() || parameters.name?.trim() || target.displayHost,
    need: parseNeed(parameters.need),
  };
  return { kind: 'register', url: target.url, sid: parameters.sid, fields };
}

function parseAccountCode(query) {
  const parameters = parseParameters(query, ['host', 'login', 'password', 'title']);
  const { host = '', login = '', password = '', title = '' } = parameters;
  if (!host && !login && !password) throw new AppError('incompleteCode');
  return { kind: 'account', url: '', sid: null, fields: { host, login, password, title } };
}

function parseOtpCode(uri) {
  const { otp, issuer, accountName } = parseOtpText(uri);
  return { kind: 'otp', url: '', sid: null, fields: { ...otp, issuer, account: accountName } };
}

const QRAUTH_PARSERS = {
  signin: parseSignInCode,
  register: parseRegistrationCode,
  account: parseAccountCode,
};

function parseKnownCode(text) {
  if (text.length > MAX_CODE_LENGTH) throw new AppError('codeTooLong');
  const match = QRAUTH_PREFIX.exec(text);
  if (!match && !isOtpUri(text)) throw new AppError('unknownCode');
  // A second line would otherwise become part of the last value.
  if (/[\r\n]/.test(text)) throw new AppError('malformedCode');
  if (!match) return parseOtpCode(text);
  const [prefix, kind] = match;
  return QRAUTH_PARSERS[kind.toLowerCase()](text.slice(prefix.length));
}

/** Returns { kind, url, sid, fields }. Never throws: kind 'unknown' has an error code in `reason`. */
export function parseScannedCode(text) {
  try {
    return parseKnownCode(text.trim());
  } catch (error) {
    const reason = error instanceof AppError ? error.code : 'unknownCode';
    return { kind: 'unknown', url: '', sid: null, fields: {}, reason };
  }
}
