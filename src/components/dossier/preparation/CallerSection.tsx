import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { CALLER_ROLES } from '../../../utils/seal/v1/dossier';
import { ChoiceSection } from '../ChoiceSection';

export function CallerSection({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const callerRole = useDraft(dossierId, ({ dossier }) => dossier.callerRole);
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <ChoiceSection
      title={t('dossier.preparation.caller')}
      values={CALLER_ROLES}
      getLabel={(role) => t(`domain.callerRoles.${role}`)}
      value={callerRole}
      onChange={(role) => updateDossier((dossier) => ({ ...dossier, callerRole: role }))}
    />
  );
}
