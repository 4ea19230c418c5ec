// The generator's options, and the value last generated in each mode.
import { useState } from 'react';

import { useCore } from '../../contexts/CoreContext.js';
import { DEFAULT_PASSWORD_OPTIONS } from '../../core/generator/generator.js';

export function useGeneratedValue(mode) {
  const { generatePassword, generateOtpKey } = useCore().generator;
  const [options, setOptions] = useState(DEFAULT_PASSWORD_OPTIONS);
  const [password, setPassword] = useState(generatePassword);
  const [otpKey, setOtpKey] = useState(generateOtpKey);

  function changeOptions(changes) {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    setPassword(generatePassword(nextOptions));
  }

  function regenerateValue() {
    if (mode === 'otp') setOtpKey(generateOtpKey());
    else setPassword(generatePassword(options));
  }

  return { value: mode === 'otp' ? otpKey : password, options, changeOptions, regenerateValue };
}
