// Setup: the welcome, a PIN entered twice, and the offer of fingerprint unlock.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '../../components/NewPinEntry.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useToast } from '../../contexts/ToastContext.js';
import { didSucceed } from '../../core/async.js';
import BiometricOffer from './BiometricOffer.js';
import Welcome from './Welcome.js';

export default function Setup() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const showToast = useToast();
  const [hasStarted, setHasStarted] = useState(false);
  const [chosenPin, setChosenPin] = useState(null);

  async function acceptPin(pin) {
    if (await lock.isBiometricAvailable()) setChosenPin(pin);
    else await lock.createVault(pin);
  }

  async function finishSetup(usesBiometrics) {
    await lock.createVault(chosenPin);
    if (usesBiometrics && !(await didSucceed(lock.enableBiometrics(t('lock.enablePrompt'))))) {
      showToast({ text: t('setup.biometrics.failed'), tone: 'caution' });
    }
  }

  if (!hasStarted) return <Welcome onStart={() => setHasStarted(true)} />;
  if (chosenPin) return <BiometricOffer onAnswer={finishSetup} onBack={() => setChosenPin(null)} />;
  return <NewPinEntry onChosen={acceptPin} onBack={() => setHasStarted(false)} />;
}
