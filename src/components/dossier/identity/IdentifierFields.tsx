import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Notice } from '../../../../components/Notice';
import { Section } from '../../../../components/Section';
import { useDraft } from '../../../hooks/dossier/useDraft';
import { useAccountActions } from '../../../hooks/useAccount';
import type { DeviceSecret } from '../../../utils/dossier/schema';
import { parseSocialSecurityNumber } from '../../../utils/parse/socialSecurityNumber';
import { FreeTextField } from '../../form/FreeTextField';
import { ParsedField } from '../../input/ParsedField';

/** The identifiers that stay on the device. */
export function IdentifierFields({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const { ssn, idDocLabel, idNumber } = useDraft(dossierId, (record) => record.deviceSecret);
  const { updateDraft } = useAccountActions();
  const idDocLabelRef = useRef<TextInput>(null);
  const idNumberRef = useRef<TextInput>(null);

  function changeIdentifiers(changes: Partial<DeviceSecret>): void {
    updateDraft(dossierId, (record) => ({ ...record, deviceSecret: { ...record.deviceSecret, ...changes } }));
  }

  return (
    <Section title={t('dossier.identity.identifiers')}>
      <Notice icon="cellphone-lock" message={t('dossier.identity.identifiersNotice')} />
      <ParsedField
        label={t('dossier.identity.ssn')}
        value={ssn === '' ? null : ssn}
        parse={parseSocialSecurityNumber}
        onChange={(value) => changeIdentifiers({ ssn: value ?? '' })}
        // Corsican numbers contain a letter, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        onNext={() => idDocLabelRef.current?.focus()}
      />
      <FreeTextField
        ref={idDocLabelRef}
        label={t('dossier.identity.idDocLabel')}
        value={idDocLabel}
        onChangeText={(text) => changeIdentifiers({ idDocLabel: text })}
        onNext={() => idNumberRef.current?.focus()}
      />
      <FreeTextField
        ref={idNumberRef}
        label={t('dossier.identity.idNumber')}
        value={idNumber}
        onChangeText={(text) => changeIdentifiers({ idNumber: text })}
        autoCapitalize="characters"
      />
    </Section>
  );
}
