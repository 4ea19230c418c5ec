// Asks for the passphrase of an encrypted file.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Page } from '../../components/Page.js';
import { SecretField } from '../../components/SecretField.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { describeError } from '../../utils/describeError.js';

export function EnterPassphrase({ format, error, onSubmit }) {
  const { t } = useTranslation();
  const [passphrase, setPassphrase] = useState('');
  const submitPassphrase = () => passphrase && onSubmit(passphrase);

  return (
    <Page
      title={t('import.title')}
      footer={<Button label={t('import.open')} disabled={!passphrase} onPress={submitPassphrase} />}
    >
      <StatusPanel
        isCompact
        icon="document-lock-outline"
        title={t('import.encrypted.title')}
        message={t('import.encrypted.message', { source: format })}
      />
      <Card>
        <SecretField
          label={t('fields.passphrase')}
          value={passphrase}
          onChangeText={setPassphrase}
          returnKeyType="done"
          onSubmitEditing={submitPassphrase}
          errorText={error && !passphrase ? describeError(t, error) : undefined}
        />
      </Card>
    </Page>
  );
}
