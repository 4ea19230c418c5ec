// Account edit: a new account, one prefilled from a scan, or a saved one.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionChip, Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { Inline } from '../../components/Layout.js';
import { MissingPage } from '../../components/MissingPage.js';
import { Page } from '../../components/Page.js';
import { Section } from '../../components/Section.js';
import { useCore } from '../../contexts/CoreContext.js';
import { useScreenResult } from '../../contexts/ScreenResultContext.js';
import { getFormValues, validateAccountForm } from '../../core/accounts/form.js';
import { getPrefilledAccount } from '../../core/codes/prefill.js';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useScan } from '../../hooks/useScan.js';
import { createFormResolver, setFormValues } from '../../utils/forms.js';
import { getGeneratorRoute } from '../../utils/routes.js';
import { GroupField } from './GroupField.js';
import { JoinExisting } from './JoinExisting.js';
import { OtpFields } from './OtpFields.js';
import { useSaveAccount } from './useSaveAccount.js';

function AccountForm({ accountId, scan, defaultValues }) {
  const { t } = useTranslation();
  const { accounts } = useCore();
  const { openForResult } = useScreenResult();
  const form = useForm({
    defaultValues,
    resolver: createFormResolver((values) =>
      validateAccountForm(values, accounts.getAccount(accountId)),
    ),
  });
  const { control, formState } = form;

  // A scanned secret may never be shown again, so it is guarded even before anything is typed.
  const holdsScannedSecret = ['account', 'otp'].includes(scan?.code.kind);
  const releaseGuard = useDiscardGuard(formState.isDirty || holdsScannedSecret);
  const saveAccount = useSaveAccount({ accountId, scan, releaseGuard });
  const [submitForm, isSaving] = useAction(form.handleSubmit(saveAccount));

  function generatePassword() {
    openForResult(getGeneratorRoute('password'), (password) => setFormValues(form, { password }));
  }

  return (
    <Page
      title={t(accountId ? 'edit.title' : 'edit.newTitle')}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      {scan?.code.kind === 'otp' && <JoinExisting code={scan.code} releaseGuard={releaseGuard} />}
      <Card>
        <FormField control={control} name="title" autoCapitalize="words" />
        <FormField
          control={control}
          name="host"
          inputMode="url"
          placeholder={t('edit.hostExample')}
        />
        <FormField control={control} name="login" inputMode="email" />
        <FormField control={control} name="password" isSecret />
        <Inline>
          <ActionChip
            icon="dice-outline"
            label={t('edit.generatePassword')}
            onPress={generatePassword}
          />
        </Inline>
      </Card>
      <OtpFields form={form} />
      <Section title={t('edit.more')}>
        <Card>
          <GroupField form={form} />
          <FormField
            control={control}
            name="otherHosts"
            multiline
            hint={t('edit.otherHostsHint')}
          />
          <FormField control={control} name="notes" multiline />
        </Card>
      </Section>
    </Page>
  );
}

export default function AccountEdit() {
  const { accountId } = useLocalSearchParams();
  const { accounts } = useCore();
  const scan = useScan();

  // Read once, so that the form outlives a lock, which drops the accounts.
  const [defaultValues] = useState(() => {
    const source = accountId
      ? accounts.getAccount(accountId)
      : scan && getPrefilledAccount(scan.code);
    return accountId && !source ? null : getFormValues(source);
  });

  if (!defaultValues) return <MissingPage />;
  return <AccountForm accountId={accountId} scan={scan} defaultValues={defaultValues} />;
}
