import fc from 'fast-check';

import { REQUEST_TIMEOUT_MS } from '../../src/services/sync/requestSender';
import { UPLOAD_DEBOUNCE_MS } from '../../src/services/sync/syncEngine';
import { listQueuedEvents } from '../../src/utils/sync/syncQueue';
import { buildDossierId, buildFrozenDossier, buildNurse } from '../builders/dossiers';
import { addOwnDraft, editContext } from '../support/testDevice';
import { assertDeletedDraftsStayDeleted, assertSyncedItemsReachedServer } from './invariants';
import type { History, Model } from './model';
import type { Simulation } from './simulation';

/** `index` picks the dossier, the delayed call or the duration that the step acts on. */
type Step = (model: Model, simulation: Simulation, index: number) => void | Promise<void>;

const SHORT_SIGNATURE = { signatureStrokes: ['10,10 20,20'] };
const DURATIONS_MS = [UPLOAD_DEBOUNCE_MS, 5_000, REQUEST_TIMEOUT_MS, 600_000];

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** A rejected operation is simply not acknowledged. */
function onAcknowledged<Result>(operation: Promise<Result>, callback: (result: Result) => void): void {
  operation.then(callback, () => {});
}

function recordEdit({ store }: Simulation, history: History | undefined, value: string | null): void {
  if (history === undefined) throw new Error('The store holds a draft that was never added');
  const index = history.values.push(value) - 1;
  onAcknowledged(store.actions.flushWrites(), () => (history.acknowledgedIndex = index));
}

function pickDraft({ store }: Simulation, index: number) {
  return pickItem(Object.values(store.getState().drafts), index)?.dossier;
}

function addDossier(
  model: Model,
  simulation: Simulation,
  overrides: Parameters<typeof addOwnDraft>[1],
): void {
  const id = buildDossierId(model.dossiers.size + 1);
  const contextText = model.generateValue();
  model.dossiers.set(id, { values: [null], acknowledgedIndex: 0 });
  addOwnDraft(simulation.store, { id, contextText, ...overrides });
  recordEdit(simulation, model.dossiers.get(id), contextText);
}

const STEPS: Record<string, Step> = {
  addDraft: (model, simulation) => addDossier(model, simulation, {}),
  addCorrection(model, simulation) {
    const [dossierId, original] = [...model.acknowledgedSeals].at(-1) ?? [];
    if (!dossierId || !original || model.correctedIds.has(dossierId)) return;
    model.correctedIds.add(dossierId);
    const { verifyToken: supersededToken, sealedAt: supersededSealedAt } = original;
    addDossier(model, simulation, { supersededToken, supersededSealedAt, correctionReason: 'Nom' });
  },
  editDraft(model, simulation, index) {
    const draft = pickDraft(simulation, index);
    if (!draft) return;
    const contextText = model.generateValue();
    editContext(simulation.store, draft.id, contextText);
    recordEdit(simulation, model.dossiers.get(draft.id), contextText);
  },
  deleteDraft(model, simulation, index) {
    const draft = pickDraft(simulation, index);
    if (!draft) return;
    simulation.store.actions.deleteDraft(draft.id);
    recordEdit(simulation, model.dossiers.get(draft.id), null);
  },
  sealDraft(model, simulation, index) {
    const draft = pickDraft(simulation, index);
    if (!draft) return;
    const frozenDossier = buildFrozenDossier(draft, buildNurse(SHORT_SIGNATURE));
    model.attemptedFingerprints.add(frozenDossier.fingerprint);
    onAcknowledged(simulation.store.actions.sealDraft(frozenDossier), (seal) => {
      if (!model.acknowledgedSeals.has(draft.id)) model.acknowledgedSeals.set(draft.id, seal);
    });
  },
  editProfile(model, simulation) {
    const surname = model.generateValue();
    const updatedAt = simulation.device.clock.getTimestamp();
    simulation.store.actions.saveNurse(buildNurse({ ...SHORT_SIGNATURE, surname, updatedAt }));
    recordEdit(simulation, model.profile, surname);
  },
  showQrCode(model, { store }, index) {
    const dossierId = pickItem([...model.acknowledgedSeals.keys()], index);
    if (!dossierId) return;
    store.actions.recordAuditEvent(dossierId, 'qr_shown');
    const events = listQueuedEvents(store.getState().syncItems);
    onAcknowledged(store.actions.flushWrites(), () =>
      events.forEach(({ id }) => model.acknowledgedEventIds.add(id)),
    );
  },
  syncNow: (_model, { store }) => void store.actions.syncNow(),
  advanceTime: (_model, simulation, index) => simulation.advanceTime(pickItem(DURATIONS_MS, index) ?? 0),
  releaseDelayedCall(_model, { faults: { delayedCalls } }, index) {
    delayedCalls.splice(index % delayedCalls.length, 1)[0]?.();
  },
  restartApp: (_model, simulation) => simulation.killProcess(),
};

/** Listed a second time, which doubles their frequency. */
const FREQUENT_STEPS = ['addDraft', 'editDraft', 'syncNow', 'advanceTime', 'releaseDelayedCall'];

function buildCommand(name: string, index: number): fc.AsyncCommand<Model, Simulation> {
  return {
    check: () => true,
    async run(model, simulation) {
      await STEPS[name]?.(model, simulation, index);
      await simulation.runUntilIdle();
      assertSyncedItemsReachedServer(model, simulation);
      assertDeletedDraftsStayDeleted(simulation);
    },
    toString: () => `${name}(${index})`,
  };
}

export const commandsArbitrary = fc.commands(
  [...Object.keys(STEPS), ...FREQUENT_STEPS].map((name) =>
    fc.nat(11).map((index) => buildCommand(name, index)),
  ),
  { maxCommands: 60, size: 'max' },
);
