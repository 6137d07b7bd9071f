import { buildExaminedDraft, DOSSIER_ID } from '../../../test/builders/dossiers';
import { copyDraft, findLocalCopy } from './copyDraft';

const NOW = '2027-01-10T03:30:00+01:00';
const original = buildExaminedDraft();
const copy = copyDraft(original, { id: 'copy', deviceId: 'tablet' }, NOW);

test('keeps every answer and time under a new id and device', () => {
  expect(copy).toEqual({
    ...original,
    id: 'copy',
    deviceId: 'tablet',
    sourceDossierId: DOSSIER_ID,
    updatedAt: NOW,
    events: [...original.events, { eventType: 'copied_from_other_device', occurredAt: NOW, detail: null }],
  });
});

test('links a copy of a copy to the original', () => {
  expect(copyDraft(copy, { id: 'second-copy', deviceId: 'phone' }, NOW).sourceDossierId).toBe(DOSSIER_ID);
});

test('finds the copy that a device already made', () => {
  expect(findLocalCopy([original, copy], original, 'tablet')).toBe(copy);
});

test('finds the original when its own device opens a copy', () => {
  expect(findLocalCopy([original, copy], copy, original.deviceId)).toBe(original);
});
