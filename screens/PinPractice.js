// Lets a fingerprint user practise the PIN, and leads one who has forgotten it to an export.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button.js';
import { PinEntry } from '../components/PinEntry.js';
import { useCore } from '../contexts/CoreContext.js';
import { useDialog } from '../contexts/DialogContext.js';
import { useToast } from '../contexts/ToastContext.js';
import { useScreenExit } from '../hooks/useScreenExit.js';

export default function PinPractice() {
  const { t } = useTranslation();
  const { goBack } = useScreenExit();
  const { lock } = useCore();
  const showDialog = useDialog();
  const showToast = useToast();

  async function checkPin(pin) {
    await lock.verifyPin(pin);
    goBack();
    showToast({ text: t('pinPractice.done'), tone: 'good' });
  }

  async function offerExport() {
    const isAccepted = await showDialog({
      title: t('pinPractice.forgotten.title'),
      message: t('pinPractice.forgotten.message'),
      actions: [{ label: t('export.title') }],
    });
    if (isAccepted) router.replace('/export');
  }

  return (
    <PinEntry
      title={t('pinPractice.title')}
      message={t('pinPractice.message')}
      onSubmit={checkPin}
      onBack={router.back}
    >
      <Button
        variant="plain"
        isCompact
        label={t('pinPractice.forgotten.action')}
        onPress={offerExport}
      />
    </PinEntry>
  );
}
