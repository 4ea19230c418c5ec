// Cancel and Send, side by side and equally easy to reach.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Inline } from './Layout.js';

export function SendButtons({ onSend, canSend, isSending }) {
  const { t } = useTranslation();
  return (
    <Inline gap="md" wraps>
      <Button
        variant="tinted"
        label={t('common.cancel')}
        disabled={isSending}
        onPress={router.back}
        style={styles.button}
      />
      <Button
        label={t('common.send')}
        disabled={!canSend}
        isBusy={isSending}
        onPress={onSend}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '46%' },
});
