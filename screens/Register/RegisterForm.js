// The host, the login and display name, and the secrets that will be sent.
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { SendButtons } from '../../components/SendButtons.js';
import { TargetCard } from '../../components/TargetCard.js';
import { useCore } from '../../contexts/CoreContext.js';
import { findMatches } from '../../core/accounts/listing.js';
import { parseTargetUrl } from '../../core/hosts/targetUrl.js';
import { validateRegisterForm } from '../../core/register/form.js';
import { findPendingAccount, isPending, listPendingAccounts } from '../../core/register/pending.js';
import { useAction } from '../../hooks/useAction.js';
import { useAccounts, useIsVaultOpen } from '../../hooks/useCoreState.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useExitBlock } from '../../hooks/useExitBlock.js';
import { useIsHttpRefused } from '../../hooks/useIsHttpRefused.js';
import { useSendConfirmation } from '../../hooks/useSendConfirmation.js';
import { createFormResolver } from '../../utils/forms.js';
import { playOutcomeHaptic } from '../../utils/haptics.js';
import { SecretChoice } from './SecretChoice.js';

/** The form continues a pending registration when the user came from one, or the code fits one. */
function getDefaultValues({ login, title }, pendingAccounts, pendingId) {
  const pending =
    pendingAccounts.find((account) => account.id === pendingId) ??
    pendingAccounts.find((account) => !login || account.login === login);
  return { login: pending?.login ?? login, title: pending?.title ?? title };
}

export function RegisterForm({ scan: { code, source }, refusedAccountId, onResult }) {
  const { t } = useTranslation();
  const { generator, register } = useCore();
  const { pendingId } = useLocalSearchParams();
  const target = useMemo(() => parseTargetUrl(code.url), [code]);
  const accounts = useAccounts();
  const matches = useMemo(() => findMatches(accounts, target), [accounts, target]);
  const isHttpRefused = useIsHttpRefused(target);
  const canSend = useIsVaultOpen() && !isHttpRefused;
  const confirmSend = useSendConfirmation();
  const { need } = code.fields;

  const generators = { password: generator.generatePassword, otp: generator.generateOtpKey };
  const [secrets, setSecrets] = useState(() => ({
    password: need.includes('password') ? generators.password() : '',
    otp: need.includes('otp') ? generators.otp() : '',
  }));
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getDefaultValues(
      code.fields,
      listPendingAccounts(matches, target),
      refusedAccountId ?? pendingId,
    ),
    resolver: createFormResolver(validateRegisterForm),
  });

  const [send, isSending] = useAction(
    handleSubmit(async ({ login, title }) => {
      if (!(await confirmSend(target, source))) return;
      const fields = {
        login,
        title: title || code.fields.title,
        password: secrets.password,
        otpSecret: secrets.otp,
      };
      const result = await register.send({ code, fields, refusedAccountId, httpConfirmed: true });
      playOutcomeHaptic(result.outcome);
      onResult(result);
    }),
  );
  useDiscardGuard(formState.isDirty && !isSending);
  useExitBlock(isSending);

  const typedLogin = useWatch({ control, name: 'login' }).trim();
  const pending =
    findPendingAccount(matches, target, typedLogin) ??
    matches.find(({ id }) => id === refusedAccountId);
  const isTaken = matches.some((account) => account.login === typedLogin && !isPending(account));
  const sentSecrets = { password: pending?.password, otp: pending?.otp?.secret };

  return (
    <Page
      title={t('register.title')}
      footer={<SendButtons canSend={canSend} isSending={isSending} onSend={send} />}
    >
      <TargetCard target={target} source={source} question={t('register.question')} />
      {!isHttpRefused && (
        <>
          <Card>
            <FormField control={control} name="login" inputMode="email" />
            <FormField
              control={control}
              name="title"
              label={t('register.displayName')}
              autoCapitalize="words"
            />
          </Card>
          {isTaken && !isSending && <Notice tone="caution" message={t('register.alreadySaved')} />}
          {pending && !isSending && <Notice message={t('register.reusesSecrets')} />}
          {['password', 'otp'].map((kind) => (
            <SecretChoice
              key={kind}
              kind={kind}
              value={sentSecrets[kind] || secrets[kind]}
              isRequired={need.includes(kind)}
              isFinal={Boolean(sentSecrets[kind])}
              generateValue={generators[kind]}
              onChange={(value) => setSecrets((current) => ({ ...current, [kind]: value }))}
            />
          ))}
        </>
      )}
    </Page>
  );
}
