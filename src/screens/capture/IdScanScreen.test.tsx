import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildExaminedDraft } from '../../../test/builders/dossiers';
import {
  buildCardZone,
  buildOldCardZone,
  CARD_FRONT_TEXT,
  OLD_CARD_TEXT,
} from '../../../test/builders/idDocuments';
import { pressButton } from '../../../test/support/controls';
import { createFakeServices, type FakeServices } from '../../../test/support/createFakeServices';
import { renderDraft } from '../../../test/support/dossierSteps';

async function openScan({ services = createFakeServices(), typedSurname = '' } = {}): Promise<FakeServices> {
  await renderDraft(buildExaminedDraft({ phase: 'identity', outcome: 'certified' }), { services });
  fireEvent.changeText(screen.getByLabelText('Birth surname'), typedSurname);
  await pressButton('Scan ID');
  return services;
}

async function openScanWithoutPermission(): Promise<FakeServices> {
  const services = createFakeServices();
  services.textCamera.permission = 'denied';
  return openScan({ services });
}

async function deliverFrameText({ textCamera }: FakeServices, text: string): Promise<void> {
  await act(async () => textCamera.mountedProps!.onText(text));
}

jest.useFakeTimers();

test('a scan prefills the fields', async () => {
  const services = await openScan();

  await deliverFrameText(services, OLD_CARD_TEXT);
  await pressButton('Fill in the form');

  const labels = ['Birth surname', 'First names', 'Birth date', 'Birth city', 'ID document type'];
  expect(labels.map((label) => screen.getByLabelText(label).props.value)).toEqual([
    'SPÉCIMEN',
    'HÉLÈNE MARIE',
    '04/03/1934',
    'Aurillac',
    'National ID card',
  ]);
});

test('a scan writes no file', async () => {
  const services = await openScan();
  const writeFile = jest.spyOn(services.files, 'writeFile');
  const openWriter = jest.spyOn(services.files, 'openWriter');

  await deliverFrameText(services, OLD_CARD_TEXT);
  await pressButton('Fill in the form');

  expect(writeFile).not.toHaveBeenCalled();
  expect(openWriter).not.toHaveBeenCalled();
  expect(services.files.contents.size).toBe(0);
});

test('stops the camera as soon as the check digits hold', async () => {
  const services = await openScan();

  await deliverFrameText(services, buildCardZone());

  expect(services.textCamera.mountedProps).toBeNull();
});

test('keeps scanning while a check digit fails', async () => {
  const services = await openScan();

  await deliverFrameText(services, buildCardZone().replace('340304', '340305'));

  expect(screen.getByRole('heading', { name: 'Scan the document' })).toBeOnTheScreen();
});

test('joins the front and the back of a recent card', async () => {
  const services = await openScan();

  await deliverFrameText(services, CARD_FRONT_TEXT);
  await deliverFrameText(services, buildCardZone());

  expect(screen.getByRole('checkbox', { name: 'Birthplace, AURILLAC' })).toBeChecked();
});

test('fills nothing when the review is closed', async () => {
  await deliverFrameText(await openScan(), OLD_CARD_TEXT);

  await pressButton('Close');

  expect(screen.getByLabelText('Birth surname')).toHaveDisplayValue('');
});

test('keeps a typed surname by default', async () => {
  await deliverFrameText(await openScan({ typedSurname: 'Delorme' }), OLD_CARD_TEXT);

  await pressButton('Fill in the form');

  expect(screen.getByLabelText('Birth surname')).toHaveDisplayValue('Delorme');
});

test('replaces a typed surname once the nurse ticks it', async () => {
  await deliverFrameText(await openScan({ typedSurname: 'Delorme' }), OLD_CARD_TEXT);

  fireEvent.press(screen.getByRole('checkbox', { name: /Your entry is kept: Delorme/ }));
  await pressButton('Fill in the form');

  expect(screen.getByLabelText('Birth surname')).toHaveDisplayValue('SPÉCIMEN');
});

test('warns about first names that the card cuts', async () => {
  await deliverFrameText(await openScan(), buildOldCardZone({ firstNames: ['JEANNE', 'MARGUERITE'] }));

  expect(screen.getByText(/may be cut short/)).toBeOnTheScreen();
});

test('offers a partial reading when the scan does not complete', async () => {
  await deliverFrameText(await openScan(), CARD_FRONT_TEXT);

  await act(() => jest.advanceTimersByTimeAsync(12_000));
  await pressButton('See what was read');

  expect(screen.getByText(/birth date could not be read/)).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  const { textCamera } = await openScan();

  await pressButton('Turn the torch on');

  expect(textCamera.mountedProps?.isTorchOn).toBe(true);
});

test('says that the camera is unavailable after an error', async () => {
  const { textCamera } = await openScan();

  act(() => textCamera.mountedProps!.onError());

  expect(screen.getByRole('heading', { name: 'Camera unavailable' })).toBeOnTheScreen();
});

test('says that the photo is not kept, even without the permission', async () => {
  await openScanWithoutPermission();

  expect(screen.getByText(/The photo is not kept/)).toBeOnTheScreen();
});

test('leads to manual entry without the permission', async () => {
  await openScanWithoutPermission();

  await pressButton('Enter manually');

  expect(screen.getByRole('heading', { name: 'Who is the deceased?' })).toBeOnTheScreen();
});

test('opens the settings without the permission', async () => {
  const { linking } = await openScanWithoutPermission();

  await pressButton('Open settings');

  expect(linking.openSettingsCount).toBe(1);
});

test('starts the camera on return from the settings', async () => {
  const { textCamera, appState } = await openScanWithoutPermission();
  await pressButton('Open settings');
  textCamera.permission = 'granted';

  await act(async () => appState.setStatus('background'));
  await act(async () => appState.setStatus('active'));

  expect(textCamera.mountedProps?.isActive).toBe(true);
});
