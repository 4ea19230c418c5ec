// One sign-in event, with an icon and words for its result.
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../utils/formatText.js';
import { Row } from './Row.js';

export const RESULT_STYLES = {
  ok: { icon: 'checkmark-circle-outline', tone: 'good' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  network_error: { icon: 'warning-outline', tone: 'caution' },
  offline_shown: { icon: 'cloud-offline-outline', tone: 'accent' },
};

/** Without a `title`, the result is the row's label. */
export function EventRow({ event, title, time, onPress }) {
  const { t } = useTranslation();
  const { result, httpStatus, host } = event;
  const showsStatus = result !== 'ok' && httpStatus !== null;
  const resultText = joinDetails(t(`results.${result}`), showsStatus && String(httpStatus));
  const details = joinDetails(host, time);

  return (
    <Row
      {...RESULT_STYLES[result]}
      label={title ?? resultText}
      description={title ? `${resultText}\n${details}` : details}
      onPress={onPress}
    />
  );
}
