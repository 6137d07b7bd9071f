import { useMemo } from 'react';

import { createDraftRecord, generateUuid } from '../services/identifiers';
import type { DraftDossier, DraftRecord } from '../utils/dossier/schema';
import { useServices } from './ServicesContext';

interface RecordFactory {
  generateId(): string;
  createDraftRecord(dossier: DraftDossier): DraftRecord;
}

export function useRecordFactory(): RecordFactory {
  const { random } = useServices();
  return useMemo(
    () => ({
      generateId: () => generateUuid(random),
      createDraftRecord: (dossier) => createDraftRecord(dossier, random),
    }),
    [random],
  );
}
