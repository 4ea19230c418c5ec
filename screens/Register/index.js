// Register: the form for a registration code, then the result of sending it.
import { useState } from 'react';

import { MissingPage } from '../../components/MissingPage.js';
import { useScan } from '../../hooks/useScan.js';
import { RegisterForm } from './RegisterForm.js';
import { RegisterResult } from './RegisterResult.js';

export default function Register() {
  const scan = useScan();
  const [result, setResult] = useState(null);
  const [refusedAccountId, setRefusedAccountId] = useState(undefined);

  if (scan?.code.kind !== 'register') return <MissingPage />;
  if (!result) {
    return <RegisterForm scan={scan} refusedAccountId={refusedAccountId} onResult={setResult} />;
  }

  const { accountId, outcome, isFirstAttempt } = result;
  // Only a refusal of the very first request proves that the site has no account under this login.
  const canChangeLogin = isFirstAttempt && outcome.reason === 'siteRefused';

  function returnToForm() {
    setRefusedAccountId(accountId);
    setResult(null);
  }

  return (
    <RegisterResult
      accountId={accountId}
      outcome={outcome}
      onOutcome={(nextOutcome) => setResult({ accountId, outcome: nextOutcome })}
      onChangeLogin={canChangeLogin ? returnToForm : undefined}
    />
  );
}
