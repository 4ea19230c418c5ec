// The length slider and the character toggles.
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, RowGroup } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Inline } from '../../components/Layout.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../constants/limits.js';
import { SIZE, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../contexts/AppearanceContext.js';
import { CHARACTER_CLASS_NAMES } from '../../core/generator/generator.js';

function LengthCard({ length, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.lengthCard}>
      <Inline style={styles.lengthLabels}>
        <Text variant="label">{t('generator.length')}</Text>
        <Text variant="label" tone="accent">
          {length}
        </Text>
      </Inline>
      <Inline gap="xs">
        <IconButton
          icon="remove"
          label={t('generator.shorter')}
          disabled={length === MIN_PASSWORD_LENGTH}
          onPress={() => onChange(length - 1)}
        />
        <Slider
          accessibilityLabel={t('generator.length')}
          accessibilityValue={{ text: String(length) }}
          aria-valuemin={MIN_PASSWORD_LENGTH}
          aria-valuemax={MAX_PASSWORD_LENGTH}
          aria-valuenow={length}
          minimumValue={MIN_PASSWORD_LENGTH}
          maximumValue={MAX_PASSWORD_LENGTH}
          step={1}
          value={length}
          onValueChange={(value) => value !== length && onChange(value)}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.hairline}
          thumbTintColor={palette.accent}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('generator.longer')}
          disabled={length === MAX_PASSWORD_LENGTH}
          onPress={() => onChange(length + 1)}
        />
      </Inline>
    </Card>
  );
}

export function PasswordOptions({ options, onChange }) {
  const { t } = useTranslation();
  const enabledClasses = CHARACTER_CLASS_NAMES.filter((name) => options[name]);

  return (
    <>
      <LengthCard length={options.length} onChange={(length) => onChange({ length })} />
      <RowGroup>
        {[...CHARACTER_CLASS_NAMES, 'excludeLookAlikes'].map((name) => (
          <SwitchRow
            key={name}
            label={t(`generator.options.${name}`)}
            value={options[name]}
            disabled={enabledClasses.length === 1 && enabledClasses[0] === name}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  lengthCard: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  lengthLabels: { justifyContent: 'space-between' },
  slider: { flex: 1, height: SIZE.touchTarget },
});
