import { AUTH_UID, buildNurse } from '../../../test/builders/dossiers';
import { closeAccounts, createTestDevice, startAccount } from '../../../test/support/testDevice';

afterEach(closeAccounts);

async function startTwoPhones() {
  const device = createTestDevice();
  device.backend.documents.nurses.set(AUTH_UID, buildNurse());
  return { first: await startAccount(device), second: await startAccount(createTestDevice(device.backend)) };
}

test('restores the profile on a new phone', async () => {
  const { first } = await startTwoPhones();

  expect(first.getState().nurse).toEqual(buildNurse());
});

test('keeps the later of two edits even when the earlier one is uploaded last', async () => {
  const { first, second } = await startTwoPhones();
  first.actions.saveNurse(buildNurse({ surname: 'Earlier', updatedAt: '2027-01-10T08:00:00+01:00' }));
  second.actions.saveNurse(buildNurse({ surname: 'Later', updatedAt: '2027-01-10T09:00:00+01:00' }));

  for (const { actions } of [second, first, second, first]) await actions.syncNow();

  expect([first, second].map(({ getState }) => getState().nurse?.surname)).toEqual(['Later', 'Later']);
});

test('propagates an edit made on a phone whose clock is behind', async () => {
  const { first, second } = await startTwoPhones();
  first.actions.saveNurse(buildNurse({ surname: 'Edited', updatedAt: '2020-01-01T00:00:00+01:00' }));

  for (const { actions } of [first, second]) await actions.syncNow();

  expect(second.getState().nurse?.surname).toBe('Edited');
});

test('does not call the restore complete while a missing profile could be on the server', async () => {
  const device = createTestDevice();
  await startAccount(device);
  device.backend.setOnline(false);

  expect((await startAccount(device)).getState().restoreStatus).toBe('interrupted');
});
