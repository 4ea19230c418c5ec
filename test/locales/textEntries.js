// Lists the texts of a language as flat entries.
import { LANGUAGES } from '../../locales/index.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) => {
    if (typeof value !== 'string') return flattenTexts(value, `${prefix}${name}.`);
    const [key, pluralCategory] = `${prefix}${name}`.split(PLURAL_SUFFIX);
    return [{ key, pluralCategory, text: value }];
  });
}

/** Returns `{ key, pluralCategory, text }` for each text. `key` is the argument that t() takes. */
export function getTextEntries(language) {
  return flattenTexts(LANGUAGES[language].translation);
}

export function getUniqueKeys(entries) {
  return [...new Set(entries.map(({ key }) => key))].sort();
}
