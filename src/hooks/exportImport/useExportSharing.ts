import { useState } from 'react';

import type { ExportResult } from '../../context/export/exportAccount';
import { useServices } from '../../context/ServicesContext';
import { useAccountActions } from '../useAccount';

interface ExportSharing {
  status: 'idle' | 'sharing' | 'failed';
  /** True once the share sheet has closed. Neither platform tells whether the file was saved. */
  wasShareSheetShown: boolean;
  shareExport(): Promise<void>;
}

export function useExportSharing({ location, sealedDossierIds }: ExportResult): ExportSharing {
  const { sharing } = useServices();
  const { recordAuditEvents } = useAccountActions();
  const [status, setStatus] = useState<ExportSharing['status']>('idle');
  const [wasShareSheetShown, setWasShareSheetShown] = useState(false);

  async function shareExport(): Promise<void> {
    setStatus('sharing');
    try {
      await sharing.shareFile(location, 'application/zip');
    } catch {
      return setStatus('failed');
    }
    if (!wasShareSheetShown) recordAuditEvents(sealedDossierIds, 'exported');
    setWasShareSheetShown(true);
    setStatus('idle');
  }

  return { status, wasShareSheetShown, shareExport };
}
