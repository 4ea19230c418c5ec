// Turns fingerprint unlock on or off after the PIN. Turning it off without knowing the PIN would lose the vault.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinEntry } from '../../components/PinEntry.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useScreenExit } from '../../hooks/useScreenExit.js';

export default function ToggleBiometrics() {
  const { t } = useTranslation();
  const { goBack } = useScreenExit();
  const { lock, settings } = useCore();
  const [isTurningOn] = useState(() => !settings.getState().biometricEnabled);

  async function applyChange(pin) {
    await lock.verifyPin(pin);
    await (isTurningOn ? lock.enableBiometrics(t('lock.enablePrompt')) : lock.disableBiometrics());
    goBack();
  }

  return (
    <PinEntry
      title={t('pin.confirmIdentity')}
      message={t(isTurningOn ? 'settings.biometrics.turnOn' : 'settings.biometrics.turnOff')}
      onSubmit={applyChange}
      onBack={router.back}
    />
  );
}
