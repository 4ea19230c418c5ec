// Activity: every sign-in, by day, searchable and filtered by result.
import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../components/ChoiceChips.js';
import { EventRow, RESULT_STYLES } from '../components/EventRow.js';
import { ListCard, ListHeading, SectionedList } from '../components/List.js';
import { NoMatches } from '../components/NoMatches.js';
import { ErrorNotice } from '../components/Notice.js';
import { ScrollContent } from '../components/ScrollContent.js';
import { SearchField } from '../components/SearchField.js';
import { Spinner } from '../components/Spinner.js';
import { StatusPanel } from '../components/StatusPanel.js';
import { TabPage } from '../components/TabPage.js';
import { filterEvents, groupEventsByDay } from '../core/events/listing.js';
import { useAccount, useAccounts } from '../hooks/useCoreState.js';
import { useEvents } from '../hooks/useEvents.js';
import { formatDay, formatTime } from '../utils/formatDate.js';
import { getAccountName } from '../utils/formatText.js';
import { getDetailRoute } from '../utils/routes.js';

const ActivityRow = memo(function ActivityRow({ event }) {
  const { t, i18n } = useTranslation();
  const account = useAccount(event.accountId);
  if (!account) return null;
  return (
    <ListCard>
      <EventRow
        event={event}
        title={getAccountName(t, account)}
        time={formatTime(event.at, i18n.language)}
        onPress={() => router.navigate(getDetailRoute(account.id))}
      />
    </ListCard>
  );
});

// Formatting here, and not for every section, costs only the days that are rendered.
const DayHeading = memo(function DayHeading({ date }) {
  const { t, i18n } = useTranslation();
  return <ListHeading title={formatDay(t, date, i18n.language)} />;
});

const renderEvent = ({ item }) => <ActivityRow event={item} />;
const renderDayHeading = ({ section }) => <DayHeading date={section.data[0].at} />;

export default function Activity() {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const { events, error } = useEvents();
  const [query, setQuery] = useState('');
  const [result, setResult] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(() => {
    const matches = filterEvents(events ?? [], accounts, { query: deferredQuery, result });
    return groupEventsByDay(matches).map((data) => ({ key: data[0].id, data }));
  }, [accounts, deferredQuery, events, result]);

  if (!events?.length) {
    return (
      <TabPage title={t('activity.title')}>
        <ScrollContent>
          <ErrorNotice error={error} />
          {!events && !error && <Spinner />}
          {events && (
            <StatusPanel
              icon="time-outline"
              title={t('activity.empty.title')}
              message={t('activity.empty.message')}
            />
          )}
        </ScrollContent>
      </TabPage>
    );
  }

  const resultOptions = [
    { value: '', label: t('common.all') },
    ...Object.keys(RESULT_STYLES).map((value) => ({ value, label: t(`results.${value}`) })),
  ];
  const controls = (
    <>
      <SearchField label={t('activity.search')} value={query} onChangeText={setQuery} />
      <ChoiceChips
        scrolls
        label={t('activity.result')}
        options={resultOptions}
        selectedValue={result}
        onSelect={setResult}
      />
    </>
  );

  return (
    <TabPage title={t('activity.title')} controls={controls}>
      <SectionedList
        key={result + deferredQuery}
        sections={sections}
        renderSectionHeader={renderDayHeading}
        renderItem={renderEvent}
        ListEmptyComponent={<NoMatches />}
      />
    </TabPage>
  );
}
