// Whether the HTTP rule forbids sending to a target, following changes of the setting.
import { useSyncExternalStore } from 'react';

import { useCore } from '../contexts/CoreContext.js';

export function useIsHttpRefused(target) {
  const { settings, signIn } = useCore();
  return useSyncExternalStore(settings.subscribe, () => signIn.getHttpPolicy(target) === 'refused');
}
