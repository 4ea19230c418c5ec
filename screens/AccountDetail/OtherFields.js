// The fields besides the credentials: addresses, the OTP key, notes, dates and previous passwords.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { SecretRow } from '../../components/SecretRow.js';
import { Section } from '../../components/Section.js';
import { ValueRow } from '../../components/ValueRow.js';
import { useCopySecret } from '../../hooks/useCopySecret.js';
import { formatDateTime } from '../../utils/formatDate.js';
import { joinDetails } from '../../utils/formatText.js';
import { getOtpKeyRoute } from '../../utils/routes.js';

const TEXT_FIELDS = ['host', 'loginUrl', 'otherHosts', 'endpoint', 'notes'];
const DATE_FIELDS = ['lastUsedAt', 'updatedAt', 'createdAt'];

function describeOtp(t, { type, digits, algorithm, period, counter }) {
  const step =
    type === 'hotp' ? t('detail.otpCounter', { counter }) : t('common.seconds', { count: period });
  return joinDetails(t(`otp.types.${type}`), t('detail.otpDigits', { digits }), algorithm, step);
}

export function OtherFields({ account }) {
  const { t, i18n } = useTranslation();
  const copySecret = useCopySecret();
  const { otp, previousPasswords = [] } = account;
  const formatDate = (date) => formatDateTime(date, i18n.language);
  const dates = DATE_FIELDS.filter((name) => account[name]).map((name) =>
    t(`detail.dates.${name}`, { date: formatDate(account[name]) }),
  );

  return (
    <>
      <Section title={t('detail.details')} note={dates.join('\n')}>
        <RowGroup>
          {TEXT_FIELDS.filter((name) => account[name]?.length > 0).map((name) => (
            <ValueRow
              key={name}
              label={t(name === 'host' ? 'detail.host' : `fields.${name}`)}
              value={[account[name]].flat().join('\n')}
              onCopy={copySecret}
            />
          ))}
          {otp && (
            <Row
              icon="qr-code-outline"
              label={t('otpKey.show')}
              description={describeOtp(t, otp)}
              onPress={() => router.navigate(getOtpKeyRoute(account.id))}
            />
          )}
        </RowGroup>
      </Section>
      {previousPasswords.length > 0 && (
        <Section title={t('fields.previousPasswords')}>
          <RowGroup>
            {previousPasswords.map(({ password, replacedAt }, index) => (
              <SecretRow
                key={`${replacedAt} ${index}`}
                label={t('detail.passwordUntil', { date: formatDate(replacedAt) })}
                value={password}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
