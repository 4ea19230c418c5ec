// The first step of Import: one button for every kind of file.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/Card.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useAction } from '../../hooks/useAction.js';

export function ChooseFile({ readError, onSource }) {
  const { t } = useTranslation();
  const { importer } = useCore();
  const [pickError, setPickError] = useState(null);

  const [pickFile, isPicking] = useAction(async () => {
    const source = await importer.pickSource();
    if (source) await onSource(source);
  }, setPickError);

  return (
    <Page
      title={t('import.title')}
      footer={
        <Button
          icon="document-outline"
          label={t('import.chooseFile')}
          isBusy={isPicking}
          onPress={pickFile}
        />
      }
    >
      <ErrorNotice error={pickError ?? readError} />
      <StatusPanel
        icon="download-outline"
        title={t('import.heading')}
        message={t('import.message')}
      >
        <RowGroup>
          <Row
            icon="scan-outline"
            label={t('import.transfer.title')}
            description={t('import.transfer.message')}
            onPress={() => router.replace('/scanner')}
          />
          <Row
            icon="help-circle-outline"
            tone="good"
            label={t('import.guide.link')}
            onPress={() => router.navigate('/import/guide')}
          />
        </RowGroup>
      </StatusPanel>
    </Page>
  );
}
