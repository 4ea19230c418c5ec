// Asks before a saved OTP key is replaced or removed, since nothing keeps the previous one.
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../contexts/DialogContext.js';
import { getAccountName } from '../../utils/formatText.js';

/** Returns `canSetOtp(account, otp)`, which resolves to whether the change may go ahead. */
export function useKeyReplacementGuard() {
  const { t } = useTranslation();
  const showDialog = useDialog();

  return async function canSetOtp(account, otp) {
    if (!account.otp || account.otp.secret === otp?.secret) return true;
    const key = otp ? 'edit.replaceKey' : 'edit.removeKey';
    return showDialog({
      title: t(`${key}.title`),
      message: t('edit.keyLossWarning', { name: getAccountName(t, account) }),
      actions: [{ label: t(`${key}.confirm`), tone: 'danger' }],
    });
  };
}
