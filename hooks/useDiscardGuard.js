// Asks before a screen with unsaved changes is left.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../contexts/DialogContext.js';

/** Returns `releaseGuard`, to call before navigating away after a save. */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await showDialog({
        title: t('discard.title'),
        message: t('discard.message'),
        actions: [{ label: t('discard.confirm'), tone: 'danger' }],
        cancelLabel: t('discard.cancel'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
