// The code that a site asks to have typed into the browser that showed its QR code.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from './Card.js';
import { Notice } from './Notice.js';
import { Text } from './Text.js';

export function ConfirmCode({ code }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text variant="code" isMonospace isCentered style={styles.code}>
          {code}
        </Text>
      </Card>
      <Notice tone="caution" message={t('signIn.confirmCode.warning')} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 44, lineHeight: 56, letterSpacing: 6 },
});
