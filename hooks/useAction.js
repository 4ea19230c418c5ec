// Runs an asynchronous action once at a time, and shows its failure.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext.js';
import { describeError } from '../utils/describeError.js';
import { playFailureHaptic } from '../utils/haptics.js';

/** Returns `[run, isBusy]`. A failure goes to `onError` or, without it, to a toast. */
export function useAction(action, onError) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(...parameters) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...parameters);
    } catch (error) {
      playFailureHaptic();
      if (onError) onError(error);
      else showToast({ text: describeError(t, error), tone: 'danger' });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy];
}
