// The app's languages, and the i18next instance for one of them.
import 'intl-pluralrules';

import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { zhCN } from 'date-fns/locale/zh-CN';
import { createInstance } from 'i18next';

import english from './en/index.js';
import spanish from './es/index.js';
import japanese from './ja/index.js';
import korean from './ko/index.js';
import chinese from './zh/index.js';

const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = {
  en: { name: 'English', translation: english, dateLocale: enUS },
  ko: { name: '한국어', translation: korean, dateLocale: ko },
  ja: { name: '日本語', translation: japanese, dateLocale: ja },
  zh: { name: '简体中文', translation: chinese, dateLocale: zhCN },
  es: { name: 'Español', translation: spanish, dateLocale: es },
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
