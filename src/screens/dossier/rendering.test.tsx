import { buildCertifiedDraft } from '../../../test/builders/dossiers';
import { fillField, pressButton } from '../../../test/support/controls';
import { renderDraft } from '../../../test/support/dossierSteps';

const mockRenderedTexts = new Set<unknown>();

// Every visible text goes through AppText, so its renders show which sections rendered, covered ones included.
jest.mock('../../../components/AppText', () => {
  const { AppText } = jest.requireActual('../../../components/AppText');
  return {
    AppText: (props: { children: unknown }) => {
      mockRenderedTexts.add(props.children);
      return <AppText {...props} />;
    },
  };
});

/** The first keystroke also changes the sync badge of Home, so the second one is measured. */
async function listTextsRenderedByTyping(label: string): Promise<unknown[]> {
  await fillField(label, 'D');
  mockRenderedTexts.clear();
  await fillField(label, 'Du');
  return [...mockRenderedTexts];
}

test('typing a name re-renders only the civil status, not the steps and the summary below it', async () => {
  await renderDraft(buildCertifiedDraft());
  await pressButton('Change, Name');

  expect(await listTextsRenderedByTyping('Birth surname')).toEqual([
    'Birth surname',
    'Usage name (optional)',
    'First names',
    'Birth date',
    'For example 04031934, or the year alone.',
    'Birth city',
    'Sex',
    'Female',
    'Male',
  ]);
});

test('typing the context re-renders only its field', async () => {
  await renderDraft(buildCertifiedDraft({ phase: 'preparation' }));

  expect(await listTextsRenderedByTyping('Context notes')).toEqual([
    'Context notes',
    expect.stringMatching(/dictate/),
  ]);
});

test('typing the reason of a correction does not re-render the summary', async () => {
  const superseded = { supersededToken: 'A'.repeat(22), supersededSealedAt: '2027-01-10T03:21:00+01:00' };
  await renderDraft(buildCertifiedDraft(superseded));

  const renderedTexts = await listTextsRenderedByTyping('Reason for the correction');

  expect(renderedTexts).toContain('Reason for the correction');
  expect(renderedTexts).not.toContain('Examination');
});
