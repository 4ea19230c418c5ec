// Replaces the app after a rendering error. It locks the vault and shows nothing of the error.
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button.js';
import { Page } from '../components/Page.js';
import { StatusPanel } from '../components/StatusPanel.js';
import { AppearanceProvider } from '../contexts/AppearanceContext.js';
import { useCore } from '../contexts/CoreContext.js';
import { TranslationProvider } from '../contexts/TranslationProvider.js';

function CrashPage({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Page onBack={null} footer={<Button label={t('crash.restart')} onPress={onRestart} />}>
      <StatusPanel
        isResult
        icon="bandage-outline"
        tone="caution"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Page>
  );
}

/** `retry` comes from expo-router, and mounts the root layout afresh. */
export default function Crash({ retry }) {
  const { lock } = useCore();
  useEffect(() => {
    lock.lockNow();
    SplashScreen.hide();
  }, [lock]);

  return (
    <TranslationProvider>
      <AppearanceProvider>
        <CrashPage onRestart={retry} />
      </AppearanceProvider>
    </TranslationProvider>
  );
}
