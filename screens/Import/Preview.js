// What an import will do, with the user's choices, before anything is written.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { ProgressPage } from '../../components/ProgressPage.js';
import { Spinner } from '../../components/Spinner.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { isPending } from '../../core/register/pending.js';
import { useExitBlock } from '../../hooks/useExitBlock.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { useVaultQuery } from '../../hooks/useVaultQuery.js';
import { getAccountName } from '../../utils/formatText.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { PreviewList } from './PreviewList.js';
import { PreviewSummary } from './PreviewSummary.js';

export function Preview({ content, format, onDone }) {
  const { t } = useTranslation();
  const { importer, vault } = useCore();
  const showDialog = useDialog();
  const task = useLongTask();
  const readPreview = useCallback(() => importer.previewImport(content), [content, importer]);
  const { data: preview, error } = useVaultQuery(readPreview);
  const [mode, setMode] = useState('merge');
  const [choices, setChoices] = useState({});
  useExitBlock(task.isRunning);
  const title = t('import.title');

  function confirmReplacement() {
    const { savedAccounts } = preview;
    const count = savedAccounts.length + (vault.getState().damage?.unreadableCount ?? 0);
    const names = savedAccounts.filter(isPending).map((account) => getAccountName(t, account));
    const paragraphs = [
      t('import.replace.message', { count }),
      names.length > 0 && t('import.replace.pending', { names: names.join(', ') }),
    ];
    return showDialog({
      title: t('import.replace.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      actions: [{ label: t('import.replace.confirm'), tone: 'danger' }],
    });
  }

  async function commitImport() {
    if (mode === 'replace' && !(await confirmReplacement())) return;
    await task.run(async ({ onProgress }) => {
      await importer.commitImport(preview, { mode, choices, onProgress });
      playSuccessHaptic();
      onDone();
    });
  }

  if (task.isRunning) {
    return <ProgressPage title={title} heading={t('import.saving')} percent={task.percent} />;
  }
  if (!preview) {
    return <Page title={title}>{error ? <ErrorNotice error={error} /> : <Spinner />}</Page>;
  }

  const footer = (
    <Button
      tone={mode === 'replace' ? 'danger' : 'accent'}
      label={t(`import.commit.${mode}`)}
      disabled={preview.incomingAccounts.length === 0}
      onPress={commitImport}
    />
  );

  return (
    <Page title={title} scrolls={false} footer={footer}>
      <PreviewList
        preview={preview}
        mode={mode}
        choices={choices}
        onChoose={(changes) => setChoices({ ...choices, ...changes })}
        header={
          <PreviewSummary
            preview={preview}
            format={format}
            mode={mode}
            onMode={setMode}
            error={task.error}
          />
        }
      />
    </Page>
  );
}
