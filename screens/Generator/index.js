// The Generator tab: a password or an OTP key, to copy or to put in a new account.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionChip } from '../../components/Button.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { TabPage } from '../../components/TabPage.js';
import { useCore } from '../../contexts/CoreContext.js';
import { getScanRoute } from '../../utils/routes.js';
import { GeneratorPanel } from './GeneratorPanel.js';
import { useGeneratedValue } from './useGeneratedValue.js';

const CODE_PREFIXES = { password: 'qrauth:account?password=', otp: 'otpauth://totp/?secret=' };
const MODES = Object.keys(CODE_PREFIXES);

export default function Generator() {
  const { t } = useTranslation();
  const { inbox } = useCore();
  const [mode, setMode] = useState('password');
  const generated = useGeneratedValue(mode);

  // The value reaches Account edit as a code in the inbox, since it must stay out of the route.
  function startAccount() {
    const text = CODE_PREFIXES[mode] + encodeURIComponent(generated.value);
    router.navigate(getScanRoute(inbox.submit(text, 'paste')));
  }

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
        <GeneratorPanel mode={mode} generated={generated}>
          <ActionChip icon="add" label={t('generator.useInAccount')} onPress={startAccount} />
        </GeneratorPanel>
      </ScrollContent>
    </TabPage>
  );
}
