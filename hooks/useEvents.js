// Loads sign-in events while the screen has focus, and drops them when the vault locks.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useCore } from '../contexts/CoreContext.js';
import { useCoreState, useIsVaultOpen } from './useCoreState.js';

const LOADING = { events: null, error: null };

/** Returns `{ events, error }` for one account or, without `accountId`, for all of them. */
export function useEvents(accountId) {
  const { events } = useCore();
  const revision = useCoreState('vault', 'eventRevision');
  const isVaultOpen = useIsVaultOpen();
  const isFocused = useIsFocused();
  const [state, setState] = useState(LOADING);
  if (!isVaultOpen && state !== LOADING) setState(LOADING);

  useEffect(() => {
    if (!isVaultOpen || !isFocused) return undefined;
    let isCurrent = true;
    (accountId ? events.getAccountEvents(accountId) : events.getAllEvents()).then(
      (loadedEvents) => isCurrent && setState({ events: loadedEvents, error: null }),
      (error) => isCurrent && setState({ events: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [accountId, events, isFocused, isVaultOpen, revision]);

  return state;
}
