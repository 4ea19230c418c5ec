// What the site answered: success, a number to type into the browser, a refusal or a server error.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ConfirmCode } from '../../components/ConfirmCode.js';
import { Notice } from '../../components/Notice.js';
import { OutcomeDetails } from '../../components/OutcomeDetails.js';
import { Page } from '../../components/Page.js';
import { StatusPanel } from '../../components/StatusPanel.js';

function describeOutcome(t, { result, reason, httpStatus, confirmCode }, names) {
  if (confirmCode) {
    const message = t('signIn.confirmCode.message', names);
    return { icon: 'keypad-outline', title: t('signIn.confirmCode.title'), message };
  }
  if (result === 'ok') {
    const message = t('signIn.success.message', names);
    return { icon: 'checkmark', tone: 'good', title: t('signIn.success.title'), message };
  }
  const message = t(`outcome.reasons.${reason}`, { status: httpStatus });
  return { icon: 'close', tone: 'danger', title: t('signIn.failure'), message };
}

export function SignInResult({ host, account, outcome, isSending, onRetry }) {
  const { t } = useTranslation();
  const isSuccess = outcome.result === 'ok';
  const footer = (
    <>
      {outcome.reason === 'serverError' && (
        <Button label={t('common.retry')} isBusy={isSending} onPress={onRetry} />
      )}
      {outcome.result === 'rejected' && (
        <Button label={t('signIn.scanAgain')} onPress={() => router.replace('/scanner')} />
      )}
      <Button
        variant={isSuccess ? 'filled' : 'tinted'}
        label={t(isSuccess ? 'common.done' : 'common.close')}
        onPress={router.back}
      />
    </>
  );

  return (
    <Page title={t('signIn.title')} footer={footer}>
      <StatusPanel isResult {...describeOutcome(t, outcome, { host, login: account.login })}>
        {outcome.confirmCode && <ConfirmCode code={outcome.confirmCode} />}
        <OutcomeDetails outcome={outcome} host={host} account={account} />
        {!outcome.isLogged && <Notice tone="caution" message={t('signIn.notLogged')} />}
      </StatusPanel>
    </Page>
  );
}
