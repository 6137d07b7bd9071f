import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useDraft, useUpdateDossier } from '../../hooks/dossier/useDraft';
import { formatTimestamp } from '../../utils/format/timestamp';
import { FreeTextField } from '../form/FreeTextField';

interface CorrectionPanelProps {
  dossierId: string;
  reasonRef: Ref<TextInput>;
}

/** Asks for the reason of a correction. Renders nothing for any other draft. */
export function CorrectionPanel({ dossierId, reasonRef }: CorrectionPanelProps): ReactNode {
  const { t } = useTranslation();
  const { supersededSealedAt, correctionReason, hasDeclaration } = useDraft(dossierId, ({ dossier }) => ({
    supersededSealedAt: dossier.supersededSealedAt,
    correctionReason: dossier.correctionReason,
    hasDeclaration: dossier.certDeclAt !== null,
  }));
  const updateDossier = useUpdateDossier(dossierId);
  if (supersededSealedAt === null) return null;

  return (
    <>
      <Notice
        icon="file-replace-outline"
        title={t('archive.correction.draftTitle', { sealedAt: formatTimestamp(supersededSealedAt) })}
        message={hasDeclaration ? t('archive.correction.certificateReminder') : undefined}
      />
      <FreeTextField
        ref={reasonRef}
        label={t('archive.correction.reason')}
        hint={t('archive.correction.reasonHint')}
        value={correctionReason}
        onChangeText={(text) => updateDossier((dossier) => ({ ...dossier, correctionReason: text }))}
        multiline
      />
    </>
  );
}
