import { act, screen } from '@testing-library/react-native';
import QrCode from 'react-native-qrcode-svg';

import { buildSeal } from '../../../test/builders/dossiers';
import { openArchiveDetail } from '../../../test/support/archiveSteps';
import { pressButton } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';

const seal = buildSeal();
const QR_CODE = { name: 'Verification QR code' };

async function showQrCode(services = createFakeServices()) {
  await renderApp({ services, seals: [seal] });
  await openArchiveDetail();
  await pressButton('Show QR');
  await screen.findByRole('img', QR_CODE);
  return services;
}

test.each(['background', 'inactive'] as const)(
  'hides the QR code when the app is %s, and on return',
  async (status) => {
    const { appState } = await showQrCode();

    await act(async () => appState.setStatus(status));
    expect(screen.queryByRole('img', { ...QR_CODE, includeHiddenElements: true })).toBeNull();
    await act(async () => appState.setStatus('active'));

    expect(await screen.findByText('QR code hidden')).toBeOnTheScreen();
  },
);

test('shows the QR code again on request', async () => {
  const { appState } = await showQrCode();
  await act(async () => appState.setStatus('inactive'));
  await act(async () => appState.setStatus('active'));

  await pressButton('Show QR');

  expect(screen.getByRole('img', QR_CODE)).toBeOnTheScreen();
});

test('encodes the verification address and the token only', async () => {
  await showQrCode();

  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
    `https://verify.example.org/v/${seal.verifyToken}`,
  );
});

test('raises the brightness until the screen closes', async () => {
  const { brightness } = await showQrCode();
  expect(brightness.isRaised).toBe(true);

  await pressButton('Close');

  expect(brightness.isRaised).toBe(false);
});

test('restores the brightness when the app leaves the foreground', async () => {
  const { brightness, appState } = await showQrCode();

  await act(async () => appState.setStatus('inactive'));

  expect(brightness.isRaised).toBe(false);
});

test('shows the QR code when the brightness cannot be raised', async () => {
  const services = createFakeServices();
  services.failures.inject('brightness.raiseBrightness');

  await showQrCode(services);

  expect(screen.getByRole('img', QR_CODE)).toBeOnTheScreen();
});

test('records the display in the timeline', async () => {
  await showQrCode();

  await pressButton('Close');

  expect(await screen.findByText('QR code shown')).toBeOnTheScreen();
});
