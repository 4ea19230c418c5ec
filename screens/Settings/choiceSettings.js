// The settings that offer a list of choices: their values, and how each value is worded.
import { AUTO_LOCK_MINUTES_OPTIONS, CLIPBOARD_SECONDS_OPTIONS } from '../../constants/timings.js';
import { APPEARANCES, SORT_ORDERS } from '../../core/settings/settings.js';
import { LANGUAGES } from '../../locales/index.js';

export const CHOICE_SETTINGS = {
  autoLockMinutes: {
    values: AUTO_LOCK_MINUTES_OPTIONS,
    getLabel: (t, count) =>
      t(count === 0 ? 'settings.autoLockMinutes.immediately' : 'settings.autoLockMinutes.after', {
        count,
      }),
  },
  clipboardClearSec: {
    values: CLIPBOARD_SECONDS_OPTIONS,
    getLabel: (t, count) => t('settings.clipboardClearSec.after', { count }),
  },
  appearance: {
    values: APPEARANCES,
    getLabel: (t, value) => t(`settings.appearance.${value}`),
  },
  language: {
    values: ['system', ...Object.keys(LANGUAGES)],
    getLabel: (t, code) => LANGUAGES[code]?.name ?? t('settings.language.system'),
  },
  sortOrder: {
    values: SORT_ORDERS,
    getLabel: (t, value) => t(`settings.sortOrder.${value}`),
  },
};
