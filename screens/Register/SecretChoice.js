// One secret of a registration: whether to have it, its value, and the way to the Generator.
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { SecretRow } from '../../components/SecretRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { getGeneratorRoute } from '../../utils/routes.js';

/** `kind` is 'password' or 'otp'. An `isFinal` value has been sent before and cannot change. */
export function SecretChoice({ kind, value, isRequired, isFinal, generateValue, onChange }) {
  const { t } = useTranslation();
  const { openForResult } = useScreenResult();
  const hasValue = value !== '';

  return (
    <RowGroup>
      {!isRequired && !isFinal && (
        <SwitchRow
          label={t(`register.add.${kind}`)}
          description={t('register.optional')}
          value={hasValue}
          onChange={(isOn) => onChange(isOn ? generateValue() : '')}
        />
      )}
      {hasValue && <SecretRow label={t(`generator.modes.${kind}`)} value={value} />}
      {hasValue && !isFinal && (
        <Row
          icon="dice-outline"
          label={t(`register.generate.${kind}`)}
          onPress={() => openForResult(getGeneratorRoute(kind), onChange)}
        />
      )}
    </RowGroup>
  );
}
