// The sign-in events of one account or of all, newest first.
import { useCallback } from 'react';

import { useCore } from '../contexts/CoreContext.js';
import { useCoreState } from './useCoreState.js';
import { useVaultQuery } from './useVaultQuery.js';

/** Returns `{ events, error }`; both are null while loading. */
export function useEvents(accountId) {
  const { events } = useCore();
  const readEvents = useCallback(
    () => (accountId ? events.getAccountEvents(accountId) : events.getAllEvents()),
    [accountId, events],
  );
  const { data, error } = useVaultQuery(readEvents, useCoreState('vault', 'eventRevision'));
  return { events: data, error };
}
