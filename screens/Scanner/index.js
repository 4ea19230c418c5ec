// Scanner: classifies each code and opens the screen for its kind.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCore } from '../../contexts/CoreContext.js';
import { AppError } from '../../core/errors.js';
import { getScanRoute } from '../../utils/routes.js';
import { CodeReader } from './CodeReader.js';

export default function Scanner() {
  const { t } = useTranslation();
  const { inbox } = useCore();

  function acceptText(text, source) {
    const scan = inbox.submit(text, source);
    if (scan.code.kind === 'unknown') throw new AppError(scan.code.reason);
    router.replace(getScanRoute(scan));
    return true;
  }

  return <CodeReader hint={t('scanner.hint')} onText={acceptText} />;
}
