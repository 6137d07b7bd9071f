import { useMemo } from 'react';

import { generateHmacKey, generateUuid } from '../services/identifiers';
import { createDeviceSecret } from '../utils/dossier/createDraft';
import type { DraftDossier, DraftRecord } from '../utils/dossier/schema';
import { useServices } from './ServicesContext';

interface Identifiers {
  generateId(): string;
  /** Wraps a new draft with its own HMAC key, no identifiers and no dictations. */
  createDraftRecord(dossier: DraftDossier): DraftRecord;
}

export function useIdentifiers(): Identifiers {
  const { random } = useServices();
  return useMemo(
    () => ({
      generateId: () => generateUuid(random),
      createDraftRecord: (dossier) => ({
        dossier,
        deviceSecret: createDeviceSecret(generateHmacKey(random)),
        dictations: [],
      }),
    }),
    [random],
  );
}
