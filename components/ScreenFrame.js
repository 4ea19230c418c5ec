// The outermost view of a screen: the page colour, the top inset and room for the keyboard.
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../contexts/AppearanceContext.js';

// Android's edge-to-edge window does not resize for the keyboard. On iOS, scroll views inset themselves.
export function ScreenFrame({ children }) {
  const style = {
    flex: 1,
    backgroundColor: usePalette().page,
    paddingTop: useSafeAreaInsets().top,
  };
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
