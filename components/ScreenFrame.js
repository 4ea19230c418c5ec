// The outermost view of a screen: the page colour, the top inset and room for the keyboard.
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../contexts/AppearanceContext.js';

// Neither iOS nor Android's edge-to-edge window resizes for the keyboard.
export function ScreenFrame({ children }) {
  const style = {
    flex: 1,
    backgroundColor: usePalette().page,
    paddingTop: useSafeAreaInsets().top,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
