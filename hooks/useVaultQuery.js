// The result of an asynchronous read of the open vault. It is dropped when the vault locks.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsVaultOpen } from './useCoreState.js';

const LOADING = { data: null, error: null };

/** Returns `{ data, error }`. While the screen has focus, a new `readData` or `revision` reads again. */
export function useVaultQuery(readData, revision) {
  const isVaultOpen = useIsVaultOpen();
  const isFocused = useIsFocused();
  const [state, setState] = useState(LOADING);
  if (!isVaultOpen && state !== LOADING) setState(LOADING);

  useEffect(() => {
    if (!isVaultOpen || !isFocused) return undefined;
    let isCurrent = true;
    readData().then(
      (data) => isCurrent && setState({ data, error: null }),
      (error) => isCurrent && setState({ data: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, isVaultOpen, readData, revision]);

  return state;
}
