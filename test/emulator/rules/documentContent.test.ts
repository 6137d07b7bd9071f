import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import type { AuditEvent, DraftDossier } from '../../../src/utils/dossier/schema';
import { buildDeceased, buildDoctorCalledDraft, buildNurse, SEALED_AT } from '../../builders/dossiers';
import { type Caller, createRulesEnvironment, type RulesEnvironment } from './rulesEnvironment';

const SSN = '234031501400123';
const CITY_WITH_SSN = { name: 'Aurillac', postcode: '15000', isListed: true, ssn: SSN };

let environment: RulesEnvironment;
let id: string;
let draft: DraftDossier;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.close());

beforeEach(() => {
  id = randomUUID();
  draft = buildDoctorCalledDraft({ id, authUid: 'owner' });
});

function getDocument(collectionName: string, caller: Caller = 'owner') {
  return environment.getDatabase(caller).collection(collectionName).doc(id);
}

describe('draft', () => {
  const forbiddenFields: [string, object][] = [
    ['another authUid', { authUid: 'otherNurse' }],
    ['the status sealed', { status: 'sealed' }],
    ['another id', { id: randomUUID() }],
    ['a sealedContent key', { sealedContent: '{}' }],
    ['an ssn key', { ssn: SSN }],
    ['an idNumber key', { idNumber: 'X4RTBPFW4' }],
    ['a deviceSecret key', { deviceSecret: { ssn: SSN } }],
    ['an ssn key in deceased', { deceased: { ...buildDeceased(), ssn: SSN } }],
    ['an ssn key in deathCity', { deathCity: CITY_WITH_SSN }],
    ['an ssn key in deceased.birthCity', { deceased: buildDeceased({ birthCity: CITY_WITH_SSN }) }],
    ['an ssn key in deceased.homeCity', { deceased: buildDeceased({ homeCity: CITY_WITH_SSN }) }],
  ];

  test('is accepted with every section filled in', async () => {
    await assertSucceeds(getDocument('dossiers').set(draft));
  });

  test.each(forbiddenFields)('cannot be created with %s', async (_description, fields) => {
    await assertFails(getDocument('dossiers').set({ ...draft, ...fields }));
  });

  test.each(forbiddenFields)('cannot be updated with %s', async (_description, fields) => {
    await environment.seedDocument(`dossiers/${id}`, draft);

    await assertFails(getDocument('dossiers').update(fields));
  });

  test('cannot be taken over by another nurse under her own authUid', async () => {
    await environment.seedDocument(`dossiers/${id}`, draft);

    await assertFails(getDocument('dossiers', 'otherNurse').set({ ...draft, authUid: 'otherNurse' }));
  });

  test('cannot replace a sealed dossier', async () => {
    await environment.seedDocument(`dossiers/${id}`, { authUid: 'owner', status: 'sealed' });

    await assertFails(getDocument('dossiers').set(draft));
  });

  test('can be deleted when it was never uploaded', async () => {
    await assertSucceeds(getDocument('dossiers').delete());
  });
});

describe.each(['dossiers', 'seals', 'supersessions', 'events'])('absent document of %s', (collectionName) => {
  test('reads as absent to a signed-in account', async () => {
    expect((await getDocument(collectionName).get()).exists).toBe(false);
  });

  test('is denied to an anonymous caller', async () => {
    await assertFails(getDocument(collectionName, 'anonymous').get());
  });
});

test.each([
  ['another authUid', { authUid: 'otherNurse' }],
  ['a role key', { role: 'nurse' }],
  ['a paid feature key', { isPremium: true }],
])('a profile cannot be written with %s', async (_description, fields) => {
  const profile = environment.getDatabase('owner').doc('nurses/owner');

  await assertFails(profile.set({ ...buildNurse({ authUid: 'owner' }), ...fields }));
});

describe('event', () => {
  function buildEvent(): AuditEvent {
    return { id, authUid: 'owner', dossierId: draft.id, eventType: 'pdf_shared', occurredAt: SEALED_AT };
  }

  test('can be sent again unchanged', async () => {
    await getDocument('events').set(buildEvent());

    await assertSucceeds(getDocument('events').set(buildEvent()));
  });

  test.each([
    ['another authUid', { authUid: 'otherNurse' }],
    ['an unknown eventType', { eventType: 'sealed' }],
    ['an ssn key', { ssn: SSN }],
  ])('cannot be created with %s', async (_description, fields) => {
    await assertFails(getDocument('events').set({ ...buildEvent(), ...fields }));
  });
});
