import { buildCorrectionDraft, readSealContent } from '../../../test/builders/archive';
import {
  buildCallLog,
  buildCertifiedDraft,
  buildDeceased,
  buildDoctorCalledDraft,
  buildSeal,
} from '../../../test/builders/dossiers';
import type { DraftDossier } from '../dossier/schema';
import { selectAttestationValues } from '../seal/v1/attestationValues';
import { buildAttestationHtml } from './attestationHtml';

const VERIFICATION_URL = 'https://verify.example.org/v/token';

function renderAttestation(draft: DraftDossier): string {
  const seal = buildSeal(draft);
  const values = selectAttestationValues(readSealContent(seal), seal);
  if (values === null) throw new Error('Invalid draft: expected an outcome with an attestation');
  return buildAttestationHtml(values, VERIFICATION_URL, { serif: '', sansRegular: '', sansSemiBold: '' });
}

function renderText(draft: DraftDossier): string {
  return renderAttestation(draft)
    .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  'avoir examiné le corps de la personne désignée ci-dessus le 10/01/2027 03:02',
  'avoir établi le certificat de décès (par voie électronique)',
  'le décès est de cause naturelle',
  'doit être retirée avant la mise en bière',
  'annexe au certificat de décès',
  'ne remplace ni ce certificat, ni l’acte de décès dressé par la mairie',
  'Signé et scellé le 10/01/2027 03:21',
  VERIFICATION_URL,
])('states on a certification: %s', (statement) => {
  expect(renderText(buildCertifiedDraft())).toContain(statement);
});

test('formats typed names and communes', () => {
  const birthCity = { name: 'boulogne-sur-mer', postcode: '', isListed: false };
  const deceased = buildDeceased({ surname: 'lefèvre', firstNames: 'marie-éléonore', birthCity });

  expect(renderText(buildCertifiedDraft({ deceased }))).toMatch(
    /LEFÈVRE .* Marie-Éléonore .* Boulogne-sur-Mer/,
  );
});

test('escapes typed markup', () => {
  const deathCity = { name: '<b>A&B</b>', postcode: '<script>', isListed: true };

  const markup = renderAttestation(buildCertifiedDraft({ deathCity }));

  expect(markup).toContain('&#60;b&#62;A&#38;B&#60;/b&#62; (&#60;script&#62;)');
});

test('prints an unanswered prosthesis as not recorded, never as no', () => {
  expect(renderText(buildCertifiedDraft({ batteryProsthesis: null }))).toContain(
    'Prothèse à pile non renseigné',
  );
});

test('prints a missing call time as not recorded', () => {
  expect(renderText(buildCertifiedDraft({ callTime: null }))).toContain('Appel reçu non renseigné');
});

test.each([
  ['estimated', '10/01/2027 02:30 (estimées)'],
  ['unknown', 'inconnues'],
] as const)('qualifies a time of death that is %s', (deathTimePrecision, expectedText) => {
  expect(renderText(buildCertifiedDraft({ deathTimePrecision }))).toContain(`heure du décès ${expectedText}`);
});

test('prints a time in its offset at capture', () => {
  expect(renderText(buildCertifiedDraft({ examinedAt: '2027-01-09T22:02:00-04:00' }))).toContain(
    '09/01/2027 22:02',
  );
});

test('leaves out the context, the address and the observations', () => {
  expect(renderText(buildCertifiedDraft())).not.toMatch(/palliatifs|rue des Lacs|pouls/);
});

test('names the attestation that a correction replaces, but not the reason', () => {
  const original = buildSeal();

  const text = renderText(buildCorrectionDraft(original));

  expect(text).toMatch(new RegExp(`annule et remplace .* 10/01/2027 03:21 .* ${original.verifyToken}`));
  expect(text).not.toContain('orthographié');
});

describe('attestation d’intervention', () => {
  test('claims no certificate and no cause', () => {
    expect(renderText(buildDoctorCalledDraft())).not.toMatch(/avoir établi|cause|annexe/);
  });

  test('lists a call without its note', () => {
    const text = renderText(buildDoctorCalledDraft({ callLogs: [buildCallLog({ reached: false })] }));

    expect(text).toContain('10/01/2027 03:10 · Médecin traitant · non joint');
    expect(text).not.toContain('Se déplace');
  });

  test.each([true, null])(
    'asks for the removal of a prosthesis when the answer is %s',
    (batteryProsthesis) => {
      expect(renderText(buildDoctorCalledDraft({ batteryProsthesis }))).toContain('doit être retirée');
    },
  );

  test('omits the removal sentence when there is no prosthesis', () => {
    expect(renderText(buildDoctorCalledDraft({ batteryProsthesis: false }))).not.toContain(
      'doit être retirée',
    );
  });
});
