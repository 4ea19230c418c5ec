// The scanner as Account edit opens it: it returns the OTP key of a setup code.
import { useTranslation } from 'react-i18next';

import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { parseScannedCode } from '../../core/codes/parse.js';
import { getPrefilledAccount } from '../../core/codes/prefill.js';
import { AppError } from '../../core/errors.js';
import { CodeReader } from './CodeReader.js';

export default function ScannerForOtpKey() {
  const { t } = useTranslation();
  const { returnResult } = useScreenResult();

  function acceptText(text) {
    const code = parseScannedCode(text);
    if (code.kind !== 'otp') throw new AppError(code.reason ?? 'notOtpCode');
    returnResult(getPrefilledAccount(code).otp);
    return true;
  }

  return <CodeReader hint={t('scanner.keyHint')} onText={acceptText} />;
}
