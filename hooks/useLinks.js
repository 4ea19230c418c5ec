// Takes qrauth: and otpauth: links into the inbox, and opens each once the vault is unlocked.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCore, useServices } from '../contexts/CoreContext.js';
import { useCurrentDialog } from '../contexts/DialogContext.js';
import { useToast } from '../contexts/ToastContext.js';
import { describeError } from '../utils/describeError.js';
import { getScanRoute } from '../utils/routes.js';
import { useCoreState, useIsUnlocked } from './useCoreState.js';

export function useLinkReceiver() {
  const { inbox } = useCore();
  const { links } = useServices();
  useEffect(() => links.subscribe(inbox.receiveLink), [inbox, links]);
}

export function useLinkOpener() {
  const { t } = useTranslation();
  const { inbox } = useCore();
  const showToast = useToast();
  const dialog = useCurrentDialog();
  const isUnlocked = useIsUnlocked();
  const waitingLink = useCoreState('inbox', 'waitingLink');

  useEffect(() => {
    const scan = isUnlocked && waitingLink && inbox.takeLink();
    if (!scan) return;
    // An open question belongs to the screen that the link is about to cover.
    dialog?.close(null);
    if (scan.code.kind !== 'unknown') router.push(getScanRoute(scan));
    else showToast({ text: describeError(t, { code: scan.code.reason }), tone: 'danger' });
  }, [dialog, inbox, isUnlocked, showToast, t, waitingLink]);
}
