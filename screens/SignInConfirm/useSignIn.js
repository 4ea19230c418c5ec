// Sends the sign-in after the user's confirmations, and holds its outcome.
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useCore } from '../../contexts/CoreContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useExitBlock } from '../../hooks/useExitBlock.js';
import { useSendConfirmation } from '../../hooks/useSendConfirmation.js';
import { playOutcomeHaptic } from '../../utils/haptics.js';

export function useSignIn({ scan: { code, source }, target, accountId }) {
  const { signIn } = useCore();
  const confirmSend = useSendConfirmation();
  const isFocused = useIsFocused();
  const hasCheckedConnection = useRef(false);
  const [outcome, setOutcome] = useState(null);

  // Without a connection, the Offline panel opens as soon as the account is known.
  useEffect(() => {
    if (!accountId || !isFocused || hasCheckedConnection.current) return;
    hasCheckedConnection.current = true;
    signIn
      .checkOffline({ code, accountId })
      .then((offlineOutcome) => setOutcome((current) => current ?? offlineOutcome));
  }, [accountId, code, isFocused, signIn]);

  const [send, isSending] = useAction(async () => {
    if (!(await confirmSend(target, source))) return;
    const ignoreOffline = outcome !== null;
    const nextOutcome = await signIn.send({ code, accountId, httpConfirmed: true, ignoreOffline });
    playOutcomeHaptic(nextOutcome);
    setOutcome(nextOutcome);
  });

  useExitBlock(isSending);

  function clearOutcome() {
    hasCheckedConnection.current = false;
    setOutcome(null);
  }

  return { outcome, send, isSending, clearOutcome };
}
