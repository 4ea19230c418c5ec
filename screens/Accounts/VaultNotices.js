// What the vault needs the user to know, above the list.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice.js';
import { useCoreState } from '../../hooks/useCoreState.js';

export function VaultNotices({ style }) {
  const { t } = useTranslation();
  const damage = useCoreState('vault', 'damage');
  if (!damage) return null;
  const message = t(`damage.${damage.reason}`, { count: damage.unreadableCount });
  return (
    <View style={style}>
      <Notice tone="danger" title={t('damage.title')} message={message} />
    </View>
  );
}
