// Connects a Field or a SecretField to react-hook-form. A field's error is `{ code, params }`.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '../utils/describeError.js';
import { Field } from './Field.js';
import { SecretField } from './SecretField.js';

export function FormField({ control, name, isSecret, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const Input = isSecret ? SecretField : Field;

  return (
    <Input
      ref={ref}
      label={t(`fields.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={error && describeError(t, error)}
      {...fieldProps}
    />
  );
}
