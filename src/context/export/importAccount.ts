import type { Services } from '../../services/types';
import { ExportError } from '../../utils/export/exportError';
import { type ExportFile, type LockedExport, unlockExport } from '../../utils/export/exportReader';
import { parseExportedDossier, parseExportedProfile } from '../../utils/export/exportRecords';
import { isDossierFilePath, PROFILE_FILE_PATH } from '../../utils/export/format';
import type { AccountActions } from '../account/accountState';
import { type Progress, runSteps } from './runSteps';

export interface ImportProgress extends Progress {
  phase: 'checking' | 'adding';
}

interface ImportRequest {
  lockedExport: LockedExport;
  passphrase: string;
  authUid: string;
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

export interface ImportResult {
  addedSealCount: number;
  addedDraftCount: number;
  /** Already on this device, or drafts deleted or sealed since the export. */
  skippedCount: number;
  alteredCount: number;
}

async function checkProfile(files: ExportFile[], authUid: string): Promise<void> {
  const profileFile = files.find((file) => file.filePath === PROFILE_FILE_PATH);
  if (profileFile === undefined) throw new ExportError('damaged', `Damaged export: no ${PROFILE_FILE_PATH}`);
  parseExportedProfile(await profileFile.decrypt(), authUid);
}

async function addDossier(
  actions: AccountActions,
  file: ExportFile,
  authUid: string,
): Promise<keyof ImportResult> {
  const dossier = parseExportedDossier(await file.decrypt(), authUid);
  switch (dossier.kind) {
    case 'seal':
      return (await actions.importSeal(dossier.seal)) ? 'addedSealCount' : 'skippedCount';
    case 'draft':
      return (await actions.importDraft(dossier.draft)) ? 'addedDraftCount' : 'skippedCount';
    case 'altered':
      return 'alteredCount';
  }
}

/**
 * Checks the whole export, then adds the dossiers that this device lacks: an `ExportError` means that
 * nothing was added. PDFs are checked and not kept, since no seal covers their bytes; they are rendered
 * again from the seal on demand.
 */
export async function importAccount(
  { keyDerivation }: Pick<Services, 'keyDerivation'>,
  actions: AccountActions,
  { lockedExport, passphrase, authUid, signal, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const runPhase = (
    phase: ImportProgress['phase'],
    phaseFiles: ExportFile[],
    step: (file: ExportFile) => Promise<void>,
  ): Promise<void> =>
    runSteps(phaseFiles, { signal, onProgress: (progress) => onProgress({ ...progress, phase }) }, step);

  const files = await unlockExport(lockedExport, passphrase, keyDerivation.deriveScryptKey);
  await checkProfile(files, authUid);
  await runPhase('checking', files, async (file) => {
    const bytes = await file.decrypt();
    if (isDossierFilePath(file.filePath)) parseExportedDossier(bytes, authUid);
  });

  const result: ImportResult = { addedSealCount: 0, addedDraftCount: 0, skippedCount: 0, alteredCount: 0 };
  const dossierFiles = files.filter((file) => isDossierFilePath(file.filePath));
  await runPhase('adding', dossierFiles, async (file) => {
    result[await addDossier(actions, file, authUid)] += 1;
  });
  await actions.flushWrites();
  return result;
}
