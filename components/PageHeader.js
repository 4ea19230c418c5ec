// The bar at the top of a stack screen: Back, the title and one action.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';

export function PageHeader({ title, onBack, action }) {
  const { t } = useTranslation();
  return (
    <Inline style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="chevron-back" label={t('common.back')} size={26} onPress={onBack} />
        )}
      </View>
      {title && (
        <Text variant="header" role="heading" isCentered>
          {title}
        </Text>
      )}
      <View style={styles.side}>{action}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.control,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
  },
  side: { width: SIZE.touchTarget },
});
