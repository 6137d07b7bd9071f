import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import type { DraftDossier } from '../../../src/utils/dossier/schema';
import { getDeletionEventId } from '../../../src/utils/sync/deletionEvent';
import { buildDraft, SEALED_AT } from '../../builders/dossiers';
import { type Caller, createRulesEnvironment, type RulesEnvironment } from './rulesEnvironment';

let environment: RulesEnvironment;
let draft: DraftDossier;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.close());

beforeEach(async () => {
  draft = buildDraft({ id: randomUUID(), authUid: 'owner' });
  await environment.seedDocument(`dossiers/${draft.id}`, draft);
});

function getDraftReference() {
  return environment.getDatabase('owner').doc(`dossiers/${draft.id}`);
}

function getEventReference(caller: Caller, deviceId = draft.deviceId) {
  return environment.getDatabase(caller).doc(`events/${getDeletionEventId(draft.id, deviceId)}`);
}

function buildEvent(authUid: string, deviceId = draft.deviceId) {
  return { authUid, dossierId: draft.id, eventType: 'draft_deleted', deviceId };
}

function deleteDraft(deviceId = draft.deviceId, eventFields: object = {}): Promise<void> {
  return environment
    .getDatabase('owner')
    .batch()
    .delete(getDraftReference())
    .set(getEventReference('owner', deviceId), { ...buildEvent('owner', deviceId), ...eventFields })
    .commit();
}

test('refuses a draft that its own device deleted', async () => {
  await deleteDraft();

  await assertFails(getDraftReference().set(draft));
});

test('accepts a draft that another device deleted', async () => {
  await deleteDraft(randomUUID());

  await assertSucceeds(getDraftReference().set(draft));
});

test('accepts the same deletion twice', async () => {
  await deleteDraft();

  await assertSucceeds(deleteDraft());
});

test.each([
  ['another authUid', { authUid: 'otherNurse' }],
  ['a dossierId that differs from its id', { dossierId: randomUUID() }],
  ['content of the draft', { address: '3 rue Marchande' }],
])('refuses a deletion event with %s', async (_description, fields) => {
  await assertFails(deleteDraft(draft.deviceId, fields));
});

test.each(['owner', 'otherNurse'] as const)(
  'refuses %s a deletion event for a draft that stays',
  async (caller) => {
    await assertFails(getEventReference(caller).set(buildEvent(caller)));
  },
);

test('refuses a deletion event from an account without the role', async () => {
  await environment.deleteDocument(`dossiers/${draft.id}`);

  await assertFails(getEventReference('ownerWithoutRole').set(buildEvent('ownerWithoutRole')));
});

test('refuses an audit event under the id of a deletion', async () => {
  const event = { authUid: 'otherNurse', dossierId: draft.id, eventType: 'qr_shown', occurredAt: SEALED_AT };

  await assertFails(getEventReference('otherNurse').set(event));
});
