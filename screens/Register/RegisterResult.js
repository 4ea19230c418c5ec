// The end of a registration: the new account, or the pending one with Resend.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ConfirmCode } from '../../components/ConfirmCode.js';
import { MissingPage } from '../../components/MissingPage.js';
import { Page } from '../../components/Page.js';
import { PendingRegistration } from '../../components/PendingRegistration.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useAccount } from '../../hooks/useCoreState.js';
import { getDetailRoute } from '../../utils/routes.js';

export function RegisterResult({ accountId, outcome, onOutcome, onChangeLogin }) {
  const { t } = useTranslation();
  const account = useAccount(accountId);
  if (!account) return <MissingPage />;

  const isSuccess = outcome.result === 'ok';
  const successKey = outcome.confirmCode ? 'signIn.confirmCode' : 'register.success';
  const textKey = isSuccess ? successKey : 'register.pending';
  const footer = (
    <>
      <Button
        variant="tinted"
        label={t('register.viewAccount')}
        onPress={() => router.replace(getDetailRoute(accountId))}
      />
      <Button
        variant={isSuccess ? 'filled' : 'tinted'}
        label={t('common.done')}
        onPress={router.back}
      />
    </>
  );

  return (
    <Page title={t('register.title')} footer={footer}>
      <StatusPanel
        isResult
        icon={isSuccess ? 'checkmark' : 'time-outline'}
        tone={isSuccess ? 'good' : 'caution'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, { host: account.host })}
      >
        {outcome.confirmCode && <ConfirmCode code={outcome.confirmCode} />}
        {!isSuccess && (
          <PendingRegistration
            account={account}
            outcome={outcome}
            onOutcome={onOutcome}
            onChangeLogin={onChangeLogin}
          />
        )}
      </StatusPanel>
    </Page>
  );
}
