import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { Section } from '../../../../components/Section';
import { ValueRow } from '../../../../components/ValueRow';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { EMPTY_CITY } from '../../../utils/dossier/createDraft';
import {
  confirmHomeAddress,
  type HomeAddress,
  isHomeAddressPrefilled,
} from '../../../utils/dossier/identity';
import { formatCityWithPostcode } from '../../../utils/format/names';
import { FreeTextField } from '../../form/FreeTextField';
import { CommuneField } from '../../input/CommuneField';

export function HomeAddressSection({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const { homeAddress, homeCity, isPrefilled } = useDraft(dossierId, ({ dossier }) => ({
    homeAddress: dossier.deceased.homeAddress,
    homeCity: dossier.deceased.homeCity,
    isPrefilled: isHomeAddressPrefilled(dossier),
  }));
  const updateDossier = useUpdateDossier(dossierId);
  const homeCityRef = useRef<TextInput>(null);

  function confirmAddress(changes?: Partial<HomeAddress>): void {
    updateDossier((dossier) => confirmHomeAddress(dossier, changes));
  }

  return (
    <Section title={t('dossier.identity.home')}>
      {isPrefilled ? (
        <Card>
          <ValueRow
            label={t('dossier.identity.prefilledHome')}
            value={`${homeAddress}\n${formatCityWithPostcode(homeCity)}`.trim()}
            valueVariant="bodyStrong"
            action={{ label: t('common.confirm'), onPress: () => confirmAddress() }}
          />
          <ListRow
            title={t('dossier.identity.editHome')}
            onPress={() => confirmAddress({ homeAddress: '', homeCity: EMPTY_CITY })}
          />
        </Card>
      ) : (
        <>
          <FreeTextField
            label={t('dossier.identity.homeAddress')}
            value={homeAddress}
            onChangeText={(text) => confirmAddress({ homeAddress: text })}
            onNext={() => homeCityRef.current?.focus()}
          />
          <CommuneField
            ref={homeCityRef}
            label={t('dossier.identity.homeCity')}
            value={homeCity}
            onChange={(city) => confirmAddress({ homeCity: city })}
          />
        </>
      )}
    </Section>
  );
}
