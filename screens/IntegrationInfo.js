// Integration info: the whole contract for a site's operator, with copyable formats.
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../components/Card.js';
import { Page } from '../components/Page.js';
import { Section } from '../components/Section.js';
import { Text } from '../components/Text.js';
import { ValueRow } from '../components/ValueRow.js';
import { CONTRACT_FORMATS } from '../constants/contract.js';
import { useCore } from '../contexts/CoreContext.js';
import { useToast } from '../contexts/ToastContext.js';
import { useAction } from '../hooks/useAction.js';

export default function IntegrationInfo() {
  const { t } = useTranslation();
  const { clipboard } = useCore();
  const showToast = useToast();
  const [copyFormat] = useAction(async (text) => {
    await clipboard.copyText(text);
    showToast({ text: t('common.copied'), tone: 'good' });
  });

  return (
    <Page title={t('integration.title')}>
      <Text tone="secondaryText">{t('integration.intro')}</Text>
      {Object.entries(CONTRACT_FORMATS).map(([section, formats]) => (
        <Section
          key={section}
          title={t(`integration.${section}.title`)}
          note={t(`integration.${section}.note`)}
        >
          <RowGroup>
            {Object.entries(formats).map(([name, text]) => (
              <ValueRow
                key={name}
                label={t(`integration.formats.${name}`)}
                value={text}
                onCopy={copyFormat}
              >
                <Text variant="caption" isMonospace>
                  {text}
                </Text>
              </ValueRow>
            ))}
          </RowGroup>
        </Section>
      ))}
    </Page>
  );
}
