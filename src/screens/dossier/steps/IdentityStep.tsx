import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { CivilStatusFields } from '../../../components/dossier/identity/CivilStatusFields';
import { DeathCitySection } from '../../../components/dossier/identity/DeathCitySection';
import { HomeAddressSection } from '../../../components/dossier/identity/HomeAddressSection';
import { IdentifierFields } from '../../../components/dossier/identity/IdentifierFields';
import { StepLayout, type StepProps } from '../StepLayout';
import { useDraftNavigation } from '../useDraftNavigation';

export function IdentityStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { dossierId, focusedItem } = step;
  const navigation = useNavigation();
  const { editStep } = useDraftNavigation(dossierId);
  return (
    <StepLayout step={step} title={t('dossier.identity.title')}>
      <Button
        variant="secondary"
        icon="card-account-details-outline"
        label={t('dossier.identity.scan')}
        onPress={() => navigation.navigate('IdScan', { dossierId })}
      />
      <CivilStatusFields
        dossierId={dossierId}
        focusedItem={focusedItem}
        onReviewScope={() => editStep('arrival')}
      />
      <DeathCitySection dossierId={dossierId} autoFocus={focusedItem === 'deathCity'} />
      <HomeAddressSection dossierId={dossierId} />
      <IdentifierFields dossierId={dossierId} />
    </StepLayout>
  );
}
