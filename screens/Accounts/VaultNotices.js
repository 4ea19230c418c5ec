// What the vault needs the user to know, above the list: damage, the PIN reminder, an outdated backup.
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionChip } from '../../components/Button.js';
import { DamageNotice } from '../../components/DamageNotice.js';
import { Icon } from '../../components/Icon.js';
import { Column } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../contexts/AppearanceContext.js';
import { useCore } from '../../contexts/CoreContext.js';
import { hasUnexportedChanges } from '../../core/backup/exporter.js';
import { useAction } from '../../hooks/useAction.js';
import { useAccounts, useCoreState } from '../../hooks/useCoreState.js';

function PinReminder() {
  const { t } = useTranslation();
  const [postpone] = useAction(useCore().pinReminder.postpone);
  return (
    <Notice title={t('pinPractice.reminder')} message={t('pinPractice.message')}>
      <ActionChip
        variant="filled"
        label={t('pinPractice.start')}
        onPress={() => router.navigate('/pin-practice')}
      />
      <ActionChip variant="plain" label={t('common.notNow')} onPress={postpone} />
    </Notice>
  );
}

function BackupReminder() {
  const { t } = useTranslation();
  const backgroundColor = usePalette().field;
  return (
    <Touchable
      onPress={() => router.navigate('/export')}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name="archive-outline" size={18} />
      <Column isFlexible>
        <Text variant="note" tone="secondaryText">
          {t('backup.reminder')}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

export function VaultNotices({ style }) {
  const { t } = useTranslation();
  const { settings, pinReminder } = useCore();
  const damage = useCoreState('vault', 'damage');
  const metadata = useCoreState('vault', 'metadata');
  const needsBackup = useAccounts().length > 0 && hasUnexportedChanges(metadata);
  const isPinReminderDue = useSyncExternalStore(settings.subscribe, pinReminder.isDue);
  if (!damage && !isPinReminderDue && !needsBackup) return null;

  return (
    <Column gap="sm" style={style}>
      <DamageNotice>
        {damage?.isWritable && (
          <ActionChip
            variant="filled"
            tone="danger"
            label={t('damage.restore')}
            onPress={() => router.navigate('/import')}
          />
        )}
      </DamageNotice>
      {isPinReminderDue && <PinReminder />}
      {needsBackup && <BackupReminder />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
  },
});
