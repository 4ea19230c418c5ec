// Import: a picked file or scanned codes, a passphrase if needed, the preview, and the result.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressPage } from '../../components/ProgressPage.js';
import { useCore } from '../../contexts/CoreContext.js';
import { identifyText } from '../../core/importers/index.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { useOnceWhen } from '../../hooks/useOnceWhen.js';
import { useScan } from '../../hooks/useScan.js';
import { ChooseFile } from './ChooseFile.js';
import { EnterPassphrase } from './EnterPassphrase.js';
import { ImportDone } from './ImportDone.js';
import { Preview } from './Preview.js';

export default function Import() {
  const { t } = useTranslation();
  const { importer } = useCore();
  const scan = useScan();
  const task = useLongTask();
  const [step, setStep] = useState({ name: 'choose' });

  /** `leavesPlainCopy` is true when an unencrypted file or photo remains with the user. */
  async function readSource({ source, passphrase, leavesPlainCopy }, options) {
    const content = await importer.readSource(source, passphrase, options);
    setStep({ name: 'preview', content, format: source.format, leavesPlainCopy });
  }

  function openFile(source) {
    return task.run(async (options) => {
      if (source.needsPassphrase) setStep({ name: 'passphrase', source });
      else await readSource({ source, leavesPlainCopy: true }, options);
    });
  }

  useOnceWhen(scan?.code.kind === 'import', () => {
    const leavesPlainCopy = scan.source === 'photo';
    task.run((options) =>
      readSource({ source: identifyText(scan.code.text), leavesPlainCopy }, options),
    );
  });

  if (task.isRunning) {
    return (
      <ProgressPage
        title={t('import.title')}
        heading={t('import.reading')}
        percent={task.percent}
        onCancel={task.cancel}
      />
    );
  }
  switch (step.name) {
    case 'passphrase':
      return (
        <EnterPassphrase
          format={step.source.format}
          error={task.error}
          onSubmit={(passphrase) =>
            task.run((options) => readSource({ ...step, passphrase }, options))
          }
        />
      );
    case 'preview':
      return (
        <Preview
          content={step.content}
          format={step.format}
          onDone={() => setStep({ name: 'done', leavesPlainCopy: step.leavesPlainCopy })}
        />
      );
    case 'done':
      return <ImportDone leavesPlainCopy={step.leavesPlainCopy} />;
    default:
      return <ChooseFile readError={task.error} onSource={openFile} />;
  }
}
