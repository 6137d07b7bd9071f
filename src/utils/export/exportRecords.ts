import { type DraftDossier, draftDossierSchema } from '../dossier/schema';
import { encodeUtf8 } from '../encoding/bytes';
import { type Nurse, nurseSchema } from '../nurse/schema';
import { checkSeal, type Seal, sealSchema } from '../seal/seal';
import { ExportError } from './exportError';
import { parseJsonBytes, PROFILE_FILE_PATH } from './format';

type ExportedDossier =
  | { kind: 'seal'; seal: Seal }
  | { kind: 'draft'; draft: DraftDossier }
  /** A seal that fails verification. The export holds it as the phone did. */
  | { kind: 'altered' };

export function serializeRecord(record: Nurse | DraftDossier | Seal): Uint8Array {
  return encodeUtf8(JSON.stringify(record, null, 2));
}

function assertSameAccount(recordAuthUid: string, authUid: string): void {
  if (recordAuthUid !== authUid) {
    throw new ExportError('other_account', 'The authUid of the export differs from the signed-in account');
  }
}

export function parseExportedProfile(bytes: Uint8Array, authUid: string): Nurse {
  const nurse = nurseSchema.safeParse(parseJsonBytes(bytes)).data;
  if (nurse === undefined) throw new ExportError('damaged', `Damaged export: invalid ${PROFILE_FILE_PATH}`);
  assertSameAccount(nurse.authUid, authUid);
  return nurse;
}

function verifyExportedSeal(seal: Seal, authUid: string): ExportedDossier {
  const check = checkSeal(seal);
  if (check.status === 'altered') return { kind: 'altered' };
  if (check.status === 'unsupported_version') {
    throw new ExportError('newer_version', 'The export holds a seal with an unsupported formatVersion');
  }
  assertSameAccount(check.content.authUid, authUid);
  return { kind: 'seal', seal };
}

export function parseExportedDossier(bytes: Uint8Array, authUid: string): ExportedDossier {
  const json = parseJsonBytes(bytes);
  const seal = sealSchema.safeParse(json).data;
  if (seal !== undefined) return verifyExportedSeal(seal, authUid);
  const draft = draftDossierSchema.safeParse(json).data;
  if (draft === undefined) {
    throw new ExportError('damaged', 'Damaged export: a dossier is neither a seal nor a draft');
  }
  assertSameAccount(draft.authUid, authUid);
  return { kind: 'draft', draft };
}
