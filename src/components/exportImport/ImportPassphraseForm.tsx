import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { PasswordField } from '../form/PasswordField';

interface ImportPassphraseFormProps {
  header: ReactNode;
  passphrase: string;
  isPassphraseWrong?: boolean;
  onChange(passphrase: string): void;
  onSubmit(): void;
  onPickAnother(): void;
}

export function ImportPassphraseForm({
  header,
  passphrase,
  isPassphraseWrong,
  onChange,
  onSubmit,
  onPickAnother,
}: ImportPassphraseFormProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport' });
  const [error, setError] = useState(isPassphraseWrong ? t('import.passphraseWrong') : undefined);

  function handleChange(text: string): void {
    setError(undefined);
    onChange(text);
  }

  function handleSubmit(): void {
    if (passphrase === '') setError(t('import.passphraseMissing'));
    else onSubmit();
  }

  return (
    <Screen
      header={header}
      title={t('import.title')}
      footer={<Button label={t('import.start')} onPress={handleSubmit} />}
    >
      <Notice tone="success" title={t('import.recognizedTitle')} message={t('import.recognizedMessage')} />
      <PasswordField
        label={t('passphrase')}
        value={passphrase}
        error={error}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button variant="text" label={t('import.pickAnother')} onPress={onPickAnother} />
    </Screen>
  );
}
