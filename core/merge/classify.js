// Sorts imported accounts into new ones, identical duplicates, and duplicates that differ.
import { getOtpKey, isSameOtp } from '../accounts/combine.js';
import { getDuplicateKey } from '../accounts/duplicates.js';
import { isCodeOnly } from '../accounts/twins.js';
import { mapInTimeSlices } from '../async.js';
import { indexByKeys } from '../indexByKeys.js';

function getFingerprint({ title, host, loginUrl, login, password, notes, otp, group, otherHosts }) {
  const otpKey = otp && getOtpKey(otp);
  return JSON.stringify([title, host, loginUrl, login, password, notes, otpKey, group, otherHosts]);
}

function hasSameSecretsAndNotes(first, second) {
  return (
    first.password === second.password &&
    first.notes === second.notes &&
    isSameOtp(first.otp, second.otp)
  );
}

function addsHosts({ otherHosts = [] }, saved) {
  return otherHosts.some((host) => !saved.otherHosts?.includes(host));
}

/** Combining must lose nothing: neither may have a password or a key that differs from the other's. */
export function canCombine(first, second) {
  const passwordsAgree = !first.password || !second.password || first.password === second.password;
  return passwordsAgree && (!first.otp || !second.otp || isSameOtp(first.otp, second.otp));
}

// True for an old backup's version of an account whose password has since been changed.
function isSuperseded(incoming, saved) {
  const isPrevious = (entry) => entry.password === incoming.password;
  const upToDate = { ...incoming, password: saved.password };
  return (
    Boolean(saved.previousPasswords?.some(isPrevious)) && hasSameSecretsAndNotes(upToDate, saved)
  );
}

function createConflict(incoming, candidates) {
  const combinable = candidates.find((candidate) => canCombine(incoming, candidate));
  const saved = combinable ?? candidates[0];
  const choices = combinable ? ['combine', 'keepBoth', 'skip'] : ['keepBoth', 'skip'];
  const differences = [
    incoming.password !== saved.password && 'password',
    !isSameOtp(incoming.otp, saved.otp) && 'otpSecret',
    incoming.notes !== saved.notes && 'notes',
    addsHosts(incoming, saved) && 'otherHosts',
  ].filter(Boolean);
  const defaultChoice = isSuperseded(incoming, saved) ? 'skip' : choices[0];
  return { id: incoming.id, incoming, saved, differences, choices, defaultChoice };
}

/** Returns `{ newAccounts, identicalAccounts, conflicts }`. */
export async function classifyAccounts(incomingAccounts, savedAccounts) {
  const getLookupKey = (account) => getDuplicateKey(account) ?? getFingerprint(account);
  const savedByKey = await indexByKeys(savedAccounts, (account) => [getLookupKey(account)]);
  const combinedByOtp = await indexByKeys(savedAccounts, ({ otp, password }) =>
    otp && password ? [getOtpKey(otp)] : [],
  );
  const fingerprints = new Set();
  const result = { newAccounts: [], identicalAccounts: [], conflicts: [] };

  // A code-only entry whose key was combined into a password account earlier adds nothing.
  function isAlreadyCombined(account) {
    const holders = (isCodeOnly(account) && combinedByOtp.get(getOtpKey(account.otp))) || [];
    return holders.some((holder) => holder.notes.includes(account.notes));
  }

  await mapInTimeSlices(incomingAccounts, (account) => {
    const fingerprint = getFingerprint(account);
    const candidates = savedByKey.get(getDuplicateKey(account) ?? fingerprint) ?? [];
    const isIdentical =
      fingerprints.has(fingerprint) ||
      candidates.some(
        (candidate) => hasSameSecretsAndNotes(account, candidate) && !addsHosts(account, candidate),
      ) ||
      isAlreadyCombined(account);
    fingerprints.add(fingerprint);

    if (isIdentical) result.identicalAccounts.push(account);
    else if (candidates.length > 0) result.conflicts.push(createConflict(account, candidates));
    else result.newAccounts.push(account);
  });
  return result;
}
