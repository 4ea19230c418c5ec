// Account detail: every field, the live code, the actions and the last sign-ins.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialsCard } from '../../components/CredentialsCard.js';
import { IconButton } from '../../components/IconButton.js';
import { MissingPage } from '../../components/MissingPage.js';
import { Page } from '../../components/Page.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useAccount } from '../../hooks/useCoreState.js';
import { useScreenExit } from '../../hooks/useScreenExit.js';
import { getDetailRoute } from '../../utils/routes.js';
import { History } from './History.js';
import { OtherFields } from './OtherFields.js';
import { PendingSection } from './PendingSection.js';
import { SummaryCard } from './SummaryCard.js';

export default function AccountDetail() {
  const { t } = useTranslation();
  const { accountId } = useLocalSearchParams();
  const { accounts } = useCore();
  const account = useAccount(accountId);
  const { goBack, replaceScreen } = useScreenExit();
  // Held here, so that a confirm code outlives a lock.
  const [resendOutcome, setResendOutcome] = useState(null);
  const [toggleFavourite] = useAction(() =>
    accounts.updateAccount(accountId, { favourite: !account.favourite }),
  );
  if (!account) return <MissingPage />;

  const favouriteButton = (
    <IconButton
      icon={account.favourite ? 'star' : 'star-outline'}
      tone={account.favourite ? 'caution' : 'accent'}
      label={t(account.favourite ? 'detail.removeFavourite' : 'detail.addFavourite')}
      onPress={toggleFavourite}
    />
  );

  return (
    <Page title={t('detail.title')} action={favouriteButton}>
      <SummaryCard
        account={account}
        onDeleted={goBack}
        onCombined={(twinId) => replaceScreen(getDetailRoute(twinId))}
      />
      <PendingSection account={account} outcome={resendOutcome} onOutcome={setResendOutcome} />
      <CredentialsCard account={account} />
      <OtherFields account={account} />
      <History accountId={accountId} />
    </Page>
  );
}
