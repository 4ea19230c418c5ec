// The screen of one setting with choices.
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '../../components/ChoiceList.js';
import { MissingPage } from '../../components/MissingPage.js';
import { Page } from '../../components/Page.js';
import { Section } from '../../components/Section.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useSetting } from '../../hooks/useCoreState.js';
import { CHOICE_SETTINGS } from './choiceSettings.js';

export default function SettingChoice() {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams();
  const { settings } = useCore();
  const selectedValue = useSetting(name);
  const [selectValue] = useAction((value) => settings.update({ [name]: value }));
  if (!CHOICE_SETTINGS[name]) return <MissingPage />;

  const { values, getLabel } = CHOICE_SETTINGS[name];
  const title = t(`settings.${name}.title`);
  return (
    <Page title={title}>
      <Section note={t(`settings.${name}.note`)}>
        <ChoiceList
          label={title}
          options={values.map((value) => ({ value, label: getLabel(t, value) }))}
          selectedValue={selectedValue}
          onSelect={selectValue}
        />
      </Section>
    </Page>
  );
}
