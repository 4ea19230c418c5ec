// The Scanlatch mark, alone or above the app's name.
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import markImage from '../assets/mark.png';
import { Column } from './Layout.js';
import { Text } from './Text.js';

export function AppMark({ size }) {
  return <Image source={markImage} aria-hidden style={{ width: size, height: size }} />;
}

export function AppIdentity({ caption }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.identity}>
      <AppMark size={88} />
      <Text variant="tabTitle" role="heading">
        {t('common.appName')}
      </Text>
      <Text tone="secondaryText" isCentered>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
