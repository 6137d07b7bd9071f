import type { DraftDossier, DraftRecord } from '../../src/utils/dossier/schema';
import { buildDraftRecord } from '../builders/dossiers';

export function toDraftRecord(draft: DraftDossier | DraftRecord): DraftRecord {
  return 'dossier' in draft ? draft : buildDraftRecord(draft);
}
