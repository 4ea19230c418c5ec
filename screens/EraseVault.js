// The last question before the vault is erased, followed by the phone's own lock.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button.js';
import { ErrorNotice } from '../components/Notice.js';
import { Page } from '../components/Page.js';
import { StatusPanel } from '../components/StatusPanel.js';
import { useCore } from '../contexts/CoreContext.js';
import { useAction } from '../hooks/useAction.js';
import { useHardwareBack } from '../hooks/useHardwareBack.js';

export default function EraseVault({ onCancel }) {
  const { t } = useTranslation();
  const { lock } = useCore();
  const [error, setError] = useState(null);
  const [eraseVault, isBusy] = useAction(() => lock.eraseVault(t('erase.devicePrompt')), setError);
  useHardwareBack(onCancel);

  // Cancel takes the position of the button that led here, so a double tap cannot erase.
  const footer = (
    <>
      <Button tone="danger" label={t('erase.confirm')} isBusy={isBusy} onPress={eraseVault} />
      <Button variant="tinted" label={t('common.cancel')} onPress={onCancel} />
    </>
  );

  return (
    <Page onBack={onCancel} footer={footer}>
      <StatusPanel
        icon="trash-outline"
        tone="danger"
        title={t('erase.title')}
        message={t('erase.message')}
      >
        {error && <ErrorNotice error={error} />}
      </StatusPanel>
    </Page>
  );
}
