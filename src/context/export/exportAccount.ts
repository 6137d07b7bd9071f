import moment from 'moment';

import type { FileLocation } from '../../services/device/types';
import type { Services } from '../../services/types';
import type { ArchiveEntry } from '../../utils/archive/archiveEntry';
import type { DraftRecord } from '../../utils/dossier/schema';
import { serializeRecord } from '../../utils/export/exportRecords';
import { createExportWriter, type ExportWriter } from '../../utils/export/exportWriter';
import { getAttestationFilePath, getDossierFilePath, PROFILE_FILE_PATH } from '../../utils/export/format';
import { compareTimestamps } from '../../utils/format/timestamp';
import type { Nurse } from '../../utils/nurse/schema';
import type { AccountActions } from '../account/accountState';
import { getAttestationPdf } from '../attestation/getAttestationPdf';
import { runSteps, type TaskControl } from './runSteps';

type ExportServices = Pick<Services, 'clock' | 'config' | 'files' | 'keyDerivation' | 'printer' | 'random'>;

export interface ExportRequest extends TaskControl {
  passphrase: string;
  nurse: Nurse;
  drafts: DraftRecord[];
  archiveEntries: ArchiveEntry[];
}

interface ExportContents {
  sealedDossierIds: string[];
  draftCount: number;
  attestationCount: number;
  /** Sealed dossiers that could not be read, and are left out. */
  unreadableCount: number;
  /** Sealed dossiers exported without their PDF: it did not render, or the seal failed verification. */
  missingAttestationCount: number;
}

export interface ExportResult extends ExportContents {
  /** In the cache. The caller deletes it. */
  location: FileLocation;
}

/** One unreadable dossier or PDF is counted and skipped, so that it never blocks the backup of the others. */
async function addDossiers(
  services: ExportServices,
  actions: AccountActions,
  request: ExportRequest,
  writer: ExportWriter,
): Promise<ExportContents> {
  const contents: ExportContents = {
    sealedDossierIds: [],
    draftCount: request.drafts.length,
    attestationCount: 0,
    unreadableCount: 0,
    missingAttestationCount: 0,
  };

  async function addSealedDossier(dossierId: string): Promise<void> {
    const dossier = await actions.readSealedDossier(dossierId).catch(() => null);
    if (dossier === null) {
      contents.unreadableCount += 1;
      return;
    }
    const { seal, check } = dossier;
    await writer.addFile(getDossierFilePath(dossierId), serializeRecord(seal));
    contents.sealedDossierIds.push(dossierId);
    if (seal.attestationFingerprint === null) return;
    const pdf =
      check.status === 'valid'
        ? await getAttestationPdf(services, actions, seal, check.content).catch(() => null)
        : null;
    if (pdf === null) {
      contents.missingAttestationCount += 1;
      return;
    }
    await writer.addFile(getAttestationFilePath(dossierId), pdf);
    contents.attestationCount += 1;
  }

  // Oldest first, so that an import meets each original before its correction.
  const sortedEntries = [...request.archiveEntries].sort((first, second) =>
    compareTimestamps(first.sealedAt, second.sealedAt),
  );
  await runSteps([...sortedEntries, ...request.drafts], request, (item) =>
    'dossier' in item
      ? writer.addFile(getDossierFilePath(item.dossier.id), serializeRecord(item.dossier))
      : addSealedDossier(item.dossierId),
  );
  return contents;
}

/** Streams an encrypted export to the cache. It leaves no file when it fails or is aborted. */
export async function exportAccount(
  services: ExportServices,
  actions: AccountActions,
  request: ExportRequest,
): Promise<ExportResult> {
  const { clock, files, keyDerivation, random } = services;
  const createdAt = moment.parseZone(clock.getTimestamp());
  const location: FileLocation = {
    root: 'cache',
    path: `egard-export-${createdAt.format('YYYY-MM-DD-HHmmss')}.zip`,
  };
  const output = await files.openWriter(location);

  async function writeContents(): Promise<ExportContents> {
    const writer = await createExportWriter({
      passphrase: request.passphrase,
      createdAt: createdAt.toDate(),
      deriveKey: keyDerivation.deriveScryptKey,
      getRandomBytes: random.getBytes,
      write: output.write,
    });
    await writer.addFile(PROFILE_FILE_PATH, serializeRecord(request.nurse));
    const contents = await addDossiers(services, actions, request, writer);
    await writer.finish();
    return contents;
  }

  try {
    return { ...(await writeContents().finally(output.close)), location };
  } catch (error) {
    await files.deleteFile(location);
    throw error;
  }
}
