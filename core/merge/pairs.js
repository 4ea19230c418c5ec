// Proposes joining a code-only account with its password twin, where an import brings either of them.
import {
  getLoginAliases,
  getLoginQueries,
  getServiceNames,
  isCodeOnly,
  isPasswordOnly,
} from '../accounts/twins.js';
import { mapInTimeSlices } from '../async.js';
import { getHostKey } from '../hosts/savedHost.js';
import { indexByKeys } from '../indexByKeys.js';

function getTwinKeys(account, logins) {
  const uniqueLogins = [...new Set(logins)];
  return getServiceNames(account).flatMap((name) =>
    uniqueLogins.map((login) => `${name}\n${login}`),
  );
}

/** A code with a host of its own belongs only with that host or a subdomain of it. */
function haveRelatedHosts(codeAccount, passwordAccount) {
  if (!codeAccount.host.includes('.')) return true;
  return `.${getHostKey(passwordAccount.host)}`.endsWith(`.${getHostKey(codeAccount.host)}`);
}

/** Returns `{ id, codeAccount, passwordAccount }` for each match that is unique in both directions. */
export async function proposePairs(newAccounts, savedAccounts) {
  const allAccounts = [...savedAccounts, ...newAccounts];
  const codeAccounts = allAccounts.filter(isCodeOnly).filter(({ status }) => status === 'active');
  if (codeAccounts.length === 0) return [];
  const twinsByKey = await indexByKeys(allAccounts.filter(isPasswordOnly), (account) =>
    getTwinKeys(account, getLoginAliases(account)),
  );

  const matches = await mapInTimeSlices(codeAccounts, (codeAccount) => {
    // Two per key are enough to detect an ambiguous match.
    const findTwins = (key) => twinsByKey.get(key)?.slice(0, 2) ?? [];
    const keys = getTwinKeys(codeAccount, getLoginQueries(codeAccount));
    const twins = [...new Set(keys.flatMap(findTwins))];
    return twins.length === 1 && { id: codeAccount.id, codeAccount, passwordAccount: twins[0] };
  });

  const pairs = matches.filter(Boolean);
  const pairsByTwin = await indexByKeys(pairs, (pair) => [pair.passwordAccount]);
  const newSet = new Set(newAccounts);
  return pairs.filter(
    ({ codeAccount, passwordAccount }) =>
      pairsByTwin.get(passwordAccount).length === 1 &&
      haveRelatedHosts(codeAccount, passwordAccount) &&
      (newSet.has(codeAccount) || newSet.has(passwordAccount)),
  );
}
