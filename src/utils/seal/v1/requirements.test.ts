import {
  buildCallLog,
  buildCertifiedDraft,
  buildDeceased,
  buildDoctorCalledDraft,
  buildDraft,
  buildNurse,
  buildRefusedDraft,
} from '../../../../test/builders/dossiers';
import { listMissingItems } from './requirements';

test.each([buildCertifiedDraft(), buildDoctorCalledDraft(), buildRefusedDraft()])(
  'lists nothing for a complete $outcome draft',
  (dossier) => {
    expect(listMissingItems(dossier, buildNurse())).toEqual([]);
  },
);

test('lists the call time and the decision for a new draft', () => {
  expect(listMissingItems(buildDraft(), buildNurse())).toEqual(['callTime', 'decision']);
});

test.each([
  ['rpps', { rpps: null }],
  ['signature', { signatureStrokes: [] }],
  ['nurseName', { surname: ' ' }],
])('lists %s when the profile lacks it', (item, overrides) => {
  expect(listMissingItems(buildCertifiedDraft(), buildNurse(overrides))).toEqual([item]);
});

test.each([
  ['certificateDeclaration', { certDeclMode: null, certDeclAt: null }],
  ['certificateDeclaration', { declarationWithdrawnAt: '2027-01-10T03:19:00+01:00' }],
  ['examinedAt', { examinedAt: null }],
  ['scopeChecks', { scopeChecks: buildCertifiedDraft().scopeChecks.slice(1) }],
  ['surname', { deceased: buildDeceased({ surname: '\u00a0' }) }],
  ['correctionReason', { supersededSealedAt: '2027-01-10T03:21:00+01:00' }],
])('lists %s for a certification that lacks it', (item, overrides) => {
  expect(listMissingItems(buildCertifiedDraft(overrides), buildNurse())).toEqual([item]);
});

test.each([
  ['2009-01-11', ['adultBirthDate']],
  ['2009-01-10', []],
  ['2009', []],
  ['2010', ['adultBirthDate']],
])('lists for a death on 2027-01-10 and a birth date of %s: %j', (birthDate, expectedItems) => {
  const dossier = buildCertifiedDraft({ deceased: buildDeceased({ birthDate }) });

  expect(listMissingItems(dossier, buildNurse())).toEqual(expectedItems);
});

test('does not count a call to the police as a call to a doctor', () => {
  const dossier = buildDoctorCalledDraft({ callLogs: [buildCallLog({ callRecipient: 'police' })] });

  expect(listMissingItems(dossier, buildNurse())).toEqual(['doctorCall']);
});

test('lists the reason of a refusal that has no failed condition', () => {
  expect(listMissingItems(buildRefusedDraft({ scopeChecks: [] }), buildNurse())).toEqual(['refusalReason']);
});

test('needs no signature for a refusal', () => {
  expect(listMissingItems(buildRefusedDraft(), buildNurse({ signatureStrokes: [] }))).toEqual([]);
});
