// Recovery: the stored vault has no key, or storage cannot be read. Nothing is erased unasked.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button.js';
import { NewPinEntry } from '../components/NewPinEntry.js';
import { Notice } from '../components/Notice.js';
import { Page } from '../components/Page.js';
import { StatusPanel } from '../components/StatusPanel.js';
import { useCore } from '../contexts/CoreContext.js';
import { useAction } from '../hooks/useAction.js';
import { useCoreState, useSetting } from '../hooks/useCoreState.js';
import EraseVault from './EraseVault.js';

export default function Recovery() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const status = useCoreState('lock', 'status');
  const hasBiometricCopy = useSetting('biometricEnabled') && status === 'keyMissing';
  const [step, setStep] = useState('explanation');
  const [hasRetried, setHasRetried] = useState(false);
  const showExplanation = () => setStep('explanation');

  const [retry, isRetrying] = useAction(async () => {
    await lock.initialize();
    setHasRetried(true);
  });

  if (step === 'erase') return <EraseVault onCancel={showExplanation} />;
  if (step === 'newPin') {
    const recoverVault = (pin) => lock.recoverWithBiometrics(t('lock.biometricPrompt'), pin);
    return <NewPinEntry onChosen={recoverVault} onBack={showExplanation} />;
  }

  const footer = (
    <>
      {hasBiometricCopy && (
        <Button
          icon="finger-print"
          label={t('recovery.useBiometrics')}
          onPress={() => setStep('newPin')}
        />
      )}
      <Button
        variant={hasBiometricCopy ? 'tinted' : 'filled'}
        label={t('common.tryAgain')}
        isBusy={isRetrying}
        onPress={retry}
      />
      <Button variant="tinted" label={t('recovery.restore')} onPress={() => setStep('erase')} />
    </>
  );

  return (
    <Page onBack={null} footer={footer}>
      <StatusPanel
        icon="help-buoy-outline"
        tone="caution"
        title={t(`recovery.${status}.title`)}
        message={t(`recovery.${status}.message`)}
      >
        {hasRetried && !isRetrying && <Notice tone="caution" message={t('recovery.unchanged')} />}
      </StatusPanel>
    </Page>
  );
}
