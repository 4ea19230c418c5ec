// Joins two records of one account, such as a password and its separately stored OTP key.
import { MAX_PREVIOUS_PASSWORDS } from '../../constants/limits.js';
import { getHostKey } from '../hosts/savedHost.js';
import { foldText } from './search.js';
import { hasOwnLogin } from './twins.js';

/** Returns a string that is equal for one OTP key with the same settings, whatever its HOTP counter. */
export function getOtpKey({ type, secret, digits, period, algorithm }) {
  return `${type} ${secret} ${digits} ${period} ${algorithm}`;
}

export function isSameOtp(first, second) {
  if (!first || !second) return !first && !second;
  return getOtpKey(first) === getOtpKey(second);
}

/** Returns `preferred` or else `other`, with the higher counter when they are the same key. */
export function mergeOtp(preferred, other) {
  if (!preferred || !isSameOtp(preferred, other)) return preferred ?? other ?? null;
  return { ...preferred, counter: Math.max(preferred.counter, other.counter) };
}

function mergeNotes(first, second) {
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n\n${second}`;
}

/** Returns the host and login of `secondary` that the combined account would otherwise not show. */
function getDisplacedNames(primary, secondary) {
  const isOtherHost =
    primary.host &&
    secondary.host.includes('.') &&
    getHostKey(primary.host) !== getHostKey(secondary.host);
  const isOtherLogin =
    primary.login &&
    hasOwnLogin(secondary) &&
    foldText(primary.login) !== foldText(secondary.login);
  return [isOtherHost && secondary.host, isOtherLogin && secondary.login]
    .filter(Boolean)
    .join('\n');
}

function mergeLists(first = [], second = [], getKey = (item) => item) {
  const keys = new Set(first.map(getKey));
  const items = [...first, ...second.filter((item) => !keys.has(getKey(item)))];
  return items.length > 0 ? items : undefined;
}

/**
 * Returns the fields of `primary`, filled in from `secondary`. Where both have a password or an OTP
 * key, that of `primary` wins, so the caller must have asked the user.
 */
export function combineFields(primary, secondary) {
  const { host, loginUrl } = primary.host ? primary : secondary;
  const previousPasswords = mergeLists(
    primary.previousPasswords,
    secondary.previousPasswords,
    (entry) => entry.password,
  );
  return {
    title: primary.title || secondary.title,
    host,
    loginUrl: loginUrl ?? (host === secondary.host ? secondary.loginUrl : null),
    login: primary.login || secondary.login,
    password: primary.password || secondary.password,
    notes: mergeNotes(
      mergeNotes(primary.notes, secondary.notes),
      getDisplacedNames(primary, secondary),
    ),
    otp: mergeOtp(primary.otp, secondary.otp),
    group: primary.group || secondary.group,
    favourite: primary.favourite || secondary.favourite,
    otherHosts: mergeLists(primary.otherHosts, secondary.otherHosts),
    previousPasswords: previousPasswords?.slice(0, MAX_PREVIOUS_PASSWORDS),
  };
}

/** Returns the changes that give `account` the secrets of `fields`, and fill in what it lacks. */
export function getSecretUpdate(account, fields) {
  return {
    ...combineFields(account, fields),
    password: fields.password || account.password,
    otp: mergeOtp(fields.otp, account.otp),
  };
}
