// The search box above a list.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';
import { Icon } from './Icon.js';
import { TextBox } from './TextBox.js';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const clearAction = {
    icon: 'close-circle',
    label: t('common.clearSearch'),
    onPress: () => onChangeText(''),
  };

  return (
    <View style={styles.container}>
      <TextBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        action={value ? clearAction : undefined}
        maxFontSizeMultiplier={1.5}
        outlineColor={palette.hairline}
        contentStyle={styles.text}
        style={{ height: SIZE.search, backgroundColor: palette.card }}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  text: { paddingHorizontal: SIZE.touchTarget, paddingLeft: SIZE.touchTarget },
  icon: { position: 'absolute', left: SPACE.lg - 2, pointerEvents: 'none' },
});
