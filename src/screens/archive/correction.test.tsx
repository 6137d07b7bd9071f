import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCorrectionDraft, CORRECTED_AT } from '../../../test/builders/archive';
import { buildNurse, buildSeal } from '../../../test/builders/dossiers';
import { confirmSeal, openArchiveDetail } from '../../../test/support/archiveSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { requestBlockedSeal } from '../../../test/support/dossierSteps';
import { renderApp } from '../../../test/support/renderApp';

const original = buildSeal();
const correction = buildSeal(buildCorrectionDraft(original), buildNurse(), CORRECTED_AT);

async function issueCorrection() {
  const { services } = await renderApp({ seals: [original] });
  await openArchiveDetail();
  await pressButton('Issue a correction');
  await pressButton('Open the correction');
  await screen.findByLabelText('Reason for the correction');
  return services;
}

test('reminds her to correct the official certificate', async () => {
  await issueCorrection();

  expect(screen.getByText(/correct the official certificate in CertDc/)).toBeOnTheScreen();
});

test('does not seal a correction without a reason', async () => {
  await issueCorrection();

  const sheet = await requestBlockedSeal();

  expect(sheet.getByRole('button', { name: 'Correction reason' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Seal permanently' })).toBeNull();
});

test('seals a correction offline', async () => {
  const { backend } = await issueCorrection();
  backend.setOnline(false);
  await fillField('Reason for the correction', 'Nom mal orthographié');

  await pressButton('Seal');
  await confirmSeal();

  expect(await screen.findByText('Pending publication')).toBeOnTheScreen();
});

test('opens one correction on a double tap', async () => {
  const { services } = await renderApp({ seals: [original] });
  await openArchiveDetail();
  await pressButton('Issue a correction');
  const button = await screen.findByRole('button', { name: 'Open the correction' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await act(async () => services.network.setConnected(true));
  await waitFor(() => expect(services.backend.documents.drafts.size).toBe(1));
});

test('resumes the open correction instead of issuing another', async () => {
  await renderApp({
    seals: [original],
    drafts: [buildCorrectionDraft(original, { correctionReason: 'Prénom' })],
  });
  await openArchiveDetail();

  await pressButton(/^Resume the correction/);

  expect(await screen.findByLabelText('Reason for the correction')).toHaveDisplayValue('Prénom');
});

test('neither shares nor corrects a superseded dossier', async () => {
  await renderApp({ seals: [original, correction] });

  await openArchiveDetail(/Superseded by a correction/);

  expect(screen.queryAllByRole('button', { name: /Share PDF|Issue a correction/ })).toEqual([]);
});

test('leads from a superseded dossier to its correction', async () => {
  await renderApp({ seals: [original, correction] });
  await openArchiveDetail(/Superseded by a correction/);

  await pressButton('See the correction');

  expect(await screen.findByText('Reason: Nom mal orthographié')).toBeOnTheScreen();
});
