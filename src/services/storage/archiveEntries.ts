import { type ArchiveEntry, buildArchiveEntry } from '../../utils/archive/archiveEntry';
import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import { ARCHIVE_ENTRY, buildWrite, DOSSIER } from './records';
import type { RecordReader } from './recordStore';
import type { Repository } from './repository';

/** Edits are written between two pages, so a large archive does not delay them. */
const PAGE_SIZE = 200;

async function readEntries(
  repository: Repository,
  reader: RecordReader,
  dossierIds: string[],
): Promise<ArchiveEntry[]> {
  const entries = await reader.readRecords(ARCHIVE_ENTRY, dossierIds);
  // A seal whose format was unsupported when it arrived gets its summary once the app is updated.
  const idsWithoutSummary = dossierIds.filter((dossierId) => !entries.get(dossierId)?.summary);
  for (const [dossierId, dossier] of await reader.readRecords(DOSSIER, idsWithoutSummary)) {
    if (dossier.status !== 'sealed') continue;
    const check = checkDossierSeal(dossier.seal, dossierId, repository.getState().authUid);
    const entry = buildArchiveEntry(dossierId, dossier.seal, check.status === 'valid' ? check.content : null);
    entries.set(dossierId, entry);
    repository.save({ writes: [buildWrite(ARCHIVE_ENTRY, dossierId, entry)] });
  }
  return [...entries.values()];
}

/** Reads every list entry, and rebuilds from its seal any that is missing or unreadable. */
export async function readArchiveEntries(repository: Repository): Promise<ArchiveEntry[]> {
  const dossierIds = await repository.read((reader) => reader.listIds(DOSSIER));
  const entries: ArchiveEntry[] = [];
  for (let index = 0; index < dossierIds.length; index += PAGE_SIZE) {
    const pageIds = dossierIds.slice(index, index + PAGE_SIZE);
    entries.push(...(await repository.read((reader) => readEntries(repository, reader, pageIds))));
  }
  return entries;
}
