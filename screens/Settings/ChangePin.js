// Change PIN: the current PIN, then the new one twice.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '../../components/NewPinEntry.js';
import { PinEntry } from '../../components/PinEntry.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useIsCovered } from '../../contexts/CoverContext.js';
import { useToast } from '../../contexts/ToastContext.js';
import { useScreenExit } from '../../hooks/useScreenExit.js';
import { playSuccessHaptic } from '../../utils/haptics.js';

export default function ChangePin() {
  const { t } = useTranslation();
  const { goBack } = useScreenExit();
  const { lock } = useCore();
  const showToast = useToast();
  const [currentPin, setCurrentPin] = useState(null);
  // The PIN opens the vault, so it does not stay in memory beneath the lock.
  if (useIsCovered() && currentPin) setCurrentPin(null);

  async function changePin(newPin) {
    await lock.changePin(currentPin, newPin);
    playSuccessHaptic();
    goBack();
    showToast({ text: t('changePin.done'), tone: 'good' });
  }

  if (currentPin) return <NewPinEntry onChosen={changePin} onBack={router.back} />;
  return (
    <PinEntry
      title={t('changePin.current.title')}
      message={t('changePin.current.message')}
      onSubmit={(pin) => lock.verifyPin(pin).then(() => setCurrentPin(pin))}
      onBack={router.back}
    />
  );
}
