// A field whose text is masked until the user reveals it, and again after a lock.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useIsCovered } from '../contexts/CoverContext.js';
import { Field } from './Field.js';

// Android keyboards do not learn from a visible-password field. The default iOS keyboard would turn
// a typed ' or -- into a curly quote or a dash.
const REVEALED_KEYBOARD = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
  default: 'default',
});

export function SecretField({ label, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  if (useIsCovered() && isRevealed) setIsRevealed(false);

  const action = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: t(isRevealed ? 'common.hideValue' : 'common.showValue', { label }),
    onPress: () => setIsRevealed(!isRevealed),
  };

  // The oneTimeCode content type keeps iOS from offering to save the value in its own keychain.
  return (
    <Field
      label={label}
      action={action}
      isMonospace
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? REVEALED_KEYBOARD : 'default'}
      textContentType="oneTimeCode"
      {...fieldProps}
    />
  );
}
