// Offers fingerprint unlock at the end of Setup.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useAction } from '../../hooks/useAction.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';

export default function BiometricOffer({ onAnswer, onBack }) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const [submitAnswer, isBusy] = useAction(onAnswer, setError);
  useHardwareBack(onBack);

  const footer = (
    <>
      <Button label={t('pin.useBiometrics')} disabled={isBusy} onPress={() => submitAnswer(true)} />
      <Button
        variant="plain"
        label={t('common.notNow')}
        disabled={isBusy}
        onPress={() => submitAnswer(false)}
      />
    </>
  );

  return (
    <Page onBack={onBack} footer={footer}>
      <StatusPanel
        icon="finger-print"
        title={t('setup.biometrics.title')}
        message={t('setup.biometrics.message')}
      >
        {error && <ErrorNotice error={error} />}
      </StatusPanel>
    </Page>
  );
}
