// A labelled activity indicator that fills the free space.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';

export function Spinner() {
  const { t } = useTranslation();
  const color = usePalette().accent;
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={color}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
});
