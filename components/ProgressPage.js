// A screen for long work, with a progress bar and, where the work allows it, Cancel.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { usePalette } from '../contexts/AppearanceContext.js';
import { Button } from './Button.js';
import { Page } from './Page.js';
import { StatusPanel } from './StatusPanel.js';
import { Text } from './Text.js';

const BAR_HEIGHT = 8;

export function ProgressPage({ title, heading, percent, onCancel }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().hairline;
  const footer = onCancel && (
    <Button variant="tinted" label={t('common.cancel')} onPress={onCancel} />
  );

  return (
    <Page title={title} onBack={onCancel ?? null} footer={footer}>
      <StatusPanel isResult icon="hourglass-outline" title={heading} message={t('common.keepOpen')}>
        <View
          accessible
          role="progressbar"
          aria-label={heading}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <View aria-hidden style={styles.bar}>
            <ProgressBar animatedValue={percent / 100} style={[styles.bar, { backgroundColor }]} />
          </View>
        </View>
        <Text variant="caption" tone="secondaryText" isCentered aria-hidden>
          {t('common.percent', { percent })}
        </Text>
      </StatusPanel>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
