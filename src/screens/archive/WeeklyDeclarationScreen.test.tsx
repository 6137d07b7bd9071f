import { act, screen } from '@testing-library/react-native';

import { buildSeal } from '../../../test/builders/dossiers';
import { pressButton } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';

const EXPECTED_TEXT = [
  'Death certificates, week 1 of 2027',
  '04/01/2027 to 10/01/2027',
  '1 certificate issued',
  '- 10/01/2027, Saint-Flour',
].join('\n');

async function renderAtTime(timestamp: string) {
  const { services } = await renderApp({ services: createFakeServices({ timestamp }), seals: [buildSeal()] });
  return services;
}

test('shows the count of the current week on Home', async () => {
  await renderAtTime('2027-01-10T23:00:00+01:00');

  expect(
    await screen.findByRole('button', { name: '1 certificate issued, Declaration for 04/01 to 10/01' }),
  ).toBeOnTheScreen();
});

test('moves to the new week when the app returns on Monday', async () => {
  const { clock, appState } = await renderAtTime('2027-01-10T23:00:00+01:00');
  await act(async () => appState.setStatus('background'));

  clock.setTimestamp('2027-01-11T08:00:00+01:00');
  await act(async () => appState.setStatus('active'));

  expect(await screen.findByText('Declaration for 11/01 to 17/01')).toBeOnTheScreen();
});

test('copies dates and communes, and no name', async () => {
  const { clipboard } = await renderAtTime('2027-01-10T23:00:00+01:00');
  await pressButton(/Declaration for/);

  await pressButton('Copy the summary');

  await screen.findByRole('button', { name: 'Summary copied' });
  expect(clipboard.copiedTexts).toEqual([EXPECTED_TEXT]);
});

test('shares the previous week', async () => {
  const { sharing } = await renderAtTime('2027-01-11T08:00:00+01:00');
  await pressButton(/^No certificate issued/);

  await pressButton('Previous week');
  await pressButton('Share the summary');

  expect(sharing.sharedTexts).toEqual([EXPECTED_TEXT]);
});

test('says when the copy fails', async () => {
  const { failures } = await renderAtTime('2027-01-10T23:00:00+01:00');
  failures.inject('clipboard.copyText');
  await pressButton(/Declaration for/);

  await pressButton('Copy the summary');

  expect(await screen.findByText(/could not be copied/)).toBeOnTheScreen();
});

test('says when sharing fails', async () => {
  const { failures } = await renderAtTime('2027-01-10T23:00:00+01:00');
  failures.inject('sharing.shareText');
  await pressButton(/Declaration for/);

  await pressButton('Share the summary');

  expect(await screen.findByText(/could not be copied or shared/)).toBeOnTheScreen();
});
