// About: the version, the privacy statement and the way to the licences.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import appConfig from '../app.json';
import { AppIdentity } from '../components/AppMark.js';
import { Card, RowGroup } from '../components/Card.js';
import { Page } from '../components/Page.js';
import { Row } from '../components/Row.js';
import { Section } from '../components/Section.js';
import { Text } from '../components/Text.js';

export default function About() {
  const { t } = useTranslation();
  return (
    <Page title={t('about.title')}>
      <AppIdentity caption={t('about.version', { version: appConfig.expo.version })} />
      <Section title={t('about.privacy.title')}>
        <Card>
          <Text>{t('about.privacy.message')}</Text>
        </Card>
      </Section>
      <RowGroup>
        <Row
          icon="document-text-outline"
          label={t('about.licences')}
          onPress={() => router.navigate('/about/licences')}
        />
      </RowGroup>
    </Page>
  );
}
