import { act, screen } from '@testing-library/react-native';

import { AUTH_UID, buildNurse } from '../../../test/builders/dossiers';
import { drawStroke, openProfile } from '../../../test/support/accountSteps';
import { pressButton } from '../../../test/support/controls';
import type { FakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';
import type { Point } from '../../utils/signature/strokes';

function buildLine(y: number): Point[] {
  return [100, 200, 300, 400].map((x) => [x, y]);
}

async function openSignaturePad(): Promise<FakeServices> {
  const { services } = await renderApp({ nurse: buildNurse({ signatureStrokes: [], signatureVersion: 1 }) });
  await openProfile();
  await pressButton(/^Draw signature/);
  return services;
}

async function saveAndUpload(services: FakeServices) {
  await pressButton('Save the signature');
  await act(async () => services.network.setConnected(true));
  return services.backend.documents.nurses.get(AUTH_UID);
}

test('a new signature is saved at the current version', async () => {
  const services = await openSignaturePad();

  await drawStroke(buildLine(200));

  expect(await saveAndUpload(services)).toMatchObject({
    signatureVersion: 2,
    signatureStrokes: [expect.stringMatching(/^100,200 .*400,200$/)],
  });
});

test('undo removes the last stroke only', async () => {
  const services = await openSignaturePad();
  await drawStroke(buildLine(200));
  await drawStroke(buildLine(300));

  await pressButton('Undo stroke');

  expect((await saveAndUpload(services))?.signatureStrokes).toEqual([expect.stringMatching(/^100,200 /)]);
});

test('a lone dot is refused', async () => {
  await openSignaturePad();
  await drawStroke([[100, 200]]);

  await pressButton('Save the signature');

  expect(screen.getByText(/A dot is not enough/)).toBeOnTheScreen();
});

test('a cleared pad is left without a question', async () => {
  await openSignaturePad();
  await drawStroke(buildLine(200));

  await pressButton('Clear');
  await pressButton('Back');

  expect(await screen.findByText('Claire Bonnet')).toBeOnTheScreen();
});

test('leaving with an unsaved drawing asks first', async () => {
  await openSignaturePad();
  await drawStroke(buildLine(200));

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
