// The Generator as a form opens it: Use returns the value to that form.
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Page } from '../../components/Page.js';
import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { GeneratorPanel } from './GeneratorPanel.js';
import { useGeneratedValue } from './useGeneratedValue.js';

export default function GeneratorForResult() {
  const { t } = useTranslation();
  const mode = useLocalSearchParams().mode === 'otp' ? 'otp' : 'password';
  const { returnResult } = useScreenResult();
  const generated = useGeneratedValue(mode);

  return (
    <Page
      title={t('generator.title')}
      footer={
        <Button label={t(`generator.use.${mode}`)} onPress={() => returnResult(generated.value)} />
      }
    >
      <GeneratorPanel mode={mode} generated={generated} />
    </Page>
  );
}
