// Lock: the PIN pad and the fingerprint prompt.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Button } from '../../components/Button.js';
import { PinEntry } from '../../components/PinEntry.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import ForgotPin from './ForgotPin.js';

export default function Lock() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const [hasForgottenPin, setHasForgottenPin] = useState(false);
  const showPinEntry = () => setHasForgottenPin(false);
  // Back must never reach the stack beneath the lock.
  useHardwareBack(hasForgottenPin ? showPinEntry : BackHandler.exitApp);

  if (hasForgottenPin) return <ForgotPin onBack={showPinEntry} />;
  return (
    <PinEntry
      title={t('lock.title')}
      message={t('lock.message')}
      confirmLabel={t('lock.unlock')}
      onSubmit={lock.unlockWithPin}
      onBiometrics={() => lock.unlockWithBiometrics(t('lock.biometricPrompt'))}
    >
      <Button
        variant="plain"
        isCompact
        label={t('forgotPin.title')}
        onPress={() => setHasForgottenPin(true)}
      />
    </PinEntry>
  );
}
