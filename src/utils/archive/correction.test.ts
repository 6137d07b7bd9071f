import { buildCorrectionDraft, CORRECTED_AT, readSealContent } from '../../../test/builders/archive';
import {
  buildCertifiedDraft,
  buildDossierId,
  buildDraftRecord,
  buildNurse,
  buildSeal,
  DEVICE_ID,
} from '../../../test/builders/dossiers';
import { draftDossierSchema } from '../dossier/schema';
import { listMissingItems } from '../seal/v1/requirements';
import { createCorrectionDraft, findOpenCorrection } from './correction';

const original = buildSeal();
const correction = createCorrectionDraft(original, readSealContent(original), {
  id: buildDossierId(2),
  deviceId: DEVICE_ID,
  createdAt: CORRECTED_AT,
});

test('keeps the clinical times of the original', () => {
  const { callTime, examinedAt, deathTime, decisionAt, certDeclAt } = buildCertifiedDraft();

  expect(correction).toMatchObject({ callTime, examinedAt, deathTime, decisionAt, certDeclAt });
});

test('names the seal that it supersedes', () => {
  expect(correction).toMatchObject({
    supersededToken: original.verifyToken,
    supersededSealedAt: original.sealedAt,
  });
});

test('is a storable draft', () => {
  expect(draftDossierSchema.parse(correction)).toEqual(correction);
});

test('lacks only its reason', () => {
  expect(listMissingItems(correction, buildNurse())).toEqual(['correctionReason']);
});

test('does not inherit the reason of an earlier correction', () => {
  const firstCorrection = buildSeal(buildCorrectionDraft(original));

  const secondCorrection = createCorrectionDraft(
    firstCorrection,
    readSealContent(firstCorrection),
    correction,
  );

  expect(secondCorrection.correctionReason).toBe('');
});

test('reopens the correction of this device rather than that of another', () => {
  const otherCorrection = { ...correction, id: buildDossierId(3), deviceId: buildDossierId(9) };
  const records = [buildDraftRecord(otherCorrection), buildDraftRecord(correction)];

  expect(findOpenCorrection(records, original.verifyToken, DEVICE_ID)).toBe(correction);
});
