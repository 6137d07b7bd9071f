import { screen } from '@testing-library/react-native';

import {
  buildCertifiedDraft,
  buildExaminedDraft,
  buildNurse,
  buildPreparedDraft,
  buildRefusedDraft,
} from '../../../test/builders/dossiers';
import { sealDossier } from '../../../test/support/archiveSteps';
import { fillField, findHeading, pressButton, selectOption } from '../../../test/support/controls';
import { answerQuestion, renderDraft, selectMenuItem } from '../../../test/support/dossierSteps';

test('a "no" at the scope check opens the refusal summary, with no identity step and no PDF', async () => {
  const { services } = await renderDraft(buildPreparedDraft());

  await answerQuestion('The person is an adult', 'No');
  await findHeading('Refusal summary');
  expect(screen.queryByText('Deceased')).toBeNull();
  await sealDossier();

  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  expect(services.printer.printedHtml).toEqual([]);
});

test('names the failed condition and the kind of refusal', async () => {
  await renderDraft(buildPreparedDraft());

  await answerQuestion('My authorisation is valid', 'No');

  expect(await screen.findByText('Answered “no” to “My authorisation is valid”')).toBeOnTheScreen();
  expect(screen.getByText('Outside my scope')).toBeOnTheScreen();
});

test('stays at the scope check until every question is answered', async () => {
  await renderDraft(buildPreparedDraft());

  await pressButton('Continue');

  expect(screen.getByText('Answer every question to continue.')).toBeOnTheScreen();
});

test('returns to an unanswered question when a mis-tap is corrected', async () => {
  await renderDraft(buildRefusedDraft());

  await pressButton('Correct my answer');

  await findHeading('Can you proceed?');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('dials 17 and opens the log of that call', async () => {
  const { services } = await renderDraft(buildRefusedDraft());

  await pressButton('Call 17');

  expect(await screen.findByRole('radio', { name: 'Police (17)' })).toBeChecked();
  expect(services.linking.openedUrls).toEqual(['tel:17']);
});

test('gives the number to dial when the device cannot place the call', async () => {
  const { services } = await renderDraft(buildRefusedDraft());
  services.failures.inject('linking.openUrl');

  await pressButton('Call 15');

  expect(await screen.findByText(/Dial 15 from a phone/)).toBeOnTheScreen();
});

test('takes the call time and the registry number on the refusal summary', async () => {
  await renderDraft(buildRefusedDraft({ callTimeConfirmed: false }), { nurse: buildNurse({ rpps: null }) });

  await pressButton('Confirm');
  await fillField('Registry number (RPPS)', '99700123450');
  await pressButton(/^Save/);
  await pressButton('Seal');

  expect(await findHeading('Seal this dossier?')).toBeOnTheScreen();
});

test('records no forensic obstacle without a reason', async () => {
  await renderDraft(buildExaminedDraft());

  await selectOption(/^Refuse/);
  await pressButton('Record the refusal');

  expect(screen.getByText('Give the reason for the refusal.')).toBeOnTheScreen();
});

test('asks before dropping a typed reason', async () => {
  await renderDraft(buildExaminedDraft());
  await selectOption(/^Refuse/);
  await fillField('Reason for the refusal', 'Plaie');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('shows an identity only as withdrawn after a confirmed late obstacle', async () => {
  await renderDraft(buildCertifiedDraft({ phase: 'handover' }));
  await selectMenuItem('Forensic obstacle');
  await fillField('Reason for the refusal', 'Plaie');
  await pressButton('Record the refusal');

  await pressButton('Change decision');

  await findHeading('Refusal summary');
  expect(screen.getAllByText('Withdrawn on 12/01/2027 03:10')).toHaveLength(2);
  expect(screen.queryByText(/Delorme/)).toBeNull();
});

test('keeps the certification when a late "no" is not confirmed', async () => {
  await renderDraft(buildCertifiedDraft());
  await pressButton('Change, Answers on arrival');
  await answerQuestion('The person is an adult', 'No');

  await pressButton('Cancel');
  await pressButton('Back to summary');

  expect(await screen.findByText('Certified')).toBeOnTheScreen();
});
