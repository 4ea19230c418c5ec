// The open-source packages in the app. A tap shows a package's licence text.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import packages from '../assets/licences.json';
import { Icon } from '../components/Icon.js';
import { List, ListCard } from '../components/List.js';
import { Page } from '../components/Page.js';
import { Row } from '../components/Row.js';
import { Text } from '../components/Text.js';
import { SPACE } from '../constants/theme.js';

function PackageCard({ name, licence, paragraphs }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <Row
        label={name}
        description={licence}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
      />
      {isExpanded && (
        <Text variant="caption" tone="secondaryText" style={styles.text}>
          {paragraphs.join('\n\n')}
        </Text>
      )}
    </ListCard>
  );
}

export default function Licences() {
  const { t } = useTranslation();
  return (
    <Page title={t('about.licences')} scrolls={false}>
      <List
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <PackageCard {...item} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACE.lg, paddingTop: 0 },
});
