// Saves the form's fields and moves on. A new account that duplicates a saved one raises a question.
import { useTranslation } from 'react-i18next';

import { useCore } from '../../contexts/CoreContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { getSecretUpdate } from '../../core/accounts/combine.js';
import { useScreenExit } from '../../hooks/useScreenExit.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { getDetailRoute } from '../../utils/routes.js';
import { useKeyReplacementGuard } from './useKeyReplacementGuard.js';

export function useSaveAccount({ accountId, scan, releaseGuard }) {
  const { t } = useTranslation();
  const { goBack, replaceScreen } = useScreenExit();
  const { accounts } = useCore();
  const showDialog = useDialog();
  const canSetOtp = useKeyReplacementGuard();

  async function changeAccount(fields) {
    const isAllowed = await canSetOtp(accounts.requireAccount(accountId), fields.otp);
    return isAllowed && accounts.updateAccount(accountId, fields);
  }

  /** Resolves to the saved account, or to null when the user cancels. */
  async function addAccount(fields) {
    const duplicate = accounts.findDuplicate(fields);
    if (!duplicate) return accounts.createAccount(fields);

    const choice = await showDialog({
      title: t('edit.duplicate.title'),
      message: t('edit.duplicate.message', { login: duplicate.login, host: duplicate.host }),
      actions: [
        { label: t('edit.duplicate.keepBoth'), value: 'keepBoth' },
        { label: t('edit.duplicate.update'), value: 'update' },
      ],
    });
    if (choice === 'update') {
      return accounts.updateAccount(duplicate.id, getSecretUpdate(duplicate, fields));
    }
    return choice && accounts.createAccount(fields);
  }

  return async function saveAccount(fields) {
    const account = await (accountId ? changeAccount(fields) : addAccount(fields));
    if (!account) return;
    playSuccessHaptic();
    releaseGuard();
    // Account detail or Sign-in confirm is already beneath this screen.
    if (accountId || scan?.code.kind === 'signin') goBack();
    else replaceScreen(getDetailRoute(account.id));
  };
}
