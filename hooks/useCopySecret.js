// Copies a value from the vault, and says when it will leave the clipboard.
import { useTranslation } from 'react-i18next';

import { useCore } from '../contexts/CoreContext.js';
import { useToast } from '../contexts/ToastContext.js';
import { playTapHaptic } from '../utils/haptics.js';
import { useAction } from './useAction.js';

export function useCopySecret() {
  const { t } = useTranslation();
  const { clipboard, settings } = useCore();
  const showToast = useToast();

  const [copySecret] = useAction(async (text) => {
    await clipboard.copySecret(text);
    playTapHaptic();
    const count = settings.getState().clipboardClearSec;
    showToast({ text: t('common.copiedSecret', { count }), tone: 'good' });
  });
  return copySecret;
}
