// The app's languages, and the i18next instance for one of them.
import 'intl-pluralrules';

import { enUS } from 'date-fns/locale/en-US';
import { createInstance } from 'i18next';

import en from './en/index.js';

const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = {
  en: { name: 'English', translation: en, dateLocale: enUS },
};

/** Returns the first of `preferredCodes` that the app is translated into. */
export function selectLanguage(preferredCodes) {
  return preferredCodes.find((code) => Object.keys(LANGUAGES).includes(code)) ?? DEFAULT_LANGUAGE;
}

export function createTranslator(language = DEFAULT_LANGUAGE) {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: { translation: LANGUAGES[language].translation } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
