// Draws the current toast as a card at the top, clear of the keyboard and the main buttons.
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE } from '../constants/theme.js';
import { TOAST_DURATION_MS } from '../constants/timings.js';
import { usePalette } from '../contexts/AppearanceContext.js';
import { useIsCovered } from '../contexts/CoverContext.js';
import { useCurrentToast, useToast } from '../contexts/ToastContext.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { IconTile } from './IconTile.js';
import { Inline } from './Layout.js';
import { ICONS_BY_TONE } from './Notice.js';
import { Text } from './Text.js';

export function ToastHost() {
  const toast = useCurrentToast();
  const showToast = useToast();
  const borderColor = usePalette().hairline;
  const top = useSafeAreaInsets().top + SIZE.control;
  useAnnouncement(toast?.text);
  if (useIsCovered() || !toast) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Snackbar
        key={toast.text}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => showToast(null)}
        pointerEvents="none"
        wrapperStyle={{ top }}
        style={[styles.card, { borderColor }]}
      >
        <Inline gap="md" role="alert">
          <IconTile icon={ICONS_BY_TONE[toast.tone]} tone={toast.tone} />
          <Text variant="note">{toast.text}</Text>
        </Inline>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  card: { borderRadius: RADIUS.row, borderWidth: StyleSheet.hairlineWidth },
});
