// Offers to put a scanned OTP key on a saved account instead of a new one.
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { MIN_OTP_SECRET_LENGTH } from '../../constants/limits.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { mergeOtp } from '../../core/accounts/combine.js';
import { getPrefilledAccount } from '../../core/codes/prefill.js';
import { useAction } from '../../hooks/useAction.js';
import { useAccounts } from '../../hooks/useCoreState.js';
import { useScreenExit } from '../../hooks/useScreenExit.js';
import { getChooserRoute, getDetailRoute } from '../../utils/routes.js';
import { useKeyReplacementGuard } from './useKeyReplacementGuard.js';

export function JoinExisting({ code, releaseGuard }) {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { accounts } = useCore();
  const { openForResult } = useScreenResult();
  const canSetOtp = useKeyReplacementGuard();

  const [addKeyToAccount] = useAction(async (accountId) => {
    const { otp } = getPrefilledAccount(code);
    const account = accounts.requireAccount(accountId);
    if (!(await canSetOtp(account, otp))) return;
    await accounts.updateAccount(accountId, { otp: mergeOtp(otp, account.otp) });
    releaseGuard();
    replaceScreen(getDetailRoute(accountId));
  });

  // The form explains why a short key is refused.
  if (useAccounts().length === 0 || code.fields.secret.length < MIN_OTP_SECRET_LENGTH) return null;
  return (
    <RowGroup>
      <Row
        icon="git-merge-outline"
        label={t('edit.join.title')}
        description={t('edit.join.message')}
        onPress={() => openForResult(getChooserRoute(), addKeyToAccount)}
      />
    </RowGroup>
  );
}
