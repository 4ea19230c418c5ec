// Export: the PIN or fingerprint, a passphrase, the encryption, and the share sheet.
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DamageNotice } from '../../components/DamageNotice.js';
import { FormField } from '../../components/FormField.js';
import { IdentityGate } from '../../components/IdentityGate.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { ProgressPage } from '../../components/ProgressPage.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { Text } from '../../components/Text.js';
import { MIN_PASSPHRASE_LENGTH } from '../../constants/limits.js';
import { useCore } from '../../contexts/CoreContext.js';
import { validatePassphraseForm } from '../../core/backup/passphraseForm.js';
import { useAccounts, useIsVaultOpen } from '../../hooks/useCoreState.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { createFormResolver } from '../../utils/forms.js';
import { KeepFile } from './KeepFile.js';

function ExportFlow() {
  const { t } = useTranslation();
  const { exporter } = useCore();
  const count = useAccounts().length;
  const isEmpty = useIsVaultOpen() && count === 0;
  const task = useLongTask();
  const [backup, setBackup] = useState(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { passphrase: '', repeatedPassphrase: '' },
    resolver: createFormResolver(validatePassphraseForm),
  });
  const title = t('export.title');

  const startExport = handleSubmit(({ passphrase }) =>
    task.run(async (options) => setBackup(await exporter.createBackup(passphrase, options))),
  );

  if (backup) return <KeepFile backup={backup} />;
  if (task.isRunning) {
    return (
      <ProgressPage
        title={title}
        heading={t('export.encrypting')}
        percent={task.percent}
        onCancel={task.cancel}
      />
    );
  }
  if (isEmpty) {
    return (
      <Page title={title}>
        <StatusPanel
          icon="archive-outline"
          title={t('export.empty.title')}
          message={t('export.empty.message')}
        />
      </Page>
    );
  }

  return (
    <Page title={title} footer={<Button label={t('export.start')} onPress={startExport} />}>
      <Text tone="secondaryText">{t('export.intro', { count })}</Text>
      <DamageNotice title={t('export.incomplete')} />
      <Card>
        <FormField
          control={control}
          name="passphrase"
          isSecret
          hint={t('export.passphraseHint', { limit: MIN_PASSPHRASE_LENGTH })}
        />
        <FormField
          control={control}
          name="repeatedPassphrase"
          isSecret
          returnKeyType="done"
          onSubmitEditing={() => startExport()}
        />
      </Card>
      <ErrorNotice error={task.error} />
      <Notice message={t('export.warning')} />
    </Page>
  );
}

export default function Export() {
  const { t } = useTranslation();
  return (
    <IdentityGate message={t('export.identity')}>
      <ExportFlow />
    </IdentityGate>
  );
}
