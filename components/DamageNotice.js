// Says what part of the vault could not be read, if any.
import { useTranslation } from 'react-i18next';

import { useCoreState } from '../hooks/useCoreState.js';
import { Notice } from './Notice.js';

export function DamageNotice({ title, children }) {
  const { t } = useTranslation();
  const damage = useCoreState('vault', 'damage');
  if (!damage) return null;

  const message = t(`damage.${damage.reason}`, { count: damage.unreadableCount });
  return (
    <Notice tone="danger" title={title ?? t('damage.title')} message={message}>
      {children}
    </Notice>
  );
}
