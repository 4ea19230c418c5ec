// 2FAS backups, plain or encrypted, with schema versions 1 to 4.
import { decodeBase64 } from '../../crypto/base64.js';
import { derivePassphraseKey } from '../../crypto/passphraseKey.js';
import { decryptGcm, parseDecryptedJson } from './decryption.js';
import { indexGroupNames } from './groupNames.js';

const PBKDF2_ITERATIONS = 10_000;

async function decryptServices(encryptedText, passphrase, task) {
  const [ciphertext, salt, iv] = encryptedText.split(':').map(decodeBase64);
  const key = await derivePassphraseKey(passphrase, salt, PBKDF2_ITERATIONS, task);
  return parseDecryptedJson(decryptGcm(key, iv, ciphertext));
}

function toEntry(service, groupNames) {
  const { issuer, account, label, tokenType, algorithm, digits, period, counter } =
    service.otp ?? {};
  return {
    title: service.name,
    issuer,
    login: account || label,
    groups: [groupNames.get(service.groupId)],
    otp: { type: tokenType, secret: service.secret, algorithm, digits, period, counter },
  };
}

export function identifyTwoFas({ services, servicesEncrypted, schemaVersion, groups }) {
  if (!servicesEncrypted && !(schemaVersion && Array.isArray(services))) return null;
  async function loadContent(passphrase, task) {
    const groupNames = indexGroupNames(groups);
    return {
      records: servicesEncrypted
        ? await decryptServices(servicesEncrypted, passphrase, task)
        : services,
      toEntry: (service) => toEntry(service, groupNames),
    };
  }
  return { format: '2FAS', needsPassphrase: Boolean(servicesEncrypted), loadContent };
}
