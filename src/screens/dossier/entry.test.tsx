import { screen } from '@testing-library/react-native';

import { buildCertifiedDraft, buildDeceased, buildPreparedDraft } from '../../../test/builders/dossiers';
import { fillField, findHeading, pressButton, selectOption } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { renderDraft, requestBlockedSeal, selectMenuItem } from '../../../test/support/dossierSteps';
import { renderApp } from '../../../test/support/renderApp';

test('prefills the call time with the creation time, labelled "(prefilled)" until confirmed', async () => {
  const { services } = await renderApp();
  services.clock.setTimestamp('2027-01-12T02:41:00+01:00');

  await pressButton('New dossier');
  expect(await screen.findByText('Call time (prefilled)')).toBeOnTheScreen();
  services.clock.setTimestamp('2027-01-12T02:55:00+01:00');
  await pressButton('Confirm');

  expect(screen.getByText('12/01/2027 02:41')).toBeOnTheScreen();
  expect(screen.queryByText(/\(prefilled\)/)).toBeNull();
});

test.each([
  ['Paris', '+01:00'],
  ['Guadeloupe', '-04:00'],
  ['Réunion', '+04:00'],
])('dates a 23:50 call entered at 00:10 in %s to the day before', async (_, utcOffset) => {
  const services = createFakeServices({ timestamp: `2027-01-10T00:10:00${utcOffset}` });
  await renderApp({ services });
  await pressButton('New dossier');

  await pressButton(/^Call time/);
  await selectOption('Yesterday');
  await fillField('Time', '2350');

  expect(screen.getByRole('button', { name: 'Call time, 09/01/2027 23:50, Change' })).toBeOnTheScreen();
});

test.each([
  [false, 'Call time (prefilled)'],
  [true, 'Call time'],
])(
  'keeps callTimeConfirmed %s when an edit of the call time is cancelled',
  async (callTimeConfirmed, expectedLabel) => {
    await renderDraft(buildPreparedDraft({ phase: 'preparation', callTimeConfirmed }));
    await pressButton(/^Call time/);
    await fillField('Time', '0115');

    await pressButton('Cancel');

    expect(
      screen.getByRole('button', { name: `${expectedLabel}, 10/01/2027 02:41, Change` }),
    ).toBeOnTheScreen();
  },
);

test('shows the times of Réunion unchanged on a phone in Paris', async () => {
  await renderDraft(buildPreparedDraft({ phase: 'preparation', callTime: '2027-01-10T01:30:00+04:00' }));

  expect(await screen.findByText('10/01/2027 01:30')).toBeOnTheScreen();
});

test.each([
  ['Examination time', { examinedAt: null }],
  ['Actual time of death', { deathTime: null, deathTimePrecision: 'actual' }],
] as const)('dates an empty "%s" that is typed days later to the intervention', async (label, changes) => {
  const { services } = await renderDraft(buildCertifiedDraft({ phase: 'onsite', ...changes }));
  services.clock.setTimestamp('2027-01-12T10:00:00+01:00');

  await pressButton(new RegExp(`^${label}`));
  await fillField('Time', '0250');

  expect(screen.getByRole('button', { name: `${label}, 10/01/2027 02:50, Change` })).toBeOnTheScreen();
});

test('keeps no earlier examination time once its text is invalid', async () => {
  await renderDraft(buildCertifiedDraft());
  await pressButton('Change, Examination time');
  await pressButton(/^Examination time/);

  await fillField('Time', '239');
  await fillField('Time', '2390');
  await pressButton('Back to summary');

  expect((await requestBlockedSeal()).getByText('Examination time')).toBeOnTheScreen();
});

test('keeps no earlier birth date once its text is invalid', async () => {
  await renderDraft(buildCertifiedDraft({ phase: 'identity' }));

  await fillField('Birth date', '31/02/1934');
  await selectMenuItem('View summary');

  expect((await requestBlockedSeal()).getByText('Birth date')).toBeOnTheScreen();
});

test('links the birth date of a minor to the scope check', async () => {
  await renderDraft(buildCertifiedDraft({ phase: 'identity' }));

  await fillField('Birth date', '04/03/2014');
  await pressButton('Review the scope check');

  expect(await findHeading('Can you proceed?')).toBeOnTheScreen();
});

test('labels the home address "(prefilled)" until confirmed', async () => {
  const deceased = buildDeceased({ homeAddressConfirmed: false });
  await renderDraft(buildCertifiedDraft({ phase: 'identity', deceased }));

  await pressButton('Confirm, Home address (prefilled)');

  expect(screen.queryByText(/\(prefilled\)/)).toBeNull();
  expect(screen.getByLabelText('Home address')).toHaveDisplayValue('12 rue des Lacs');
});

test.each([
  ['home', 1],
  ['care_home', 3],
] as const)('asks who was informed according to the place type %s', async (locationType, expectedCount) => {
  await renderDraft(buildCertifiedDraft({ phase: 'handover', locationType }));

  expect(await screen.findAllByRole('checkbox')).toHaveLength(expectedCount);
});

test('offers the copy sheet before the declaration', async () => {
  await renderDraft(buildCertifiedDraft({ phase: 'declaration' }));

  await pressButton(/^Copy sheet/);

  expect(await screen.findByRole('button', { name: 'Open official tool' })).toBeOnTheScreen();
});
