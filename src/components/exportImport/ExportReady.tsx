import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { ExportResult } from '../../context/export/exportAccount';
import { useExportSharing } from '../../hooks/exportImport/useExportSharing';
import { DiscardGuard } from '../form/DiscardGuard';
import { CountRow } from './CountRow';

interface ExportReadyProps {
  header: ReactNode;
  result: ExportResult;
  onDone(): void;
}

export function ExportReady({ header, result, onDone }: ExportReadyProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport' });
  const { status, wasShareSheetShown, shareExport } = useExportSharing(result);
  const { unreadableCount, missingAttestationCount } = result;
  const omissions = [
    ...(unreadableCount > 0 ? [t('export.unreadable', { count: unreadableCount })] : []),
    ...(missingAttestationCount > 0
      ? [t('export.missingAttestation', { count: missingAttestationCount })]
      : []),
  ];
  useAnnouncement(t('export.readyTitle'));

  return (
    <Screen
      header={header}
      title={t('export.readyTitle')}
      subtitle={result.location.path}
      footer={
        <>
          <Button
            variant={wasShareSheetShown ? 'secondary' : 'primary'}
            icon="share-variant-outline"
            label={t(wasShareSheetShown ? 'export.shareAgain' : 'export.share')}
            isBusy={status === 'sharing'}
            onPress={() => void shareExport()}
          />
          {wasShareSheetShown && <Button label={t('done')} onPress={onDone} />}
        </>
      }
    >
      {status === 'failed' && (
        <Notice tone="danger" title={t('export.shareFailedTitle')} message={t('export.shareFailedMessage')} />
      )}
      {omissions.length > 0 && (
        <Notice tone="warning" title={t('export.partialTitle')} message={omissions.join(' ')} />
      )}
      {wasShareSheetShown ? (
        <Notice title={t('export.checkTitle')} message={t('export.checkMessage')} />
      ) : (
        <Notice icon="tray-arrow-up" title={t('export.saveTitle')} message={t('export.saveMessage')} />
      )}
      <Card>
        <CountRow icon="archive-outline" label={t('sealedDossiers')} count={result.sealedDossierIds.length} />
        <CountRow
          icon="file-certificate-outline"
          label={t('export.attestations')}
          count={result.attestationCount}
        />
        <CountRow icon="file-document-edit-outline" label={t('drafts')} count={result.draftCount} />
      </Card>
      <DiscardGuard hasChanges={!wasShareSheetShown} keyPrefix="exportImport.export.discard" />
    </Screen>
  );
}
