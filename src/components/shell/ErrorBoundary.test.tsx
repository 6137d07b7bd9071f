import { screen } from '@testing-library/react-native';

import { buildPreparedDraft } from '../../../test/builders/dossiers';
import { fillField, pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/renderApp';
import * as steps from '../../utils/dossier/steps';

afterEach(() => jest.restoreAllMocks());

test('keeps the draft and its last edit when a screen crashes', async () => {
  await renderApp({ drafts: [buildPreparedDraft({ phase: 'preparation' })] });
  await pressButton(/12 rue des Lacs/);
  await fillField('Address', '3 impasse du Puits');
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const progressSpy = jest.spyOn(steps, 'listPhaseProgress').mockImplementation(() => {
    throw new Error('Injected render failure');
  });

  await pressButton('I am on site');
  progressSpy.mockRestore();
  await pressButton('Back to my dossiers');

  expect(await screen.findByRole('button', { name: /3 impasse du Puits/ })).toBeOnTheScreen();
});
