// When each matching account last signed in at the target's host.
import { useCallback } from 'react';

import { useCore } from '../../contexts/CoreContext.js';
import { matchesTarget } from '../../core/hosts/savedHost.js';
import { useVaultQuery } from '../../hooks/useVaultQuery.js';

const hasOtherHosts = (account) => account.otherHosts?.length > 0;

/** Returns `getLastUse(account)`: an ISO time, null for never, or undefined while it is read. */
export function useLastUses(matches, target) {
  const { events } = useCore();

  // `lastUsedAt` covers all hosts of an account, so for one with several the history decides.
  const readLastUses = useCallback(async () => {
    const isSignInAtTarget = ({ result, host }) =>
      result === 'ok' && matchesTarget({ host }, target);
    const timesByAccountId = new Map();
    for (const { id } of matches.filter(hasOtherHosts)) {
      const history = await events.getAccountEvents(id);
      timesByAccountId.set(id, history.find(isSignInAtTarget)?.at ?? null);
    }
    return timesByAccountId;
  }, [events, matches, target]);
  const { data: timesByAccountId } = useVaultQuery(readLastUses);

  return (account) =>
    hasOtherHosts(account) ? timesByAccountId?.get(account.id) : account.lastUsedAt;
}
