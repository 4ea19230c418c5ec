// Says in one screen what the app does, and that only a backup survives a lost phone.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIdentity } from '../../components/AppMark.js';
import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';

const FEATURES = [
  { name: 'scan', icon: 'scan-outline', tone: 'accent' },
  { name: 'vault', icon: 'lock-closed-outline', tone: 'good' },
  { name: 'backup', icon: 'archive-outline', tone: 'caution' },
];

export default function Welcome({ onStart }) {
  const { t } = useTranslation();
  return (
    <Page onBack={null} footer={<Button label={t('setup.start')} onPress={onStart} />}>
      <Column gap="xxl" style={styles.content}>
        <AppIdentity caption={t('setup.tagline')} />
        <RowGroup>
          {FEATURES.map(({ name, ...tile }) => (
            <Row
              key={name}
              {...tile}
              label={t(`setup.${name}.title`)}
              description={t(`setup.${name}.message`)}
            />
          ))}
        </RowGroup>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
