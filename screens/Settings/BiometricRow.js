// The fingerprint switch, which leads to a PIN check in both directions.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/SwitchRow.js';
import { useCore } from '../../contexts/CoreContext.js';
import { AppError } from '../../core/errors.js';
import { useAction } from '../../hooks/useAction.js';
import { useSetting } from '../../hooks/useCoreState.js';

export function BiometricRow() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const isEnabled = useSetting('biometricEnabled');

  const [startChange] = useAction(async () => {
    if (!isEnabled && !(await lock.isBiometricAvailable())) {
      throw new AppError('biometricUnavailable');
    }
    router.navigate('/settings/fingerprint');
  });

  return (
    <SwitchRow
      icon="finger-print"
      label={t('settings.biometrics.title')}
      value={isEnabled}
      onChange={startChange}
    />
  );
}
