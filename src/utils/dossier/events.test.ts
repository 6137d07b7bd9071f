import { buildDraft } from '../../../test/builders/dossiers';
import { MAX_EVENT_COUNT } from '../limits';
import { appendEvent } from './events';

const NOW = '2027-01-10T03:30:00+01:00';

test('keeps the first and the latest event at the limit', () => {
  let dossier = buildDraft();
  for (let index = 0; index < MAX_EVENT_COUNT; index++) dossier = appendEvent(dossier, 'call_logged', NOW);

  const { events } = appendEvent(dossier, 'decision_recorded', NOW);

  expect(events).toHaveLength(MAX_EVENT_COUNT);
  expect([events[0], events.at(-1)]).toMatchObject([
    { eventType: 'created' },
    { eventType: 'decision_recorded' },
  ]);
});
