// Reads an OTP key from an otpauth:// URI, a steam:// URI or bare Base32.
import { decodePercentEscapes, replacePlusBetweenWords, splitQuery } from '../codes/query.js';
import { AppError } from '../errors.js';
import { createOtpConfig } from './config.js';

const OTPAUTH_PREFIX = /^(?:apple-)?otpauth:\/\/([^/?]*)\/?/i;
const STEAM_PREFIX = /^steam:\/\//i;
// Labels hold unescaped "?" and "#", so the query starts at the "?" that precedes a parameter.
const QUERY_START = /\?&?[\w.-]+=/;
const CONFIG_PARAMETERS = ['secret', 'algorithm', 'digits', 'period', 'counter', 'encoder'];

export function isOtpUri(text) {
  return OTPAUTH_PREFIX.test(text) || STEAM_PREFIX.test(text);
}

function decodeLeniently(text) {
  return (decodePercentEscapes(text) ?? text).trim();
}

function parseParameters(query) {
  const parameters = new Map();
  for (const { name, value } of splitQuery(query)) {
    if (!value) continue;
    const decodedValue = decodeLeniently(replacePlusBetweenWords(value));
    if (!parameters.has(name)) {
      parameters.set(name, decodedValue);
    } else if (CONFIG_PARAMETERS.includes(name) && parameters.get(name) !== decodedValue) {
      throw new AppError('ambiguousCode');
    }
  }
  return Object.fromEntries(parameters);
}

function parseLabel(label, issuer = '') {
  // An issuer that is a URL has colons of its own.
  const separatorIndex = label.startsWith(`${issuer}:`) ? issuer.length : label.indexOf(':');
  if (separatorIndex === -1) return { issuer, accountName: label };
  const prefix = label.slice(0, separatorIndex).trim();
  // An unescaped "&" truncates the issuer parameter, but not the label.
  const isIssuerTruncated = prefix.split('&')[0].trim() === issuer;
  return {
    issuer: issuer === '' || isIssuerTruncated ? prefix : issuer,
    accountName: label.slice(separatorIndex + 1).trim(),
  };
}

function parseOtpauthUri(uri) {
  const [prefix, uriType] = OTPAUTH_PREFIX.exec(uri);
  const queryIndex = uri.search(QUERY_START);
  if (queryIndex === -1) throw new AppError('missingOtpSecret');
  const parameters = parseParameters(uri.slice(queryIndex + 1));
  const type = parameters.encoder?.toLowerCase() === 'steam' ? 'steam' : uriType;
  const label = decodeLeniently(uri.slice(prefix.length, queryIndex));
  return { otp: createOtpConfig({ ...parameters, type }), ...parseLabel(label, parameters.issuer) };
}

/** Returns { otp, issuer, accountName }, with '' for an absent name, or throws an AppError. */
export function parseOtpText(text) {
  const trimmedText = text.trim();
  if (OTPAUTH_PREFIX.test(trimmedText)) return parseOtpauthUri(trimmedText);
  const otp = createOtpConfig({
    type: STEAM_PREFIX.test(trimmedText) ? 'steam' : 'totp',
    secret: trimmedText.replace(STEAM_PREFIX, ''),
  });
  return { otp, issuer: '', accountName: '' };
}
