// A row with an on/off switch.
import { Switch } from 'react-native-paper';

import { Row } from './Row.js';

export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const control = (
    <Switch
      aria-label={rowProps.label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
    />
  );
  return <Row {...rowProps} trailing={control} />;
}
