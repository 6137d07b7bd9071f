import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAccountActions } from '../../hooks/useAccount';
import type { DraftDossier } from '../../utils/dossier/schema';
import { formatTimestamp } from '../../utils/format/timestamp';
import { FreeTextField } from '../form/FreeTextField';

/** Asks for the reason of a correction. Renders nothing for any other draft. */
export function CorrectionPanel({ dossier }: { dossier: DraftDossier }): ReactNode {
  const { t } = useTranslation();
  const { updateDraft } = useAccountActions();
  if (dossier.supersededSealedAt === null) return null;

  function saveReason(correctionReason: string): void {
    updateDraft(dossier.id, (record) => ({ ...record, dossier: { ...record.dossier, correctionReason } }));
  }

  return (
    <>
      <Notice
        icon="file-replace-outline"
        title={t('archive.correction.draftTitle', { sealedAt: formatTimestamp(dossier.supersededSealedAt) })}
        message={dossier.certDeclAt === null ? undefined : t('archive.correction.certificateReminder')}
      />
      <FreeTextField
        label={t('archive.correction.reason')}
        hint={t('archive.correction.reasonHint')}
        value={dossier.correctionReason}
        onChangeText={saveReason}
        multiline
      />
    </>
  );
}
