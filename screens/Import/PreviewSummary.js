// The top of the preview: the counts, and the choice between merging and replacing.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ChoiceList } from '../../components/ChoiceList.js';
import { Column, Inline } from '../../components/Layout.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/theme.js';

const MODES = ['merge', 'replace'];

export function PreviewSummary({ preview, format, mode, onMode, error }) {
  const { t } = useTranslation();
  const { newAccounts, identicalAccounts, conflicts, skipped, pairs } = preview;
  const counts = t('import.counts', {
    added: t('import.newCount', { count: newAccounts.length }),
    duplicates: t('import.duplicateCount', { count: identicalAccounts.length + conflicts.length }),
  });
  const modeOptions = MODES.map((value) => ({
    value,
    label: t(`import.modes.${value}.title`),
    description: t(`import.modes.${value}.message`),
  }));

  return (
    <Column gap="lg" style={styles.summary}>
      <ErrorNotice error={error} />
      <Card>
        <Text variant="title" role="heading">
          {counts}
        </Text>
        <Inline wraps>
          <Badge icon="document-outline" tone="accent" label={format} />
          {mode === 'merge' && pairs.length > 0 && (
            <Badge
              icon="git-merge-outline"
              tone="good"
              label={t('import.pairCount', { count: pairs.length })}
            />
          )}
          {skipped.length > 0 && (
            <Badge
              icon="warning-outline"
              tone="caution"
              label={t('import.skippedCount', { count: skipped.length })}
            />
          )}
        </Inline>
      </Card>
      <ChoiceList
        label={t('import.mode')}
        options={modeOptions}
        selectedValue={mode}
        onSelect={onMode}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACE.md },
});
