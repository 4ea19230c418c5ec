// An account's OTP key as a standard setup code and as text, behind the PIN or fingerprint.
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, RowGroup } from '../components/Card.js';
import { IdentityGate } from '../components/IdentityGate.js';
import { MissingPage } from '../components/MissingPage.js';
import { Notice } from '../components/Notice.js';
import { Page } from '../components/Page.js';
import { SecretRow } from '../components/SecretRow.js';
import { Text } from '../components/Text.js';
import { MAX_CODE_LENGTH } from '../constants/limits.js';
import { RADIUS, SPACE } from '../constants/theme.js';
import { formatOtpUri } from '../core/otp/format.js';
import { useAccount } from '../hooks/useCoreState.js';
import { getAccountName } from '../utils/formatText.js';

function KeyPage() {
  const { t } = useTranslation();
  const account = useAccount(useLocalSearchParams().accountId);
  if (!account?.otp) return <MissingPage />;
  const uri = formatOtpUri(account);

  return (
    <Page title={t('fields.otpSecret')}>
      {uri.length <= MAX_CODE_LENGTH && (
        <Card style={styles.card}>
          <Text variant="header" isCentered>
            {getAccountName(t, account)}
          </Text>
          <View accessible role="img" aria-label={t('otpKey.codeLabel')} style={styles.code}>
            <QRCode value={uri} size={240} quietZone={SPACE.xl} ecl="L" />
          </View>
          <Text variant="note" tone="secondaryText" isCentered>
            {t('otpKey.hint')}
          </Text>
        </Card>
      )}
      <RowGroup>
        <SecretRow label={t('fields.otpSecret')} value={account.otp.secret} />
      </RowGroup>
      <Notice tone="caution" message={t('otpKey.warning')} />
    </Page>
  );
}

export default function OtpKey() {
  const { t } = useTranslation();
  return (
    <IdentityGate message={t('otpKey.identity')}>
      <KeyPage />
    </IdentityGate>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
