// The frame of a stack screen: safe area, header, scrolling content and a footer for its main action.
import { router } from 'expo-router';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../constants/theme.js';
import { usePalette } from '../contexts/AppearanceContext.js';
import { Column } from './Layout.js';
import { PageHeader } from './PageHeader.js';
import { ScrollContent } from './ScrollContent.js';

/** Pass `scrolls={false}` when the content is a list, and `onBack={null}` to leave out Back. */
export function Page({ title, onBack = router.back, action, footer, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  const frame = { backgroundColor: usePalette().page, paddingTop: insets.top };

  // Android's edge-to-edge window does not resize for the keyboard. On iOS, ScrollContent insets itself.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.page, frame]}
    >
      <PageHeader title={title} onBack={onBack} action={action} />
      {scrolls ? <ScrollContent>{children}</ScrollContent> : children}
      <Column gap="sm" style={[footer && styles.footer, { marginBottom: insets.bottom }]}>
        {footer}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
