// Shows Setup, Lock or Recovery until the vault is unlocked. Lock covers the screens, which survive.
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/AppearanceContext.js';
import { CoverContext, useIsCovered } from '../contexts/CoverContext.js';
import { useCoreState } from '../hooks/useCoreState.js';
import Lock from './Lock/index.js';
import Recovery from './Recovery.js';
import Setup from './Setup/index.js';

const SCREENS_BY_STATUS = {
  setup: Setup,
  locked: Lock,
  keyMissing: Recovery,
  unavailable: Recovery,
};

SplashScreen.preventAutoHideAsync();

/** Wraps each stack screen, so that nothing beneath the lock can take keyboard focus. */
export function HiddenWhileLocked({ children }) {
  return <View style={useIsCovered() ? styles.removed : styles.fill}>{children}</View>;
}

export function LockGate({ children }) {
  const status = useCoreState('lock', 'status');
  const isInBackground = useCoreState('lock', 'isInBackground');
  const isCovered = status !== 'unlocked';
  const Cover = SCREENS_BY_STATUS[status];

  useEffect(() => {
    if (status !== 'starting') SplashScreen.hide();
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  // The screens also hide in the background: on return, a frame is drawn before auto-lock decides.
  return (
    <View style={[styles.fill, { backgroundColor: usePalette().page }]}>
      {(status === 'locked' || status === 'unlocked') && (
        <View
          aria-hidden={isCovered}
          collapsable={false}
          style={[styles.fill, (isCovered || isInBackground) && styles.invisible]}
        >
          <CoverContext value={isCovered}>{children}</CoverContext>
        </View>
      )}
      {Cover && (
        <View style={StyleSheet.absoluteFill}>
          <Cover />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  removed: { display: 'none' },
  invisible: { opacity: 0, pointerEvents: 'none' },
});
