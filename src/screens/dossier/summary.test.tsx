import { screen, userEvent } from '@testing-library/react-native';

import {
  buildCertifiedDraft,
  buildDeceased,
  buildDictation,
  buildDraftRecord,
  buildNurse,
  buildPreparedDraft,
} from '../../../test/builders/dossiers';
import { fillField, findHeading, pressButton, selectOption } from '../../../test/support/controls';
import { renderDraft, requestBlockedSeal, selectMenuItem } from '../../../test/support/dossierSteps';

const UNDECLARED = { certDeclMode: null, certDeclAt: null };
const DEATH_AFTER_EXAMINATION = { deathTime: '2027-01-10T03:05:00+01:00' };

test('lists the missing registry number and does not seal', async () => {
  await renderDraft(buildCertifiedDraft(), { nurse: buildNurse({ rpps: null }) });

  const sheet = await requestBlockedSeal();
  expect(sheet.getByRole('button', { name: 'Registry number (RPPS)' })).toBeOnTheScreen();
  expect(screen.queryByText('Seal this dossier?')).toBeNull();
});

test('still allows edits while the registry number is missing', async () => {
  await renderDraft(buildCertifiedDraft(), { nurse: buildNurse({ rpps: null }) });
  await requestBlockedSeal();
  await pressButton('Back to summary');
  await pressButton('Change, Name');
  await fillField('Birth surname', 'Durand');
  await pressButton('Back to summary');

  expect(await screen.findByText('Durand Jeanne Marie')).toBeOnTheScreen();
});

test('lists the missing certificate declaration when Seal is tapped', async () => {
  await renderDraft(buildCertifiedDraft(UNDECLARED));

  const sheet = await requestBlockedSeal();

  expect(sheet.getByRole('button', { name: 'Certificate declaration' })).toBeOnTheScreen();
});

test('leads from a missing item to its field and back', async () => {
  await renderDraft(buildCertifiedDraft(UNDECLARED));

  await pressButton('Certificate declaration');
  await selectOption(/^Yes, on paper/);
  await pressButton('Back to summary');

  expect(await screen.findByText('Paper, on 12/01/2027 03:10')).toBeOnTheScreen();
  expect(screen.queryByText(/missing to seal/)).toBeNull();
});

test('focuses the text field of a missing item', async () => {
  await renderDraft(buildCertifiedDraft({ deceased: buildDeceased({ firstNames: '' }) }));

  await pressButton('First names');

  expect(await screen.findByLabelText('First names')).toHaveProp('autoFocus', true);
});

test('leads from a missing signature to the signature pad', async () => {
  await renderDraft(buildCertifiedDraft(), { nurse: buildNurse({ signatureStrokes: [] }) });

  await pressButton('Your signature');

  expect(await screen.findByRole('img', { name: 'Signature pad' })).toBeOnTheScreen();
});

test('leads from a missing decision to the scope check that precedes it', async () => {
  await renderDraft(buildPreparedDraft({ phase: 'preparation' }));
  await selectMenuItem('View summary');

  await pressButton('Decision');

  expect(await findHeading('Can you proceed?')).toBeOnTheScreen();
});

test('points out times that run backwards before sealing', async () => {
  await renderDraft(buildCertifiedDraft(DEATH_AFTER_EXAMINATION));

  const sheet = await requestBlockedSeal();

  expect(sheet.getByText('After the examination (10/01/2027 03:02)')).toBeOnTheScreen();
});

test('lets the nurse seal times that she has checked', async () => {
  await renderDraft(buildCertifiedDraft(DEATH_AFTER_EXAMINATION));
  await requestBlockedSeal();

  await pressButton('Seal with these times');

  expect(await findHeading('Seal this dossier?')).toBeOnTheScreen();
});

test('blocks sealing until a pending dictation is discarded', async () => {
  await renderDraft({ ...buildDraftRecord(buildCertifiedDraft()), dictations: [buildDictation('failed')] });

  const sheet = await requestBlockedSeal();
  await userEvent.press(sheet.getByRole('button', { name: 'Discard the dictation' }));
  await pressButton('Discard');
  await pressButton('Seal');

  expect(await findHeading('Seal this dossier?')).toBeOnTheScreen();
});

test('requires the reason of a correction', async () => {
  const superseded = { supersededToken: 'A'.repeat(22), supersededSealedAt: '2027-01-10T03:21:00+01:00' };
  await renderDraft(buildCertifiedDraft(superseded));

  const sheet = await requestBlockedSeal();

  expect(sheet.getByRole('button', { name: 'Correction reason' })).toBeOnTheScreen();
});

test('shows an unanswered prosthesis question as not recorded', async () => {
  await renderDraft(buildCertifiedDraft({ batteryProsthesis: null }));

  expect(await screen.findByText('not recorded')).toBeOnTheScreen();
  expect(screen.queryByText('No')).toBeNull();
});
