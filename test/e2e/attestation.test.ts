import { randomUUID } from 'node:crypto';

import { VERIFICATION_BASE_URL } from '../../dev/emulators/config';
import type { DraftDossier } from '../../src/utils/dossier/schema';
import { MAX_CALL_COUNT, MAX_TEXT_LENGTH } from '../../src/utils/limits';
import type { Nurse } from '../../src/utils/nurse/schema';
import { buildVerificationUrl } from '../../src/utils/seal/fingerprint';
import { buildToken } from '../builders/archive';
import {
  buildCallLog,
  buildCertifiedDraft,
  buildDeceased,
  buildDoctorCalledDraft,
  SEALED_AT,
} from '../builders/dossiers';
import { openArchiveDetail, openArchives } from './pages/archivePage';
import { shareAttestation } from './pages/sealPage';
import { openApp } from './support/openApp';
import { readPdf } from './support/pdf';

const A4_SIZE = { width: 595, height: 842 };

async function printAttestation(draft: DraftDossier, nurse: Partial<Nurse> = {}) {
  const app = await openApp({ nurse, sealedDrafts: [draft], device: { isOffline: true } });
  await openArchives(app.page);
  await openArchiveDetail(app.page, '10/01/2027 03:02');
  const pdf = await readPdf((await shareAttestation(app)).bytes);
  return { pdf, verificationUrl: buildVerificationUrl(VERIFICATION_BASE_URL, app.seals[0]!.verifyToken) };
}

test('prints accented names and typed markup as text', async () => {
  const deceased = buildDeceased({ surname: 'nguyễn <b>&', firstNames: 'éléonore-œdipe' });

  const { pdf } = await printAttestation(buildCertifiedDraft({ deceased }));

  expect(pdf.text).toContain('NGUYỄN <B>& Prénoms Éléonore-Œdipe');
});

test.each([
  ['a certification', buildCertifiedDraft, 'W'.repeat(59) + ' '],
  ['an intervention', buildDoctorCalledDraft, 'W'],
])('fits %s on one A4 page when every input is at its limit', async (_, buildDraft, pattern) => {
  const text = ''.padEnd(MAX_TEXT_LENGTH, pattern);
  const city = { name: text, postcode: text, isListed: true };
  const draft = buildDraft({
    deceased: buildDeceased({ surname: text, usageName: text, firstNames: text, birthCity: city }),
    deathCity: city,
    batteryProsthesis: true,
    callLogs: Array.from({ length: MAX_CALL_COUNT }, () =>
      buildCallLog({ id: randomUUID(), reached: false }),
    ),
    supersededToken: buildToken(1),
    supersededSealedAt: SEALED_AT,
    correctionReason: text,
  });

  const { pdf, verificationUrl } = await printAttestation(draft, { surname: text, firstName: text, city });

  expect(pdf).toMatchObject({ pageCount: 1, pageSize: A4_SIZE, qrContent: verificationUrl });
  expect(pdf.text).toContain('Prothèse à pile Oui');
  expect(pdf.text.split('non joint').length - 1).toBe(draft.outcome === 'certified' ? 0 : MAX_CALL_COUNT);
});
