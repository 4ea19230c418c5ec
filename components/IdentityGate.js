// Asks for the PIN or the fingerprint before it shows its children.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCore } from '../contexts/CoreContext.js';
import { PinEntry } from './PinEntry.js';

export function IdentityGate({ message, children }) {
  const { t } = useTranslation();
  const { lock } = useCore();
  const [isVerified, setIsVerified] = useState(false);
  const markVerified = () => setIsVerified(true);

  if (isVerified) return children;
  return (
    <PinEntry
      title={t('pin.confirmIdentity')}
      message={message}
      onSubmit={(pin) => lock.verifyPin(pin).then(markVerified)}
      onBiometrics={() => lock.verifyBiometrics(t('pin.confirmIdentity')).then(markVerified)}
      onBack={router.back}
    />
  );
}
