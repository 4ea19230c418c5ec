// The extra questions before secrets are sent: for a code that the camera did not see, and for HTTP.
import { useTranslation } from 'react-i18next';

import { useCore } from '../contexts/CoreContext.js';
import { useDialog } from '../contexts/DialogContext.js';

/** Returns `confirmSend(target, source)`, which resolves to whether the user agreed to all of them. */
export function useSendConfirmation() {
  const { t } = useTranslation();
  const { signIn } = useCore();
  const showDialog = useDialog();

  return async function confirmSend(target, source = 'camera') {
    const askUser = (key, tone) =>
      showDialog({
        title: t(`${key}.title`),
        message: t(`${key}.message`, { host: target.displayHost }),
        actions: [{ label: t(`${key}.confirm`), tone }],
      });

    if (source !== 'camera' && !(await askUser('target.sourceDialog', 'accent'))) return false;
    if (signIn.getHttpPolicy(target) !== 'needsConfirmation') return true;
    return Boolean(await askUser('target.httpDialog', 'danger'));
  };
}
