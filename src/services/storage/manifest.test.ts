import { DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  closeAccounts,
  createTestDevice,
  getRawDatabase,
  startAccount,
} from '../../../test/support/testDevice';

const EVENT_COUNT = 2_000;

afterEach(closeAccounts);

async function queueEventsOffline() {
  const device = createTestDevice();
  device.backend.setOnline(false);
  const { actions } = await startAccount(device);
  for (let count = 0; count < EVENT_COUNT; count++) actions.recordAuditEvent(DOSSIER_ID, 'exported');
  await actions.flushWrites();
  return { device, actions };
}

test('reopens a queue of thousands of items', async () => {
  const { device } = await queueEventsOffline();

  expect((await startAccount(device)).getState().syncItems).toHaveLength(EVENT_COUNT);
});

test('writes only a few kilobytes to add an item to a long queue', async () => {
  const { device, actions } = await queueEventsOffline();
  const previousValues = new Set(getRawDatabase(device).values());

  actions.recordAuditEvent(DOSSIER_ID, 'qr_shown');
  await actions.flushWrites();

  const writtenValues = [...getRawDatabase(device).values()].filter((value) => !previousValues.has(value));
  expect(writtenValues.join('').length).toBeLessThan(10_000);
});
