// Applies the light or dark palette to the app, react-native-paper, the navigator and the status bar.
import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { PALETTES } from '../constants/theme.js';
import { useSetting } from '../hooks/useCoreState.js';

const SchemeContext = createContext('light');

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} aria-hidden />,
};

function createPaperTheme(scheme) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  const levels = Object.keys(base.colors.elevation);
  const colors = {
    ...base.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: palette.field,
    onSurface: palette.text,
    onSurfaceVariant: palette.secondaryText,
    inverseSurface: palette.card,
    inverseOnSurface: palette.text,
    inversePrimary: palette.accent,
    outline: palette.hairline,
    outlineVariant: palette.hairline,
    error: palette.danger,
    backdrop: palette.backdrop,
    elevation: {
      ...Object.fromEntries(levels.map((level) => [level, palette.card])),
      level0: 'transparent',
    },
  };
  return { ...base, colors };
}

function createNavigationTheme(scheme) {
  const { accent, page, card, text, hairline, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: accent,
      background: page,
      card,
      text,
      border: hairline,
      notification: danger,
    },
  };
}

export function AppearanceProvider({ children }) {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </PaperProvider>
    </SchemeContext>
  );
}

export const useScheme = () => useContext(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];

/** Returns the translucent background that goes with the palette colour named `tone`. */
export function useTint(tone) {
  const palette = usePalette();
  return palette[tone] + palette.tintAlpha;
}
