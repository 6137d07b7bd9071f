import { buildIncomingDraftChange, buildSealItem, addUpload } from '../../services/storage/changes';
import { buildIncomingSealChange } from '../../services/storage/incomingSeal';
import { DOSSIER, type StoredDossier } from '../../services/storage/records';
import type { Change } from '../../services/storage/repository';
import { draftDossierSchema } from '../../utils/dossier/schema';
import { checkSeal } from '../../utils/seal/seal';
import type { AccountActions } from './accountState';
import type { ActionContext } from './actionContext';

type ImportActions = Pick<AccountActions, 'importSeal' | 'importDraft'>;

export function createImportActions({ repository, sync, random }: ActionContext): ImportActions {
  const { authUid, deviceId } = repository.getState();

  function assertOwner(dossierId: string, ownerUid: string): void {
    if (ownerUid !== authUid) {
      throw new Error(
        `Cannot import dossier ${dossierId}: expected authUid ${authUid}, received ${ownerUid}`,
      );
    }
  }

  /** Resolves to false when `buildChange` keeps the stored record. */
  async function commitImport(
    dossierId: string,
    buildChange: (stored: StoredDossier | undefined) => Change | null,
  ): Promise<boolean> {
    let isImported = false;
    await repository.commit(async (reader) => {
      const change = buildChange(await reader.readRecord(DOSSIER, dossierId));
      isImported = change !== null;
      return change ? [change] : [];
    });
    return isImported;
  }

  return {
    async importSeal(seal) {
      const check = checkSeal(seal);
      if (check.status !== 'valid') {
        throw new Error(`Cannot import seal ${seal.verifyToken}: expected valid, received ${check.status}`);
      }
      const { dossierId } = check.content;
      assertOwner(dossierId, check.content.authUid);
      const isImported = await commitImport(dossierId, (stored) => {
        const change = buildIncomingSealChange({ dossierId, authUid, seal, check }, stored, deviceId);
        return change && addUpload(buildSealItem(seal, check.content), change);
      });
      if (isImported) sync.scheduleUpload();
      return isImported;
    },

    // The draft is not uploaded: the server may hold a later version, or its deletion, and the
    // next restore applies either.
    async importDraft(dossier) {
      assertOwner(dossier.id, dossier.authUid);
      return commitImport(dossier.id, (stored) =>
        stored ? null : buildIncomingDraftChange(draftDossierSchema.parse(dossier), random),
      );
    },
  };
}
