// Dates and times in the app's language.
import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { LANGUAGES } from '../locales/index.js';

const getOptions = (language) => ({ locale: LANGUAGES[language].dateLocale, addSuffix: true });

export const formatDateTime = (date, language) => format(date, 'PPp', getOptions(language));
export const formatTime = (date, language) => format(date, 'p', getOptions(language));
export const formatTimeAgo = (date, language) => formatDistanceToNow(date, getOptions(language));

export function formatDay(t, date, language) {
  if (isToday(date)) return t('activity.today');
  return isYesterday(date) ? t('activity.yesterday') : format(date, 'PPP', getOptions(language));
}
