// Settings: grouped cards that lead to each setting.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupStatusRow } from '../../components/BackupStatusRow.js';
import { RowGroup } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TabPage } from '../../components/TabPage.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useSetting } from '../../hooks/useCoreState.js';
import { BiometricRow } from './BiometricRow.js';
import { CHOICE_SETTINGS } from './choiceSettings.js';

function ChoiceRow({ name, ...tile }) {
  const { t } = useTranslation();
  return (
    <Row
      {...tile}
      label={t(`settings.${name}.title`)}
      description={CHOICE_SETTINGS[name].getLabel(t, useSetting(name))}
      onPress={() => router.navigate(`/settings/choice/${name}`)}
    />
  );
}

function LinkRow({ path, ...rowProps }) {
  return <Row {...rowProps} onPress={() => router.navigate(path)} />;
}

export default function Settings() {
  const { t } = useTranslation();
  const { settings } = useCore();
  const allowHttp = useSetting('allowHttp');
  const [setAllowHttp] = useAction((value) => settings.update({ allowHttp: value }));

  return (
    <TabPage title={t('settings.title')}>
      <ScrollContent>
        <Section title={t('settings.sections.vault')}>
          <RowGroup>
            <BackupStatusRow label={t('backup.title')} onPress={() => router.navigate('/backup')} />
            <LinkRow
              path="/vault-check"
              icon="shield-checkmark-outline"
              tone="good"
              label={t('vaultCheck.title')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.security')}>
          <RowGroup>
            <LinkRow
              path="/settings/change-pin"
              icon="keypad-outline"
              label={t('changePin.title')}
            />
            <BiometricRow />
            <ChoiceRow name="autoLockMinutes" icon="timer-outline" />
            <ChoiceRow name="clipboardClearSec" icon="clipboard-outline" />
            <SwitchRow
              icon="lock-open-outline"
              tone="danger"
              label={t('settings.allowHttp.title')}
              description={t('settings.allowHttp.note')}
              value={allowHttp}
              onChange={setAllowHttp}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.display')}>
          <RowGroup>
            <ChoiceRow name="appearance" icon="contrast-outline" tone="caution" />
            <ChoiceRow name="language" icon="language-outline" tone="caution" />
            <ChoiceRow name="sortOrder" icon="swap-vertical-outline" tone="caution" />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.information')}>
          <RowGroup>
            <LinkRow path="/integration" icon="code-slash-outline" label={t('integration.title')} />
            <LinkRow path="/about" icon="information-circle-outline" label={t('about.title')} />
          </RowGroup>
        </Section>
      </ScrollContent>
    </TabPage>
  );
}
