// What is left when the PIN is forgotten: the fingerprint and an export, or an erase and an import.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useSetting } from '../../hooks/useCoreState.js';
import EraseVault from '../EraseVault.js';

export default function ForgotPin({ onBack }) {
  const { t } = useTranslation();
  const biometricEnabled = useSetting('biometricEnabled');
  const [isErasing, setIsErasing] = useState(false);
  if (isErasing) return <EraseVault onCancel={() => setIsErasing(false)} />;

  const footer = (
    <>
      <Button label={t('common.tryAgain')} onPress={onBack} />
      <Button
        variant="tinted"
        tone="danger"
        label={t('forgotPin.erase')}
        onPress={() => setIsErasing(true)}
      />
    </>
  );

  return (
    <Page onBack={onBack} footer={footer}>
      <StatusPanel
        icon="keypad-outline"
        title={t('forgotPin.title')}
        message={t('forgotPin.message')}
      >
        {biometricEnabled && <Notice message={t('forgotPin.biometricHint')} />}
      </StatusPanel>
    </Page>
  );
}
