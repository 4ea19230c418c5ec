// The one-time code part of the form. Its options appear once there is a key.
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionChip } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { FieldFrame } from '../../components/Field.js';
import { FormField } from '../../components/FormField.js';
import { Inline } from '../../components/Layout.js';
import { Section } from '../../components/Section.js';
import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { getOtpFormValues, hasOtpUri } from '../../core/accounts/form.js';
import { OTP_ALGORITHMS } from '../../core/otp/config.js';
import { describeError } from '../../utils/describeError.js';
import { setFormValues } from '../../utils/forms.js';
import { getGeneratorRoute } from '../../utils/routes.js';

/** A scanned or imported value that the form does not offer, such as Steam, is added to `values`. */
function OptionChips({ control, name, values, getLabel = String }) {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const allValues = [...new Set([...values, formState.defaultValues[name], field.value])];
  const label = t(`fields.${name}`);

  return (
    <FieldFrame label={label} errorText={fieldState.error && describeError(t, fieldState.error)}>
      <ChoiceChips
        label={label}
        options={allValues.map((value) => ({ value, label: getLabel(value) }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </FieldFrame>
  );
}

function OtpOptions({ control }) {
  const { t } = useTranslation();
  const [otpSecret, otpType] = useWatch({ control, name: ['otpSecret', 'otpType'] });
  if (!otpSecret || hasOtpUri({ otpSecret })) return null;
  const numberName = otpType === 'hotp' ? 'otpCounter' : 'otpPeriod';

  return (
    <>
      <OptionChips
        control={control}
        name="otpType"
        values={['totp', 'hotp']}
        getLabel={(type) => t(`otp.types.${type}`)}
      />
      {otpType !== 'steam' && (
        <>
          <OptionChips control={control} name="otpDigits" values={['6', '8']} />
          <OptionChips control={control} name="otpAlgorithm" values={OTP_ALGORITHMS} />
          <FormField key={numberName} control={control} name={numberName} inputMode="numeric" />
        </>
      )}
    </>
  );
}

export function OtpFields({ form }) {
  const { t } = useTranslation();
  const { openForResult } = useScreenResult();

  const scanKey = () =>
    openForResult('/scan-key', (otp) => setFormValues(form, getOtpFormValues(otp)));
  const generateKey = () =>
    openForResult(getGeneratorRoute('otp'), (otpSecret) => setFormValues(form, { otpSecret }));

  return (
    <Section title={t('fields.otp')}>
      <Card>
        <FormField
          control={form.control}
          name="otpSecret"
          isSecret
          hint={t('edit.otpSecretHint')}
        />
        <Inline wraps>
          <ActionChip icon="scan-outline" label={t('edit.scanKey')} onPress={scanKey} />
          <ActionChip icon="dice-outline" label={t('edit.generateKey')} onPress={generateKey} />
        </Inline>
        <OtpOptions control={form.control} />
      </Card>
    </Section>
  );
}
