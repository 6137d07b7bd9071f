import { DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  closeAccounts,
  createTestDevice,
  getRawDatabase,
  startAccount,
} from '../../../test/support/testDevice';

const EVENT_COUNT = 5_000;
/** Android cannot read a row that is larger. */
const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;

afterEach(closeAccounts);

async function queueEventsOffline() {
  const device = createTestDevice();
  device.backend.setOnline(false);
  const { actions } = await startAccount(device);
  actions.recordAuditEvents(Array(EVENT_COUNT).fill(DOSSIER_ID), 'exported');
  await actions.flushWrites();
  return { device, actions };
}

test('reopens a queue of thousands of items', async () => {
  const { device } = await queueEventsOffline();

  expect((await startAccount(device)).getState().syncItems).toHaveLength(EVENT_COUNT);
});

test('keeps every stored value far below the row limit with a long queue', async () => {
  const { device } = await queueEventsOffline();

  const byteCounts = [...getRawDatabase(device).values()].map((value) => value.length);

  expect(Math.max(...byteCounts)).toBeLessThan(MAX_ROW_BYTE_COUNT / 100);
});

test('writes only a few kilobytes to add an item to a long queue', async () => {
  const { device, actions } = await queueEventsOffline();
  const previousValues = new Set(getRawDatabase(device).values());

  actions.recordAuditEvent(DOSSIER_ID, 'qr_shown');
  await actions.flushWrites();

  const writtenValues = [...getRawDatabase(device).values()].filter((value) => !previousValues.has(value));
  expect(writtenValues.join('').length).toBeLessThan(10_000);
});
