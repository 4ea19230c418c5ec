// The account's last sign-ins.
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '../../components/Card.js';
import { EventRow } from '../../components/EventRow.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Section } from '../../components/Section.js';
import { Spinner } from '../../components/Spinner.js';
import { Text } from '../../components/Text.js';
import { useEvents } from '../../hooks/useEvents.js';
import { formatDateTime } from '../../utils/formatDate.js';

export function History({ accountId }) {
  const { t, i18n } = useTranslation();
  const { events, error } = useEvents(accountId);

  function renderContent() {
    if (error) return <ErrorNotice error={error} />;
    if (!events) return <Spinner />;
    if (events.length === 0) {
      return (
        <Card>
          <Text variant="note" tone="secondaryText">
            {t('detail.noHistory')}
          </Text>
        </Card>
      );
    }
    return (
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} time={formatDateTime(event.at, i18n.language)} />
        ))}
      </RowGroup>
    );
  }

  return <Section title={t('detail.history')}>{renderContent()}</Section>;
}
