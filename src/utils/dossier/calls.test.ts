import { buildCallLog, buildDoctorCalledDraft } from '../../../test/builders/dossiers';
import { MAX_CALL_COUNT } from '../limits';
import { removeCall, saveCall } from './calls';

const NOW = '2027-01-10T03:30:00+01:00';

function buildFullDraft() {
  const callLogs = Array.from({ length: MAX_CALL_COUNT }, (_, index) => buildCallLog({ id: String(index) }));
  return buildDoctorCalledDraft({ callLogs });
}

test('orders the calls by their time', () => {
  const earlierCall = buildCallLog({ id: 'earlier', calledAt: '2027-01-09T23:55:00+01:00' });

  expect(saveCall(buildDoctorCalledDraft(), earlierCall, NOW).callLogs).toEqual([
    earlierCall,
    buildCallLog(),
  ]);
});

test('edits a note without a new call or event', () => {
  const dossier = buildDoctorCalledDraft();
  const editedCall = buildCallLog({ note: 'Rappelle à 8 h' });

  expect(saveCall(dossier, editedCall, NOW)).toEqual({ ...dossier, callLogs: [editedCall] });
});

test('records a change of recipient in the timeline', () => {
  const { events } = saveCall(buildDoctorCalledDraft(), buildCallLog({ callRecipient: 'samu' }), NOW);

  expect(events.slice(1)).toMatchObject([
    { eventType: 'call_removed', detail: 'attending_doctor' },
    { eventType: 'call_logged', detail: 'samu' },
  ]);
});

test('leaves an event when a call is removed', () => {
  const dossier = removeCall(buildDoctorCalledDraft(), buildCallLog().id, NOW);

  expect(dossier).toMatchObject({ callLogs: [], events: [{}, { eventType: 'call_removed' }] });
});

test('refuses a call past the limit', () => {
  const dossier = buildFullDraft();

  expect(saveCall(dossier, buildCallLog(), NOW)).toBe(dossier);
});

test('still edits a call at the limit', () => {
  const editedCall = buildCallLog({ id: '0', reached: false });

  expect(saveCall(buildFullDraft(), editedCall, NOW).callLogs).toContainEqual(editedCall);
});
