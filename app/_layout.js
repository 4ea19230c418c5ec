// The root layout: the providers, the lock and one stack.
import { Stack } from 'expo-router';

import { DialogHost } from '../components/DialogHost.js';
import { ToastHost } from '../components/ToastHost.js';
import { AppearanceProvider } from '../contexts/AppearanceContext.js';
import { DialogProvider } from '../contexts/DialogContext.js';
import { ScreenResultProvider } from '../contexts/ScreenResultContext.js';
import { ToastProvider } from '../contexts/ToastContext.js';
import { TranslationProvider } from '../contexts/TranslationProvider.js';
import { useLinkOpener, useLinkReceiver } from '../hooks/useLinks.js';
import { HiddenWhileLocked, LockGate } from '../screens/LockGate.js';

export { default as ErrorBoundary } from '../screens/Crash.js';

export const unstable_settings = { anchor: '(tabs)' };

const renderScreenLayout = ({ children }) => <HiddenWhileLocked>{children}</HiddenWhileLocked>;

function RootStack() {
  useLinkOpener();
  return <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />;
}

export default function RootLayout() {
  useLinkReceiver();
  return (
    <TranslationProvider>
      <AppearanceProvider>
        <ToastProvider>
          <LockGate>
            <DialogProvider>
              <ScreenResultProvider>
                <DialogHost>
                  <RootStack />
                </DialogHost>
                <ToastHost />
              </ScreenResultProvider>
            </DialogProvider>
          </LockGate>
        </ToastProvider>
      </AppearanceProvider>
    </TranslationProvider>
  );
}
