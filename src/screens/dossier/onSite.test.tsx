import { act, screen } from '@testing-library/react-native';

import {
  buildCallLog,
  buildDoctorCalledDraft,
  buildDossierId,
  buildExaminedDraft,
} from '../../../test/builders/dossiers';
import { fillField, findHeading, pressButton, selectOption } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { answerQuestion, renderDraft, selectMenuItem } from '../../../test/support/dossierSteps';
import type { PositionResult } from '../../services/device/types';
import { MAX_CALL_COUNT } from '../../utils/limits';

const FIX: PositionResult = { status: 'recorded', latitude: 45, longitude: 3, accuracyM: 7.2 };
const draftWithoutPosition = buildExaminedDraft({
  phase: 'onsite',
  gpsStatus: 'not_requested',
  gpsLat: null,
  gpsLng: null,
  gpsAccuracyM: null,
});

test('moves on while the position is searched, and saves the late fix', async () => {
  const services = createFakeServices();
  let resolvePosition: (result: PositionResult) => void = () => {};
  services.location.result = new Promise((resolve) => (resolvePosition = resolve));
  await renderDraft(draftWithoutPosition, { services });

  await pressButton('Continue');
  await findHeading('What is your decision?');
  await act(async () => resolvePosition(FIX));
  await selectMenuItem('View summary');

  expect(await screen.findByText('Recorded, within 8 m')).toBeOnTheScreen();
});

test.each(['denied', 'unavailable'] as const)('offers a retry when the position is %s', async (status) => {
  const services = createFakeServices();
  services.location.result = { status };
  await renderDraft(draftWithoutPosition, { services });
  await screen.findByText('position unavailable');

  services.location.result = FIX;
  await pressButton('Try again, Position');

  expect(await screen.findByText('Recorded, within 8 m')).toBeOnTheScreen();
});

test('preselects no decision', async () => {
  await renderDraft(buildExaminedDraft());

  expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(3);
});

test('checks and timestamps the chosen decision', async () => {
  await renderDraft(buildExaminedDraft());

  await selectOption(/^Certify the death/);

  expect(screen.getByRole('radio', { name: 'Certify the death, Decided on 12/01/2027 03:10' })).toBeChecked();
});

test('returns to the decision with the call, even when the form is left by its back arrow', async () => {
  await renderDraft(buildExaminedDraft());
  await selectOption(/^Call a doctor/);
  await selectOption('Attending doctor');
  await answerQuestion('Did you reach someone?', 'No');
  await fillField('Outcome note (optional)', 'Messagerie');

  await pressButton('Back');

  await findHeading('What is your decision?');
  expect(
    screen.getByRole('button', { name: /^Attending doctor · not reached.*Messagerie$/ }),
  ).toBeOnTheScreen();
});

test('ends with a doctor only after a logged call', async () => {
  await renderDraft(buildDoctorCalledDraft({ phase: 'decision', callLogs: [] }));

  await pressButton('Refer to the doctor');

  expect(screen.getByText('Log at least one call to a doctor or to the SAMU.')).toBeOnTheScreen();
});

test('deletes a call after confirmation', async () => {
  await renderDraft(buildDoctorCalledDraft({ phase: 'decision' }));
  await pressButton(/^Attending doctor/);

  await pressButton('Delete this call');
  await pressButton('Delete');

  await findHeading('What is your decision?');
  expect(screen.queryByText(/^Attending doctor/)).toBeNull();
});

test('states the limit instead of offering another call', async () => {
  const callLogs = Array.from({ length: MAX_CALL_COUNT }, (_, index) =>
    buildCallLog({ id: buildDossierId(index) }),
  );
  await renderDraft(buildDoctorCalledDraft({ phase: 'decision', callLogs }));

  expect(await screen.findByText(/at most 100 calls/)).toBeOnTheScreen();
  expect(screen.queryByText('Log a call')).toBeNull();
});
