import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { ArchiveItem } from '../../utils/archive/archiveItems';
import { formatTimestamp } from '../../utils/format/timestamp';
import type { DossierData } from '../../utils/seal/v1/dossier';

interface RelatedDossiersProps {
  item: ArchiveItem;
  dossier: DossierData;
  onOpen(dossierId: string): void;
}

/** Links a sealed dossier to its correction, to the dossier that it corrects and to its duplicates. */
export function RelatedDossiers({ item, dossier, onOpen }: RelatedDossiersProps): ReactNode {
  const { t } = useTranslation();
  const { correctionId, originalId, duplicateIds } = item;

  function buildLink(
    label: string,
    dossierId: string | null,
  ): { label: string; onPress(): void } | undefined {
    return dossierId === null ? undefined : { label, onPress: () => onOpen(dossierId) };
  }

  return (
    <>
      {correctionId !== null && (
        <Notice
          tone="warning"
          icon="file-replace-outline"
          title={t('archive.related.supersededTitle')}
          message={t('archive.related.supersededMessage')}
          action={buildLink(t('archive.related.openCorrection'), correctionId)}
        />
      )}
      {dossier.supersededSealedAt !== null && (
        <Notice
          icon="file-replace-outline"
          title={t('archive.correction.draftTitle', {
            sealedAt: formatTimestamp(dossier.supersededSealedAt),
          })}
          message={t('archive.related.reason', { reason: dossier.correctionReason })}
          action={buildLink(t('archive.related.openOriginal'), originalId)}
        />
      )}
      {duplicateIds.map((duplicateId) => (
        <Notice
          key={duplicateId}
          tone="warning"
          icon="content-duplicate"
          title={t('archive.related.duplicateTitle')}
          message={t('archive.related.duplicateMessage')}
          action={buildLink(t('archive.related.openDuplicate'), duplicateId)}
        />
      ))}
    </>
  );
}
