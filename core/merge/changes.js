// Turns an import preview and the user's choices into one vault change.
import { combineFields, getOtpKey } from '../accounts/combine.js';
import { reviseAccount } from '../accounts/revise.js';
import { canCombine } from './classify.js';

const isHotp = (account) => account.otp?.type === 'hotp';

/** Returns a function that raises an account's HOTP counter to the highest among `knownAccounts`. */
function createCounterRaiser(knownAccounts) {
  const highestByKey = new Map();
  for (const { otp } of knownAccounts.filter(isHotp)) {
    const key = getOtpKey(otp);
    highestByKey.set(key, Math.max(otp.counter, highestByKey.get(key) ?? 0));
  }

  return function raiseCounter(account) {
    if (!isHotp(account)) return account;
    const counter = highestByKey.get(getOtpKey(account.otp));
    return counter > account.otp.counter
      ? { ...account, otp: { ...account.otp, counter } }
      : account;
  };
}

export function buildReplaceChange({ incomingAccounts, savedAccounts }) {
  const raiseCounter = createCounterRaiser(savedAccounts);
  return { replaceAll: true, putAccounts: incomingAccounts.map(raiseCounter) };
}

/** `choices` maps a conflict's id to one of its choices, and a pair's id to false to decline it. */
export function buildMergeChange(preview, choices, timestamp) {
  const { incomingAccounts, savedAccounts, newAccounts, conflicts, pairs } = preview;
  const accountsById = new Map(
    [...savedAccounts, ...newAccounts].map((account) => [account.id, account]),
  );

  /** Returns false when an earlier choice gave the target a secret that differs from that of `source`. */
  function combineInto(targetId, source) {
    const target = accountsById.get(targetId);
    if (!canCombine(target, source)) return false;
    accountsById.set(targetId, reviseAccount(target, combineFields(target, source), timestamp));
    return true;
  }

  for (const { id, incoming, saved, defaultChoice } of conflicts) {
    const choice = choices[id] ?? defaultChoice;
    const isAbsorbed =
      choice === 'skip' || (choice === 'combine' && combineInto(saved.id, incoming));
    if (!isAbsorbed) accountsById.set(id, incoming);
  }
  for (const { id, passwordAccount } of pairs) {
    if (choices[id] !== false && combineInto(passwordAccount.id, accountsById.get(id))) {
      accountsById.delete(id);
    }
  }

  const raiseCounter = createCounterRaiser([...savedAccounts, ...incomingAccounts]);
  const unchanged = new Set(savedAccounts);
  return {
    putAccounts: [...accountsById.values()]
      .map(raiseCounter)
      .filter((account) => !unchanged.has(account)),
    removeAccountIds: savedAccounts.map(({ id }) => id).filter((id) => !accountsById.has(id)),
  };
}
