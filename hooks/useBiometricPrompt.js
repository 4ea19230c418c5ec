// Shows the fingerprint prompt once by itself, when the app is in the foreground, and again on request.
import { useEffect, useRef } from 'react';

import { useAction } from './useAction.js';
import { useCoreState, useSetting } from './useCoreState.js';

/** Returns a function that prompts again, or undefined when fingerprint unlock is off. */
export function useBiometricPrompt(authenticate, onError) {
  const isEnabled = useSetting('biometricEnabled') && Boolean(authenticate);
  const isInBackground = useCoreState('lock', 'isInBackground');
  const hasPrompted = useRef(false);

  const [showPrompt] = useAction(authenticate, (error) => {
    if (error.code !== 'biometricCancelled') onError(error);
  });

  useEffect(() => {
    if (!isEnabled || isInBackground || hasPrompted.current) return;
    hasPrompted.current = true;
    showPrompt();
  });

  return isEnabled ? showPrompt : undefined;
}
