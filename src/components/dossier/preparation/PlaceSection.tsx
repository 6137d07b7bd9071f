import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { type PlaceOfDeath, updatePlaceOfDeath } from '../../../utils/dossier/preparation';
import { LOCATION_TYPES } from '../../../utils/seal/v1/dossier';
import { FreeTextField } from '../../form/FreeTextField';
import { CommuneField } from '../../input/CommuneField';
import { ChoiceSection } from '../ChoiceSection';

export function PlaceSection({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const place = useDraft(dossierId, ({ dossier: { locationType, address, deathCity } }) => ({
    locationType,
    address,
    deathCity,
  }));
  const updateDossier = useUpdateDossier(dossierId);
  const communeRef = useRef<TextInput>(null);

  function changePlace(changes: Partial<PlaceOfDeath>): void {
    updateDossier((dossier) => updatePlaceOfDeath(dossier, changes));
  }

  return (
    <ChoiceSection
      title={t('dossier.preparation.place')}
      values={LOCATION_TYPES}
      getLabel={(locationType) => t(`domain.locationTypes.${locationType}`)}
      value={place.locationType}
      onChange={(locationType) => changePlace({ locationType })}
    >
      <FreeTextField
        label={t('dossier.preparation.address')}
        value={place.address}
        onChangeText={(address) => changePlace({ address })}
        onNext={() => communeRef.current?.focus()}
      />
      <CommuneField
        ref={communeRef}
        label={t('dossier.preparation.commune')}
        value={place.deathCity}
        onChange={(deathCity) => changePlace({ deathCity })}
      />
    </ChoiceSection>
  );
}
