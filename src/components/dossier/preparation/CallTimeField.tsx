import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { confirmCallTime, restoreCallTime, setCallTime } from '../../../utils/dossier/preparation';
import { DateTimeField } from '../../input/DateTimeField';

export function CallTimeField({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const callTime = useDraft(dossierId, ({ dossier }) => dossier.callTime);
  const isConfirmed = useDraft(dossierId, ({ dossier }) => dossier.callTimeConfirmed);
  const updateDossier = useUpdateDossier(dossierId);
  return (
    <DateTimeField
      label={t('dossier.preparation.callTime')}
      value={callTime}
      isPrefilled={!isConfirmed}
      onConfirm={() => updateDossier(confirmCallTime)}
      onChange={(timestamp) => updateDossier((dossier, now) => setCallTime(dossier, timestamp, now))}
      onClear={() => updateDossier((dossier, now) => setCallTime(dossier, null, now))}
      onCancel={() =>
        updateDossier((dossier) => restoreCallTime(dossier, { callTime, callTimeConfirmed: isConfirmed }))
      }
    />
  );
}
