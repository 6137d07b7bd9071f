import { buildCertifiedDraft, buildDoctorCalledDraft, buildNurse } from '../../../test/builders/dossiers';
import { createI18n } from '../../locales/createI18n';
import type { DraftDossier } from '../dossier/schema';
import { buildCopySheet } from './copySheet';

const { t } = createI18n('en');

function listFields(dossier: DraftDossier) {
  return buildCopySheet(dossier, buildNurse(), t).flatMap((group) =>
    group.fields.map((field) => [t(field.labelKey), field.value]),
  );
}

test('lists the fields in the order of the official certificate', () => {
  expect(listFields(buildCertifiedDraft())).toEqual([
    ['Commune of death', 'Saint-Flour'],
    ['Postcode of death', '15100'],
    ['Date of death (actual)', '10/01/2027'],
    ['Time of death (actual)', '02:30'],
    ['Usage name', ''],
    ['Birth name', 'Delorme'],
    ['First names', 'Jeanne Marie'],
    ['Birth date', '04/03/1934'],
    ['Sex', 'Female'],
    ['Home address', '12 rue des Lacs'],
    ['Home postcode', '15100'],
    ['Home commune', 'Saint-Flour'],
    ['Forensic obstacle', 'No'],
    ['Battery prosthesis', 'No'],
    ['Surname and first name', 'Bonnet Claire'],
    ['Registry number (RPPS)', '99700123450'],
    ['Practice city', 'Saint-Flour'],
    ['Place of death', 'Home'],
    ['Birth city', 'Aurillac'],
  ]);
});

test('gives the time of the examination, named as such, when the time of death is unknown', () => {
  const dossier = buildCertifiedDraft({ deathTime: null, deathTimePrecision: 'unknown' });

  expect(listFields(dossier)).toContainEqual(['Time of examination', '03:02']);
});

test('never turns an unanswered prosthesis question into "no"', () => {
  expect(listFields(buildCertifiedDraft({ batteryProsthesis: null }))).toContainEqual([
    'Battery prosthesis',
    '',
  ]);
});

test('leaves the forensic obstacle to the doctor who was called', () => {
  expect(listFields(buildDoctorCalledDraft())).toContainEqual(['Forensic obstacle', '']);
});
