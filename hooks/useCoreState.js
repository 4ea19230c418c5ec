// Subscriptions to the parts of core's state that a component shows.
import { useSyncExternalStore } from 'react';

import { useCore } from '../contexts/CoreContext.js';

/** `partName` names an observable part of core, such as 'lock' or 'vault'. */
export function useCoreState(partName, field) {
  const part = useCore()[partName];
  return useSyncExternalStore(part.subscribe, () => part.getState()[field]);
}

export const useSetting = (name) => useCoreState('settings', name);
export const useAccounts = () => useCoreState('accounts', 'accounts');
export const useIsUnlocked = () => useCoreState('lock', 'status') === 'unlocked';

export function useIsVaultOpen() {
  return ['ready', 'damaged'].includes(useCoreState('vault', 'status'));
}

export function useAccount(accountId) {
  const { accounts } = useCore();
  return useSyncExternalStore(accounts.subscribe, () => accounts.getAccount(accountId));
}
