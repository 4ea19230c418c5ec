// The root layout: the providers, the lock and one stack.
import { Stack } from 'expo-router';

import { DialogHost } from '../components/DialogHost.js';
import { ToastHost } from '../components/ToastHost.js';
import { AppearanceProvider } from '../contexts/AppearanceContext.js';
import { DialogProvider } from '../contexts/DialogContext.js';
import { ScreenResultProvider } from '../contexts/ScreenResultContext.js';
import { ToastProvider } from '../contexts/ToastContext.js';
import { TranslationProvider } from '../contexts/TranslationProvider.js';
import { HiddenWhileLocked, LockGate } from '../screens/LockGate.js';

export const unstable_settings = { anchor: '(tabs)' };

const renderScreenLayout = ({ children }) => <HiddenWhileLocked>{children}</HiddenWhileLocked>;

export default function RootLayout() {
  return (
    <TranslationProvider>
      <AppearanceProvider>
        <ToastProvider>
          <LockGate>
            <DialogProvider>
              <ScreenResultProvider>
                <DialogHost>
                  <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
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
