import { act, screen } from '@testing-library/react-native';

import {
  buildCertifiedDraft,
  buildDeviceSecret,
  buildDraftRecord,
  buildNurse,
  buildSeal,
} from '../../../test/builders/dossiers';
import { openArchiveDetail } from '../../../test/support/archiveSteps';
import { pressButton } from '../../../test/support/controls';
import { renderDraft } from '../../../test/support/dossierSteps';
import { renderApp, type RenderAppOptions } from '../../../test/support/renderApp';
import type { DraftDossier, DraftRecord } from '../../utils/dossier/schema';

async function openFromArchives(options: RenderAppOptions = {}) {
  const { services } = await renderApp({ seals: [buildSeal()], ...options });
  await openArchiveDetail();
  await pressButton('Copy sheet');
  return services;
}

async function openFromDraft(draft: DraftDossier | DraftRecord): Promise<void> {
  await renderDraft(draft);
  await pressButton('Copy sheet');
  await screen.findByRole('button', { name: 'Open official tool' });
}

test('copies a field of an archived dossier to the clipboard', async () => {
  const services = await openFromArchives();

  await pressButton('Birth date, 04/03/1934, Copy');

  expect(services.clipboard.copiedTexts).toEqual(['04/03/1934']);
});

test('still marks a field as copied on return from the official tool', async () => {
  const services = await openFromArchives();
  await pressButton('Birth name, Delorme, Copy');

  await pressButton('Open official tool');
  await act(async () => services.appState.setStatus('background'));
  await act(async () => services.appState.setStatus('active'));

  expect(screen.getByRole('button', { name: 'Birth name, Delorme, Copied' })).toBeOnTheScreen();
});

test('opens CertDc in the browser', async () => {
  const services = await openFromArchives();

  await pressButton('Open official tool');

  expect(services.linking.openedUrls).toEqual(['https://certdc.inserm.fr']);
});

test('says so when the clipboard refuses the value', async () => {
  const services = await openFromArchives();
  services.failures.inject('clipboard.copyText');

  await pressButton('Birth name, Delorme, Copy');

  expect(await screen.findByText(/Copying failed/)).toBeOnTheScreen();
});

test('shows the RPPS that was sealed, whatever the profile holds now', async () => {
  await openFromArchives({ nurse: buildNurse({ rpps: '99700999991' }) });

  expect(await screen.findByRole('button', { name: /RPPS.*99700123450/ })).toBeOnTheScreen();
});

test('is reachable from the declaration screen', async () => {
  await openFromDraft(buildCertifiedDraft({ phase: 'declaration', certDeclMode: null, certDeclAt: null }));

  expect(screen.getByRole('button', { name: 'Birth name, Delorme, Copy' })).toBeOnTheScreen();
});

test('shows no device-only identifier', async () => {
  await openFromDraft(buildDraftRecord(buildCertifiedDraft(), buildDeviceSecret({ idNumber: 'X4RT00001' })));

  expect(screen.queryByText(/X4RT00001/)).toBeNull();
});
