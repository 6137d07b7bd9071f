import type { AccountStore } from '../../src/context/account/accountState';
import type { Seal } from '../../src/utils/seal/seal';
import { buildCertifiedDraft } from '../builders/dossiers';
import { createTestDevice, startAccount } from '../support/testDevice';
import { listAllowedValues, type Model } from './model';
import type { Simulation } from './simulation';

/** Holds after every step: nothing leaves the queue before the server has its current version. */
export function assertSyncedItemsReachedServer(model: Model, simulation: Simulation): void {
  const { syncItems, drafts, nurse } = simulation.store.getState();
  const isSynced = (itemId: string) => !syncItems.some(({ id }) => id === itemId);
  const unsentIds = [
    ...Object.values(drafts).flatMap(({ dossier }) =>
      simulation.hasReceived('saveDraft', dossier) ? [] : dossier.id,
    ),
    ...[...model.acknowledgedSeals].flatMap(([id, seal]) =>
      simulation.hasReceived('publishSeal', seal) ? [] : id,
    ),
    ...(nurse === null || simulation.hasReceived('saveNurse', nurse) ? [] : [nurse.authUid]),
  ];
  expect(unsentIds.filter(isSynced)).toEqual([]);
}

/** Holds after every step, whatever upload is still in transit. */
export function assertDeletedDraftsStayDeleted({ deletedIds, backend, store }: Simulation): void {
  const draftIds = [...backend.documents.drafts.keys(), ...Object.keys(store.getState().drafts)];
  expect(draftIds.filter((id) => deletedIds.has(id))).toEqual([]);
}

async function readSeals({ actions, getState }: AccountStore): Promise<Map<string, Seal>> {
  await actions.loadArchive();
  const dossiers = await Promise.all(
    getState().archiveEntries.map(({ dossierId }) => actions.readSealedDossier(dossierId)),
  );
  return new Map(dossiers.map(({ dossierId, seal }) => [dossierId, seal]));
}

export async function assertAcknowledgedEditsSurvived(model: Model, store: AccountStore): Promise<void> {
  const { drafts, nurse } = store.getState();
  const seals = await readSeals(store);
  expect(listAllowedValues(model.profile)).toContain(nurse?.surname ?? null);
  for (const [dossierId, history] of model.dossiers) {
    const seal = seals.get(dossierId);
    if (seal) expect(model.attemptedFingerprints).toContain(seal.fingerprint);
    else expect(listAllowedValues(history)).toContain(drafts[dossierId]?.dossier.contextText ?? null);
  }
  for (const [dossierId, seal] of model.acknowledgedSeals) expect(seals.get(dossierId)).toEqual(seal);
}

/** A second, different seal of a dossier would be refused and would stay in the queue. */
export async function assertServerMatchesDevice(model: Model, { store, backend }: Simulation): Promise<void> {
  const { syncItems, drafts, nurse, authUid } = store.getState();
  const { documents } = backend;
  expect(syncItems).toEqual([]);
  expect(documents.nurses.get(authUid) ?? null).toEqual(nurse);
  expect(documents.drafts).toEqual(
    new Map(Object.values(drafts).map(({ dossier }) => [dossier.id, dossier])),
  );
  expect(new Map([...documents.seals].map(([dossierId, { seal }]) => [dossierId, seal]))).toEqual(
    await readSeals(store),
  );
  expect([...documents.events.keys()]).toEqual(expect.arrayContaining([...model.acknowledgedEventIds]));
}

/** A new phone restores the same drafts, and an export that holds the deleted ones adds nothing. */
export async function assertNewPhoneSkipsDeletedDrafts({
  store,
  backend,
  deletedIds,
}: Simulation): Promise<void> {
  const { actions, getState } = await startAccount(createTestDevice(backend));
  for (const id of deletedIds) await actions.importDraft(buildCertifiedDraft({ id }));
  expect(Object.keys(getState().drafts).sort()).toEqual(Object.keys(store.getState().drafts).sort());
}
