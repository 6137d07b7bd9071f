import { act, screen } from '@testing-library/react-native';

import {
  buildCertifiedDraft,
  buildDoctorCalledDraft,
  buildExaminedDraft,
  buildFrozenDossier,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { revokeRole } from '../../../test/support/accountSteps';
import { fillField, findHeading, pressButton, selectOption } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { openDraft, renderDraft, selectMenuItem } from '../../../test/support/dossierSteps';
import { renderApp } from '../../../test/support/renderApp';
import type { AccountActions } from '../../context/account/accountState';
import * as accountModule from '../../context/account/openAccount';

async function renderOtherDeviceDraft(): Promise<void> {
  const services = createFakeServices();
  services.backend.documents.drafts.set(DOSSIER_ID, buildExaminedDraft());
  await renderApp({ services });
  await openDraft();
}

afterEach(() => jest.restoreAllMocks());

test('reopens a draft at its step, with what was typed', async () => {
  await renderDraft(buildCertifiedDraft({ phase: 'decision' }));
  await pressButton('Continue');
  await fillField('Birth surname', 'Durand');

  await selectMenuItem('Save and close');
  await openDraft();

  expect(await screen.findByLabelText('Birth surname')).toHaveDisplayValue('Durand');
});

test('goes back from a reopened step to the previous one', async () => {
  await renderDraft(buildDoctorCalledDraft());

  await pressButton('Back');

  expect(await findHeading('Handovers')).toBeOnTheScreen();
});

test('never goes back to a step that a changed decision removed', async () => {
  await renderDraft(buildCertifiedDraft({ certDeclMode: null, callLogs: buildDoctorCalledDraft().callLogs }));
  await pressButton('Change, Outcome');
  await selectOption(/^Call a doctor/);
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Back');

  expect(await findHeading('What is your decision?')).toBeOnTheScreen();
});

test('deletes a draft after confirmation', async () => {
  await renderDraft(buildCertifiedDraft());

  await selectMenuItem('Delete draft');
  await pressButton('Delete permanently');

  expect(await screen.findByText('No dossier yet.')).toBeOnTheScreen();
});

test('keeps a draft whose deletion is cancelled', async () => {
  await renderDraft(buildCertifiedDraft());

  await selectMenuItem('Delete draft');
  await pressButton('Cancel');

  expect(await findHeading('Summary')).toBeOnTheScreen();
});

test.each([
  ['deleted', (actions: AccountActions) => actions.deleteDraft(DOSSIER_ID)],
  ['sealed', (actions: AccountActions) => actions.sealDraft(buildFrozenDossier())],
])('says so when the draft is %s under its step', async (_, removeDraft) => {
  const openAccount = jest.spyOn(accountModule, 'openAccount');
  await renderDraft(buildCertifiedDraft({ phase: 'identity' }));
  const { actions } = await openAccount.mock.results.at(-1)!.value;

  await act(async () => removeDraft(actions));

  expect(await findHeading('This draft is no longer open')).toBeOnTheScreen();
});

test('shows the draft of another device read-only', async () => {
  await renderOtherDeviceDraft();

  expect(await screen.findByText('Started on another device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Change/ })).toBeNull();
});

test('continues the draft of another device on a copy, at its step', async () => {
  await renderOtherDeviceDraft();

  await pressButton('Continue on a copy');

  expect(await findHeading('What is your decision?')).toBeOnTheScreen();
});

test('lists only the copy of a draft that this device continues', async () => {
  await renderOtherDeviceDraft();
  await pressButton('Continue on a copy');

  await selectMenuItem('Save and close');

  expect(await screen.findAllByRole('button', { name: /^Saint-Flour/ })).toHaveLength(1);
});

test('deletes the draft of another device, which may be lost', async () => {
  await renderOtherDeviceDraft();

  await pressButton('Delete draft');
  await pressButton('Delete permanently');

  expect(await screen.findByText('No dossier yet.')).toBeOnTheScreen();
});

test('turns an open draft read-only when the role is revoked', async () => {
  const { services } = await renderDraft(buildExaminedDraft());

  await revokeRole(services);

  expect(await screen.findByText(/^This draft is kept/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
