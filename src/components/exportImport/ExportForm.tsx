import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useArchive } from '../../hooks/archive/useArchive';
import type { ExportFailure } from '../../hooks/exportImport/useExport';
import { checkNewPassphrase, MIN_PASSPHRASE_LENGTH } from '../../utils/export/passphrase';
import { PasswordField } from '../form/PasswordField';

export interface PassphraseInput {
  passphrase: string;
  confirmation: string;
}

interface ExportFormProps {
  header: ReactNode;
  input: PassphraseInput;
  failure?: ExportFailure;
  onChange(input: PassphraseInput): void;
  onSubmit(): void;
}

export function ExportForm({ header, input, failure, onChange, onSubmit }: ExportFormProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport' });
  const archive = useArchive();
  const passphraseRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const { isTooShort, isMismatched } = checkNewPassphrase(input.passphrase, input.confirmation);
  const minLength = MIN_PASSPHRASE_LENGTH;

  function handleSubmit(): void {
    setShowsErrors(true);
    if (isTooShort) passphraseRef.current?.focus();
    else if (isMismatched) confirmationRef.current?.focus();
    else if (archive.status === 'ready') onSubmit();
  }

  return (
    <Screen
      header={header}
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      footer={
        <Button
          icon="lock-outline"
          label={t(archive.isComplete ? 'export.start' : 'export.startAnyway')}
          isBusy={archive.status === 'loading'}
          isDisabled={archive.status === 'failed'}
          onPress={handleSubmit}
        />
      }
    >
      {failure && (
        <Notice
          tone="danger"
          title={t(`export.failures.${failure}.title`)}
          message={t(`export.failures.${failure}.message`)}
        />
      )}
      {archive.status === 'failed' && (
        <Notice
          tone="danger"
          title={t('export.loadFailedTitle')}
          message={t('export.loadFailedMessage')}
          action={{ label: t('export.reload'), onPress: archive.reload }}
        />
      )}
      {!archive.isComplete && (
        <Notice tone="warning" title={t('export.incompleteTitle')} message={t('export.incompleteMessage')} />
      )}
      <Card>
        <ListRow
          icon="key-outline"
          title={t('export.unrecoverableTitle')}
          titleVariant="bodyStrong"
          lines={[t('export.unrecoverableMessage')]}
        />
        <ListRow
          icon="cellphone-lock"
          title={t('export.identifiersTitle')}
          titleVariant="bodyStrong"
          lines={[t('export.identifiersMessage')]}
        />
      </Card>
      <PasswordField
        ref={passphraseRef}
        label={t('passphrase')}
        value={input.passphrase}
        onChangeText={(passphrase) => onChange({ ...input, passphrase })}
        hint={t('export.passphraseHint', { minLength })}
        error={showsErrors && isTooShort ? t('export.passphraseTooShort', { minLength }) : undefined}
        returnKeyType="next"
        onNext={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        ref={confirmationRef}
        label={t('export.confirmation')}
        value={input.confirmation}
        onChangeText={(confirmation) => onChange({ ...input, confirmation })}
        error={showsErrors && isMismatched ? t('export.passphraseMismatch') : undefined}
        onSubmitEditing={handleSubmit}
      />
    </Screen>
  );
}
