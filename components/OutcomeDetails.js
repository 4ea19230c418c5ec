// What a failed request adds to its reason: the site's own words, and a hint about the phone's clock.
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { RowGroup } from './Card.js';
import { Notice } from './Notice.js';
import { ValueRow } from './ValueRow.js';

export function OutcomeDetails({ outcome, host, account }) {
  const { t } = useTranslation();
  const messageLabel = t('outcome.siteSays', { host });
  const usesClock = Boolean(account?.otp) && account.otp.type !== 'hotp';
  useAnnouncement(outcome.message && `${messageLabel} ${outcome.message}`);

  return (
    <>
      {outcome.message && (
        <RowGroup>
          <ValueRow label={messageLabel} value={outcome.message} />
        </RowGroup>
      )}
      {usesClock && outcome.clockSkewSeconds && (
        <Notice
          tone="caution"
          message={t('outcome.clockSkew', { count: outcome.clockSkewSeconds })}
        />
      )}
    </>
  );
}
