// Resend for a pending account, and the confirmation once the site accepts it.
import { useTranslation } from 'react-i18next';

import { ConfirmCode } from '../../components/ConfirmCode.js';
import { Notice } from '../../components/Notice.js';
import { PendingRegistration } from '../../components/PendingRegistration.js';
import { isPending } from '../../core/register/pending.js';

export function PendingSection({ account, outcome, onOutcome }) {
  const { t } = useTranslation();

  if (outcome?.result === 'ok') {
    const textKey = outcome.confirmCode ? 'signIn.confirmCode' : 'register.success';
    const message = t(`${textKey}.message`, { host: account.host });
    return (
      <>
        <Notice tone="good" title={t('register.success.title')} message={message} />
        {outcome.confirmCode && <ConfirmCode code={outcome.confirmCode} />}
      </>
    );
  }
  if (!isPending(account)) return null;
  return <PendingRegistration account={account} outcome={outcome} onOutcome={onOutcome} />;
}
