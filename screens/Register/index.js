// Register: the form for a registration code, then the result of sending it.
import { useState } from 'react';

import { MissingPage } from '../../components/MissingPage.js';
import { useScan } from '../../hooks/useScan.js';
import { RegisterForm } from './RegisterForm.js';
import { RegisterResult } from './RegisterResult.js';

export default function Register() {
  const scan = useScan();
  const [result, setResult] = useState(null);

  if (scan?.code.kind !== 'register') return <MissingPage />;
  if (!result) return <RegisterForm scan={scan} onResult={setResult} />;
  return <RegisterResult {...result} onOutcome={(outcome) => setResult({ ...result, outcome })} />;
}
