import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { useCorrection } from '../../hooks/archive/useCorrection';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';
import type { DraftDossier } from '../../utils/dossier/schema';

interface CorrectionRowProps {
  dossier: VerifiedDossier;
  onOpenDraft(draft: DraftDossier): void;
}

/** Starts a correction after confirmation, or reopens the one in progress. */
export function CorrectionRow({ dossier, onOpenDraft }: CorrectionRowProps): ReactNode {
  const { t } = useTranslation();
  const { openCorrection, createCorrection } = useCorrection(dossier);
  const [isConfirming, setIsConfirming] = useState(false);

  if (openCorrection !== null) {
    return (
      <ListRow
        icon="file-edit-outline"
        title={t('archive.correction.resume')}
        status={{ icon: 'progress-pencil', color: 'warning', label: t('archive.correction.notSealed') }}
        onPress={() => onOpenDraft(openCorrection)}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="file-edit-outline"
        title={t('archive.correction.issue')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('archive.correction.confirmTitle')}
          message={t('archive.correction.confirmMessage')}
          confirmLabel={t('archive.correction.confirm')}
          onConfirm={() => onOpenDraft(createCorrection())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
