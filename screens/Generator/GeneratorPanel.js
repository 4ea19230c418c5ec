// The generated value with its actions, above the options of its mode.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionChip } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Inline } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { SecretText } from '../../components/SecretText.js';
import { useCopySecret } from '../../hooks/useCopySecret.js';
import { PasswordOptions } from './PasswordOptions.js';

/** `children` are further action chips. */
export function GeneratorPanel({ mode, generated, children }) {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  const { value, options, changeOptions, regenerateValue } = generated;

  return (
    <>
      <Card>
        <View role="group" aria-label={t('generator.value')} style={styles.value}>
          <SecretText value={value} variant="secret" isCentered />
        </View>
        <Inline wraps style={styles.actions}>
          <ActionChip
            icon="refresh-outline"
            label={t('generator.regenerate')}
            onPress={regenerateValue}
          />
          <ActionChip
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copySecret(value)}
          />
          {children}
        </Inline>
      </Card>
      {mode === 'otp' ? (
        <Notice message={t('generator.otpNote')} />
      ) : (
        <PasswordOptions options={options} onChange={changeOptions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the longest password, so that the slider does not move while it is dragged.
  value: { minHeight: 84, alignItems: 'center', justifyContent: 'center' },
  actions: { justifyContent: 'center' },
});
