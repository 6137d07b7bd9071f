import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { type CopySheetField, OFFICIAL_TOOL_URL } from '../../utils/copySheet/copySheet';

export type CopyStatus = 'idle' | 'copied' | 'failed';

interface CopySheetActions {
  getCopyStatus(field: CopySheetField): CopyStatus;
  copyField(field: CopySheetField): void;
  hasOpenFailed: boolean;
  openOfficialTool(): void;
}

export function useCopySheetActions(): CopySheetActions {
  const { clipboard, linking } = useServices();
  const [copyStatuses, setCopyStatuses] = useState<Record<string, CopyStatus>>({});
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function copyField({ labelKey, value }: CopySheetField): void {
    const setStatus = (status: CopyStatus): void =>
      setCopyStatuses((statuses) => ({ ...statuses, [labelKey]: status }));
    clipboard.copyText(value).then(
      () => setStatus('copied'),
      () => setStatus('failed'),
    );
  }

  function openOfficialTool(): void {
    linking.openUrl(OFFICIAL_TOOL_URL).then(
      () => setHasOpenFailed(false),
      () => setHasOpenFailed(true),
    );
  }

  return {
    getCopyStatus: (field) => copyStatuses[field.labelKey] ?? 'idle',
    copyField,
    hasOpenFailed,
    openOfficialTool,
  };
}
