// The account's name and badges, with chips to edit, combine and delete it.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { ActionChip } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column, Inline } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { useToast } from '../../contexts/ToastContext.js';
import { isCodeOnly, isPasswordOnly } from '../../core/accounts/twins.js';
import { isPending } from '../../core/register/pending.js';
import { useAction } from '../../hooks/useAction.js';
import { useAccounts } from '../../hooks/useCoreState.js';
import { getAccountName } from '../../utils/formatText.js';
import { getChooserRoute, getEditRoute } from '../../utils/routes.js';

function CombineChip({ account, onCombined }) {
  const { t } = useTranslation();
  const { accounts } = useCore();
  const { openForResult } = useScreenResult();
  const showDialog = useDialog();

  const [combineWith] = useAction(async (twinId) => {
    const names = {
      source: getAccountName(t, account),
      target: getAccountName(t, accounts.requireAccount(twinId)),
    };
    const isConfirmed = await showDialog({
      title: t('detail.combine.title'),
      message: t('detail.combine.message', names),
      actions: [{ label: t('detail.combine.confirm') }],
    });
    if (!isConfirmed) return;
    await accounts.combineAccounts(twinId, account.id);
    onCombined(twinId);
  });

  if (!useAccounts().some(isPasswordOnly)) return null;
  return (
    <ActionChip
      icon="git-merge-outline"
      label={t('detail.combine.action')}
      onPress={() => openForResult(getChooserRoute({ twinOf: account.id }), combineWith)}
    />
  );
}

export function SummaryCard({ account, onDeleted, onCombined }) {
  const { t } = useTranslation();
  const { accounts } = useCore();
  const showDialog = useDialog();
  const showToast = useToast();
  const name = getAccountName(t, account);

  const [deleteAccount] = useAction(async () => {
    const isConfirmed = await showDialog({
      title: t('detail.delete.title', { name }),
      message: t('detail.delete.message'),
      actions: [{ label: t('detail.delete.confirm'), tone: 'danger' }],
    });
    if (!isConfirmed) return;
    await accounts.deleteAccount(account.id);
    onDeleted();
    showToast({ text: t('detail.delete.done'), tone: 'good' });
  });

  return (
    <Card>
      <Inline gap="md">
        <Avatar name={name} size={56} />
        <Column gap="xs" isFlexible>
          <Text variant="title" role="heading">
            {name}
          </Text>
          {(isPending(account) || Boolean(account.group)) && (
            <Inline wraps>
              {isPending(account) && (
                <Badge icon="time-outline" tone="caution" label={t('accounts.pending')} />
              )}
              {Boolean(account.group) && (
                <Badge icon="folder-outline" tone="accent" label={account.group} />
              )}
            </Inline>
          )}
        </Column>
      </Inline>
      <Inline wraps>
        <ActionChip
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.navigate(getEditRoute({ accountId: account.id }))}
        />
        {isCodeOnly(account) && !isPending(account) && (
          <CombineChip account={account} onCombined={onCombined} />
        )}
        <ActionChip
          icon="trash-outline"
          tone="danger"
          label={t('common.delete')}
          onPress={deleteAccount}
        />
      </Inline>
    </Card>
  );
}
