// A list card that names an account and shows none of its secrets.
import { useTranslation } from 'react-i18next';

import { getAccountDetails, getAccountName } from '../utils/formatText.js';
import { Avatar } from './Avatar.js';
import { ListCard } from './List.js';
import { Row } from './Row.js';

export function AccountListRow({ account, onPress }) {
  const { t } = useTranslation();
  const name = getAccountName(t, account);
  return (
    <ListCard>
      <Row
        leading={<Avatar name={name} />}
        label={name}
        description={getAccountDetails(account)}
        onPress={onPress}
      />
    </ListCard>
  );
}
