// Shows the fingerprint prompt once by itself, when the app is in the foreground, and again on request.
import { useAction } from './useAction.js';
import { useCoreState, useSetting } from './useCoreState.js';
import { useOnceWhen } from './useOnceWhen.js';

/** Returns a function that prompts again, or undefined when fingerprint unlock is off. */
export function useBiometricPrompt(authenticate, onError) {
  const isEnabled = useSetting('biometricEnabled') && Boolean(authenticate);
  const isInBackground = useCoreState('lock', 'isInBackground');
  const isLockedByUser = useCoreState('lock', 'isLockedByUser');

  const [showPrompt] = useAction(authenticate, (error) => {
    if (error.code !== 'biometricCancelled') onError(error);
  });

  useOnceWhen(isEnabled && !isInBackground && !isLockedByUser, showPrompt);

  return isEnabled ? showPrompt : undefined;
}
