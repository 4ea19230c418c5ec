// The Offline panel: the credentials to type into the site by hand.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { CredentialsCard } from '../../components/CredentialsCard.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Section } from '../../components/Section.js';
import { StatusPanel } from '../../components/StatusPanel.js';

export function OfflinePanel({ host, source, account, outcome, isSending, onRetry, onBack }) {
  const { t } = useTranslation();
  const retryLabel = t(outcome.reason === 'offline' ? 'offline.tryAnyway' : 'common.retry');
  const footer = (
    <>
      <Button variant="tinted" label={retryLabel} isBusy={isSending} onPress={onRetry} />
      <Button label={t('common.done')} onPress={router.back} />
    </>
  );

  return (
    <Page title={t('offline.title')} footer={footer} onBack={onBack}>
      <StatusPanel
        isCompact
        isResult
        icon="cloud-offline-outline"
        title={host}
        message={t(`outcome.reasons.${outcome.reason}`)}
      />
      {source !== 'camera' && <Notice tone="caution" message={t(`target.source.${source}`)} />}
      <Notice tone="caution" message={t('offline.typeOnlyAt', { host })} />
      <Section note={account.password ? t('offline.holdHint') : undefined}>
        <CredentialsCard account={account} revealsOnHold />
      </Section>
    </Page>
  );
}
