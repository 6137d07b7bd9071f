import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Notice } from '../../../../components/Notice';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { updateDeceased } from '../../../utils/dossier/identity';
import { formatPartialDate } from '../../../utils/format/partialDate';
import { parseBirthDate } from '../../../utils/parse/birthDate';
import { type Deceased, deceasedSchema } from '../../../utils/seal/v1/dossier';
import { isDeceasedMinor, type MissingItem } from '../../../utils/seal/v1/requirements';
import { FreeTextField } from '../../form/FreeTextField';
import { CommuneField } from '../../input/CommuneField';
import { ParsedField } from '../../input/ParsedField';
import { ChoiceSection } from '../ChoiceSection';

const SEXES = deceasedSchema.shape.sex.unwrap().options;

interface CivilStatusFieldsProps {
  dossierId: string;
  focusedItem?: MissingItem;
  onReviewScope(): void;
}

export function CivilStatusFields({
  dossierId,
  focusedItem,
  onReviewScope,
}: CivilStatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const values = useDraft(dossierId, ({ dossier }) => {
    const { surname, usageName, firstNames, birthDate, birthCity, sex } = dossier.deceased;
    return { surname, usageName, firstNames, birthDate, birthCity, sex, isMinor: isDeceasedMinor(dossier) };
  });
  const updateDossier = useUpdateDossier(dossierId);
  const usageNameRef = useRef<TextInput>(null);
  const firstNamesRef = useRef<TextInput>(null);
  const birthDateRef = useRef<TextInput>(null);
  const birthCityRef = useRef<TextInput>(null);

  function changeDeceased(changes: Partial<Deceased>): void {
    updateDossier((dossier) => updateDeceased(dossier, changes));
  }

  return (
    <>
      <FreeTextField
        label={t('dossier.identity.surname')}
        value={values.surname}
        onChangeText={(surname) => changeDeceased({ surname })}
        autoCapitalize="words"
        autoFocus={focusedItem === 'surname'}
        onNext={() => usageNameRef.current?.focus()}
      />
      <FreeTextField
        ref={usageNameRef}
        label={t('dossier.identity.usageName')}
        value={values.usageName}
        onChangeText={(usageName) => changeDeceased({ usageName })}
        autoCapitalize="words"
        onNext={() => firstNamesRef.current?.focus()}
      />
      <FreeTextField
        ref={firstNamesRef}
        label={t('dossier.identity.firstNames')}
        value={values.firstNames}
        onChangeText={(firstNames) => changeDeceased({ firstNames })}
        autoCapitalize="words"
        autoFocus={focusedItem === 'firstNames'}
        onNext={() => birthDateRef.current?.focus()}
      />
      <ParsedField
        ref={birthDateRef}
        label={t('dossier.identity.birthDate')}
        hint={t('dossier.identity.birthDateHint')}
        value={values.birthDate}
        parse={(text) => parseBirthDate(text, currentDate)}
        format={formatPartialDate}
        onChange={(birthDate) => changeDeceased({ birthDate })}
        keyboardType="decimal-pad"
        autoFocus={focusedItem === 'birthDate' || focusedItem === 'adultBirthDate'}
        onNext={() => birthCityRef.current?.focus()}
      />
      {values.isMinor && (
        <Notice
          tone="danger"
          title={t('dossier.identity.minorTitle')}
          message={t('dossier.identity.minorMessage')}
          action={{ label: t('dossier.identity.minorAction'), onPress: onReviewScope }}
        />
      )}
      <CommuneField
        ref={birthCityRef}
        label={t('dossier.identity.birthCity')}
        value={values.birthCity}
        onChange={(birthCity) => changeDeceased({ birthCity })}
        asksPostcode={false}
        autoFocus={focusedItem === 'birthCity'}
      />
      <ChoiceSection
        title={t('dossier.identity.sex')}
        values={SEXES}
        getLabel={(sex) => t(`domain.sexes.${sex}`)}
        value={values.sex}
        onChange={(sex) => changeDeceased({ sex })}
      />
    </>
  );
}
