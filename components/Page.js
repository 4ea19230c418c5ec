// The frame of a stack screen: safe area, header, scrolling content and a footer for its main action.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../constants/theme.js';
import { Column } from './Layout.js';
import { PageHeader } from './PageHeader.js';
import { ScreenFrame } from './ScreenFrame.js';
import { ScrollContent } from './ScrollContent.js';

/** Pass `scrolls={false}` when the content is a list, and `onBack={null}` to leave out Back. */
export function Page({ title, onBack = router.back, action, footer, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <PageHeader title={title} onBack={onBack} action={action} />
      {scrolls ? <ScrollContent>{children}</ScrollContent> : children}
      <Column gap="sm" style={[footer && styles.footer, { marginBottom: insets.bottom }]}>
        {footer}
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
