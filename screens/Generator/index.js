// The Generator tab: a password or an OTP key, to copy or to put in a new account.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../components/ChoiceChips.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { TabPage } from '../../components/TabPage.js';
import { GeneratorPanel } from './GeneratorPanel.js';
import { useGeneratedValue } from './useGeneratedValue.js';

const MODES = ['password', 'otp'];

export default function Generator() {
  const { t } = useTranslation();
  const [mode, setMode] = useState('password');
  const generated = useGeneratedValue(mode);

  const modeChips = (
    <ChoiceChips
      label={t('generator.mode')}
      options={MODES.map((value) => ({ value, label: t(`generator.modes.${value}`) }))}
      selectedValue={mode}
      onSelect={setMode}
    />
  );

  return (
    <TabPage title={t('generator.title')} controls={modeChips}>
      <ScrollContent>
        <GeneratorPanel mode={mode} generated={generated} />
      </ScrollContent>
    </TabPage>
  );
}
