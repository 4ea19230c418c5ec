// Asks for a new PIN twice.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../constants/limits.js';
import { AppError } from '../core/errors.js';
import { useHardwareBack } from '../hooks/useHardwareBack.js';
import { PinEntry } from './PinEntry.js';

export function NewPinEntry({ onChosen, onBack }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const step = firstPin === null ? 'choose' : 'repeat';
  const goBack = firstPin === null ? onBack : () => setFirstPin(null);
  useHardwareBack(goBack);

  async function submitPin(pin) {
    if (firstPin === null) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      await onChosen(pin);
    } else {
      setFirstPin(null);
      throw new AppError('pinMismatch');
    }
  }

  return (
    <PinEntry
      title={t(`pin.${step}.title`)}
      message={t(`pin.${step}.message`, { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })}
      onSubmit={submitPin}
      onBack={goBack}
    />
  );
}
