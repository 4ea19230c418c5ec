// Sign-in confirm: the host, the matching accounts and Send, then the outcome.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingPage } from '../../components/MissingPage.js';
import { Page } from '../../components/Page.js';
import { SendButtons } from '../../components/SendButtons.js';
import { Spinner } from '../../components/Spinner.js';
import { TargetCard } from '../../components/TargetCard.js';
import { findMatches } from '../../core/accounts/listing.js';
import { parseTargetUrl } from '../../core/hosts/targetUrl.js';
import { useAccounts, useIsVaultOpen } from '../../hooks/useCoreState.js';
import { useIsHttpRefused } from '../../hooks/useIsHttpRefused.js';
import { useScan } from '../../hooks/useScan.js';
import { AccountChoice } from './AccountChoice.js';
import { NoAccount } from './NoAccount.js';
import { OfflinePanel } from './OfflinePanel.js';
import { SignInResult } from './SignInResult.js';
import { useSignIn } from './useSignIn.js';

const OFFLINE_REASONS = ['offline', 'timeout', 'unreachable'];

function SignInFlow({ scan }) {
  const { t } = useTranslation();
  const target = useMemo(() => parseTargetUrl(scan.code.url), [scan]);
  const isVaultOpen = useIsVaultOpen();
  const isHttpRefused = useIsHttpRefused(target);
  const accounts = useAccounts();
  const matches = useMemo(
    () => (isHttpRefused ? [] : findMatches(accounts, target)),
    [accounts, isHttpRefused, target],
  );
  const [chosenId, setChosenId] = useState(null);
  const account = matches.length === 1 ? matches[0] : matches.find(({ id }) => id === chosenId);
  const { outcome, send, isSending, clearOutcome } = useSignIn({
    scan,
    target,
    accountId: account?.id,
  });

  function chooseAgain() {
    setChosenId(null);
    clearOutcome();
  }

  if (outcome && account) {
    const Result = OFFLINE_REASONS.includes(outcome.reason) ? OfflinePanel : SignInResult;
    return (
      <Result
        host={target.displayHost}
        source={scan.source}
        account={account}
        outcome={outcome}
        isSending={isSending}
        onRetry={send}
        onBack={matches.length > 1 && !isSending ? chooseAgain : undefined}
      />
    );
  }

  function renderAccounts() {
    if (!isVaultOpen) return <Spinner />;
    if (matches.length === 0) return <NoAccount scan={scan} target={target} />;
    return (
      <AccountChoice target={target} matches={matches} account={account} onSelect={selectAccount} />
    );
  }

  function selectAccount(accountId) {
    if (!isSending) setChosenId(accountId);
  }

  return (
    <Page
      title={t('signIn.title')}
      footer={<SendButtons canSend={Boolean(account)} isSending={isSending} onSend={send} />}
    >
      <TargetCard target={target} source={scan.source} question={t('signIn.question')} />
      {!isHttpRefused && renderAccounts()}
    </Page>
  );
}

export default function SignInConfirm() {
  const scan = useScan();
  return scan?.code.kind === 'signin' ? <SignInFlow scan={scan} /> : <MissingPage />;
}
