// One account's card: title, host and login, and its one-time code if it has one.
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { Column, Inline } from '../../components/Layout.js';
import { ListCard } from '../../components/List.js';
import { OtpCode } from '../../components/OtpCode.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACE } from '../../constants/theme.js';
import { isPending } from '../../core/register/pending.js';
import { getAccountDetails, getAccountName, joinDetails } from '../../utils/formatText.js';
import { getDetailRoute } from '../../utils/routes.js';

const AVATAR_SIZE = 40;

export const AccountRow = memo(function AccountRow({ account, isCodeVisible }) {
  const { t } = useTranslation();
  const name = getAccountName(t, account);
  const details = getAccountDetails(account);
  const pendingLabel = isPending(account) && t('accounts.pending');
  const favouriteLabel = account.favourite && t('accounts.favourite');

  return (
    <ListCard>
      <Touchable
        aria-label={joinDetails(name, details, pendingLabel, favouriteLabel)}
        onPress={() => router.navigate(getDetailRoute(account.id))}
        style={[styles.summary, account.otp && styles.summaryAboveCode]}
      >
        <Avatar name={name} size={AVATAR_SIZE} />
        <Column isFlexible>
          <Inline wraps style={styles.titleRow}>
            <Text variant="header" numberOfLines={2}>
              {name}
            </Text>
            {pendingLabel && <Badge icon="time-outline" tone="caution" label={pendingLabel} />}
          </Inline>
          <Text variant="caption" tone="secondaryText" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        {account.favourite && <Icon name="star" tone="caution" size={16} />}
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {account.otp && <OtpCode account={account} isVisible={isCodeVisible} style={styles.code} />}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  summaryAboveCode: { paddingBottom: SPACE.xs },
  titleRow: { rowGap: 0 },
  code: {
    paddingLeft: SPACE.lg + AVATAR_SIZE + SPACE.md,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});
