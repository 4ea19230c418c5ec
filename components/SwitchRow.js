// A row with an on/off switch. The whole row is the touch target.
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row } from './Row.js';

export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const control = (
    <Switch
      accessibilityLabel={rowProps.label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
    />
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => !disabled && onChange(!value)}>
      <Row {...rowProps} trailing={control} />
    </Pressable>
  );
}
