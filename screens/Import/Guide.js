// How to export from each app that Import reads.
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { IMPORT_SOURCES } from '../../core/importers/index.js';

export default function ImportGuide() {
  const { t } = useTranslation();
  return (
    <Page title={t('import.guide.title')}>
      {['authenticator', 'passwordManager'].map((kind) => (
        <Section key={kind} title={t(`import.guide.${kind}`)}>
          <RowGroup>
            {IMPORT_SOURCES.filter((source) => source.kind === kind).map(({ id, name }) => (
              <Row key={id} label={name} description={t(`importSources.${id}`)} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Page>
  );
}
