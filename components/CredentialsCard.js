// An account's login, password and one-time code, each ready to copy.
import { useTranslation } from 'react-i18next';

import { useCopySecret } from '../hooks/useCopySecret.js';
import { RowGroup } from './Card.js';
import { OtpCode } from './OtpCode.js';
import { SecretRow } from './SecretRow.js';
import { ValueRow } from './ValueRow.js';

export function CredentialsCard({ account, revealsOnHold }) {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  const { login, password, otp } = account;
  if (!login && !password && !otp) return null;

  return (
    <RowGroup>
      {login !== '' && <ValueRow label={t('fields.login')} value={login} onCopy={copySecret} />}
      {password !== '' && (
        <SecretRow label={t('fields.password')} value={password} revealsOnHold={revealsOnHold} />
      )}
      {otp && (
        <ValueRow label={t('fields.otp')}>
          <OtpCode account={account} showsCopyIcon />
        </ValueRow>
      )}
    </RowGroup>
  );
}
