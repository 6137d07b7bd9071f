import { assertFails } from '@firebase/rules-unit-testing';

import { buildNurse } from '../../builders/dossiers';
import { CALLERS, createRulesEnvironment, type RulesEnvironment } from './rulesEnvironment';

let environment: RulesEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.close());

test('lets a nurse read her role', async () => {
  const role = await environment.getDatabase('owner').doc('roles/owner').get();

  expect(role.data()).toEqual({ role: 'nurse' });
});

test('lets an account find that it has no role', async () => {
  const role = await environment.getDatabase('accountWithoutRole').doc('roles/accountWithoutRole').get();

  expect(role.exists).toBe(false);
});

test.each(['otherNurse', 'accountWithoutRole', 'anonymous'] as const)(
  'hides the role of a nurse from %s',
  async (caller) => {
    await assertFails(environment.getDatabase(caller).doc('roles/owner').get());
  },
);

describe.each(CALLERS)('%s', (caller) => {
  test('cannot list the roles', async () => {
    await assertFails(environment.getDatabase(caller).collection('roles').get());
  });

  test('cannot write its own role', async () => {
    await assertFails(environment.getDatabase(caller).doc(`roles/${caller}`).set({ role: 'nurse' }));
  });

  test('cannot grant the role to another account', async () => {
    await assertFails(environment.getDatabase(caller).doc('roles/newcomer').set({ role: 'nurse' }));
  });

  test('cannot change a role', async () => {
    await assertFails(environment.getDatabase(caller).doc('roles/owner').update({ role: 'admin' }));
  });

  test('cannot delete a role', async () => {
    await assertFails(environment.getDatabase(caller).doc('roles/owner').delete());
  });
});

test('gives no write access to a role other than nurse', async () => {
  await environment.seedDocument('roles/ownerWithoutRole', { role: 'student' });
  const profile = environment.getDatabase('ownerWithoutRole').doc('nurses/ownerWithoutRole');

  await assertFails(profile.set(buildNurse({ authUid: 'ownerWithoutRole' })));
});
