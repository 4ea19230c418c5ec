// Draws the current dialog over `children`, inside the app and so beneath the lock.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useCurrentDialog } from '../contexts/DialogContext.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

const MAX_HEIGHT_RATIO = 0.8;

function DialogCard({ dialog: { title, message, actions, cancelLabel, close } }) {
  const { t } = useTranslation();
  // Not a percentage: on iOS, Paper would resolve that against the dialog's own height.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  useAnnouncement(`${title} ${message}`);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog visible onDismiss={() => close(null)} style={[styles.dialog, { maxHeight }]}>
      <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text variant="header" role="heading" isCentered>
          {title}
        </Text>
        <Text tone="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
        {actions.map(({ label, tone, value = true }, index) => (
          <Button
            key={label}
            label={label}
            tone={tone}
            variant={index === 0 ? 'filled' : 'tinted'}
            onPress={() => close(value)}
          />
        ))}
        <Button
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => close(null)}
        />
      </ScrollView>
    </Dialog>
  );
}

export function DialogHost({ children }) {
  const dialog = useCurrentDialog();
  return (
    <>
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {dialog && <DialogCard key={dialog.title} dialog={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  dialog: { borderRadius: RADIUS.chip },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  message: { marginBottom: SPACE.md },
});
