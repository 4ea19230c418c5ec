// Provides i18next in the language of the setting or, by default, of the phone.
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useSetting } from '../hooks/useCoreState.js';
import { createTranslator, selectLanguage } from '../locales/index.js';

export function TranslationProvider({ children }) {
  const systemLanguages = useLocales().map((locale) => locale.languageCode);
  const language = selectLanguage([useSetting('language'), ...systemLanguages]);
  const translator = useMemo(() => createTranslator(language), [language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
