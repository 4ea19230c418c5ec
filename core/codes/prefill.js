// The account fields that a scanned code fills in.
import { matchesTarget, normalizeHostInput } from '../hosts/savedHost.js';
import { parseTargetUrl } from '../hosts/targetUrl.js';
import { createOtpConfig } from '../otp/config.js';

const EMPTY_FIELDS = {
  title: '',
  host: '',
  loginUrl: null,
  login: '',
  password: '',
  notes: '',
  otp: null,
};

function getTargetFields(url) {
  const target = parseTargetUrl(url);
  const host = target.displayHost;
  // A one-word host such as "nas" matches only together with a `loginUrl`.
  if (matchesTarget({ host }, target)) return { host };
  return { host, loginUrl: `${target.isSecure ? 'https' : 'http'}://${host}/` };
}

function getOtpFields({ issuer, account, ...otpFields }) {
  return {
    title: issuer || account,
    ...normalizeHostInput(issuer || account),
    login: account || issuer,
    otp: createOtpConfig(otpFields),
  };
}

function getCodeFields({ kind, url, fields }) {
  switch (kind) {
    case 'signin':
      return getTargetFields(url);
    case 'register':
      return { ...getTargetFields(url), title: fields.title, login: fields.login };
    case 'account':
      return { ...fields, ...normalizeHostInput(fields.host) };
    case 'otp':
      return getOtpFields(fields);
    default:
      return {};
  }
}

/** Returns { title, host, loginUrl, login, password, notes, otp }, empty where `code` has none. */
export function getPrefilledAccount(code) {
  return { ...EMPTY_FIELDS, ...getCodeFields(code) };
}
