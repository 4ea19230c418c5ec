// A pending account's Resend, what came of the last attempt, and the way on after a refusal.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCore } from '../contexts/CoreContext.js';
import { parseTargetUrl } from '../core/hosts/targetUrl.js';
import { useAction } from '../hooks/useAction.js';
import { useExitBlock } from '../hooks/useExitBlock.js';
import { useSendConfirmation } from '../hooks/useSendConfirmation.js';
import { playOutcomeHaptic } from '../utils/haptics.js';
import { ActionChip } from './Button.js';
import { Notice } from './Notice.js';
import { OutcomeDetails } from './OutcomeDetails.js';

export function PendingRegistration({ account, outcome, onOutcome, onChangeLogin }) {
  const { t } = useTranslation();
  const { register } = useCore();
  const confirmSend = useSendConfirmation();
  const target = account.registration && parseTargetUrl(account.registration.url);
  const needsFreshCode = !target || (outcome?.result === 'rejected' && !onChangeLogin);
  const hintKey = onChangeLogin ? 'register.refusedHint' : 'register.resendHint';

  const [resend, isSending] = useAction(async () => {
    if (!(await confirmSend(target))) return;
    const result = await register.resend({ accountId: account.id, httpConfirmed: true });
    playOutcomeHaptic(result.outcome);
    onOutcome(result.outcome);
  });

  useExitBlock(isSending);

  const scanFreshCode = () =>
    router.replace({ pathname: '/scanner', params: { pendingId: account.id } });
  const title = outcome
    ? t(`outcome.reasons.${outcome.reason}`, { status: outcome.httpStatus })
    : t('register.unconfirmed');

  return (
    <>
      <Notice
        tone="caution"
        title={title}
        message={t(needsFreshCode ? 'register.mayExist' : hintKey)}
      >
        {onChangeLogin && (
          <ActionChip
            variant="filled"
            label={t('register.changeLogin')}
            disabled={isSending}
            onPress={onChangeLogin}
          />
        )}
        {target && (
          <ActionChip
            variant="filled"
            label={t('register.resend')}
            isBusy={isSending}
            onPress={resend}
          />
        )}
        {needsFreshCode && (
          <ActionChip variant="filled" label={t('register.scanFresh')} onPress={scanFreshCode} />
        )}
      </Notice>
      {outcome && target && <OutcomeDetails outcome={outcome} host={target.displayHost} />}
    </>
  );
}
