// Plain backups of Stratum, formerly Authenticator Pro.
import { indexGroupNames } from './groupNames.js';

const OTP_TYPES = { 1: 'hotp', 2: 'totp', 3: 'motp', 4: 'steam', 5: 'yandex' };
const ALGORITHMS = { 0: 'SHA1', 1: 'SHA256', 2: 'SHA512' };

function indexGroupsBySecret({ Categories, AuthenticatorCategories }) {
  const groupNames = indexGroupNames(Categories, 'Id', 'Name');
  const groupsBySecret = new Map();
  for (const { AuthenticatorSecret: secret, CategoryId: id } of AuthenticatorCategories ?? []) {
    if (!groupsBySecret.has(secret)) groupsBySecret.set(secret, []);
    groupsBySecret.get(secret).push(groupNames.get(id));
  }
  return groupsBySecret;
}

function readBackup(json) {
  const groupsBySecret = indexGroupsBySecret(json);
  const toEntry = (record) => ({
    issuer: record.Issuer,
    login: record.Username,
    groups: groupsBySecret.get(record.Secret),
    otp: {
      type: OTP_TYPES[record.Type] ?? record.Type,
      secret: record.Secret,
      algorithm: ALGORITHMS[record.Algorithm] ?? record.Algorithm,
      digits: record.Digits,
      period: record.Period,
      counter: record.Counter,
      pin: record.Pin,
    },
  });
  return { records: json.Authenticators, toEntry };
}

export function identifyStratum(json) {
  if (!Array.isArray(json.Authenticators)) return null;
  return { format: 'Stratum', loadContent: () => readBackup(json) };
}
