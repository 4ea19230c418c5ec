// Opens the share sheet, which cannot tell a save from a cancel, and so asks whether the file was kept.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/Card.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useToast } from '../../contexts/ToastContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useCoreState, useIsUnlocked } from '../../hooks/useCoreState.js';
import { useOnceWhen } from '../../hooks/useOnceWhen.js';
import { useScreenExit } from '../../hooks/useScreenExit.js';
import { playSuccessHaptic } from '../../utils/haptics.js';

export function KeepFile({ backup }) {
  const { t } = useTranslation();
  const { goBack } = useScreenExit();
  const { exporter } = useCore();
  const showToast = useToast();
  const [error, setError] = useState(null);
  const [wasShared, setWasShared] = useState(false);
  const isUnlocked = useIsUnlocked();
  const isInBackground = useCoreState('lock', 'isInBackground');

  const [shareBackup] = useAction(async () => {
    setError(null);
    await exporter.shareBackup(backup);
    setWasShared(true);
  }, setError);
  useOnceWhen(isUnlocked && !isInBackground, shareBackup);

  const [confirmKept, isSaving] = useAction(async () => {
    await exporter.confirmBackupKept(backup);
    playSuccessHaptic();
    goBack();
    showToast({ text: t('export.recorded'), tone: 'good' });
  });

  const footer = (
    <>
      <Button
        label={t('export.kept')}
        disabled={!wasShared}
        isBusy={isSaving}
        onPress={confirmKept}
      />
      <Button variant="tinted" label={t('export.shareAgain')} onPress={shareBackup} />
    </>
  );

  return (
    <Page title={t('export.title')} footer={footer}>
      <StatusPanel
        isResult
        icon="share-outline"
        title={t('export.question')}
        message={t('export.advice')}
      >
        <RowGroup>
          <Row
            icon="document-lock-outline"
            label={t('accounts.count', { count: backup.accountCount })}
            description={backup.name}
          />
        </RowGroup>
        <ErrorNotice error={error} />
      </StatusPanel>
    </Page>
  );
}
