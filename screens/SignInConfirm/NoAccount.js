// A host without an account: the offer to add one, after a warning if it resembles a saved host.
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { findImitatedHost } from '../../core/hosts/lookalike.js';
import { useAccounts } from '../../hooks/useCoreState.js';
import { getEditRoute } from '../../utils/routes.js';

export function NoAccount({ scan, target }) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const savedHost = useMemo(() => findImitatedHost(accounts, target), [accounts, target]);

  return (
    <>
      {savedHost ? (
        <Notice
          tone="danger"
          title={t('signIn.lookalike.title', { savedHost })}
          message={t('signIn.lookalike.message', { savedHost })}
        />
      ) : (
        <Notice message={t('signIn.noAccount')} />
      )}
      <Button
        variant={savedHost ? 'plain' : 'tinted'}
        icon="add"
        label={t('signIn.addAccount')}
        onPress={() => router.navigate(getEditRoute({ scanId: scan.id }))}
      />
    </>
  );
}
