// The accounts that match the host, when each was last used, and a warning if the address has changed.
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar.js';
import { ChoiceList } from '../../components/ChoiceList.js';
import { Notice } from '../../components/Notice.js';
import { Section } from '../../components/Section.js';
import { getEndpointChange } from '../../core/hosts/targetUrl.js';
import { isPending } from '../../core/register/pending.js';
import { formatTimeAgo } from '../../utils/formatDate.js';
import { getAccountName, joinDetails } from '../../utils/formatText.js';
import { useLastUses } from './useLastUses.js';

export function AccountChoice({ target, matches, account, onSelect }) {
  const { t, i18n } = useTranslation();
  const endpointChange = account && getEndpointChange(account.endpoint, target);
  const getLastUse = useLastUses(matches, target);

  function describeLastUse(match) {
    const lastUse = getLastUse(match);
    if (lastUse === undefined) return '';
    if (lastUse === null) return t('signIn.neverUsed');
    return t('signIn.lastUsed', { time: formatTimeAgo(lastUse, i18n.language) });
  }

  const options = matches.map((match) => {
    const name = getAccountName(t, match);
    const usage = describeLastUse(match);
    return {
      value: match.id,
      leading: <Avatar name={name} />,
      label: match.login || name,
      description: `${joinDetails(name, isPending(match) && t('accounts.pending'))}\n${usage}`,
    };
  });

  return (
    <>
      {endpointChange && (
        <Notice
          tone={endpointChange === 'downgrade' ? 'danger' : 'caution'}
          title={t(`signIn.endpoint.${endpointChange}`)}
          message={t('signIn.endpoint.message', { previous: account.endpoint })}
        />
      )}
      <Section title={t('signIn.signInAs')} note={t('target.destination', { url: target.url })}>
        <ChoiceList
          label={t('signIn.signInAs')}
          options={options}
          selectedValue={account?.id}
          onSelect={onSelect}
        />
      </Section>
    </>
  );
}
