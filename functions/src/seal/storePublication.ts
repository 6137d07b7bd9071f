import { isDeepStrictEqual } from 'node:util';

import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '../callable/refusal';
import { getCollection } from '../database';
import { buildSealDocument, buildSealedDossierDocument, type Publication } from './sealDocuments';

/** Returns true when this exact seal is already stored. Throws when a different one is. */
async function checkExistingDocuments(transaction: Transaction, publication: Publication): Promise<boolean> {
  const { dossierId, authUid } = publication.content;
  const dossier = await transaction.get(getCollection('dossiers').doc(dossierId));
  if (dossier.exists && dossier.get('authUid') !== authUid) {
    throw createRefusal('foreign_dossier', `Dossier ${dossierId} belongs to another account`);
  }
  const seal = await transaction.get(getCollection('seals').doc(publication.seal.verifyToken));
  if (seal.exists && isDeepStrictEqual(dossier.data(), buildSealedDossierDocument(publication))) return true;
  if (seal.exists || dossier.get('status') === 'sealed') {
    throw createRefusal('already_sealed', `Dossier ${dossierId} is already stored with a different seal`);
  }
  return false;
}

async function supersedeOriginal(transaction: Transaction, { content, seal }: Publication): Promise<void> {
  const { supersededToken, authUid } = content;
  if (supersededToken === null) return;
  const original = await transaction.get(getCollection('seals').doc(supersededToken));
  if (!original.exists) {
    throw createRefusal('original_not_published', 'The seal of content.supersededToken is not published yet');
  }
  if (original.get('authUid') !== authUid) {
    throw createRefusal('foreign_original', 'The seal of content.supersededToken belongs to another account');
  }
  if (original.get('sealedAt') !== content.dossier.supersededSealedAt) {
    throw createRefusal(
      'inconsistent_supersession',
      'content.dossier.supersededSealedAt differs from the sealedAt of the superseded seal',
    );
  }
  const supersession = await transaction.get(getCollection('supersessions').doc(supersededToken));
  if (supersession.exists) {
    throw createRefusal('already_superseded', 'The seal of content.supersededToken is already superseded');
  }
  transaction.create(supersession.ref, { authUid, verifyToken: seal.verifyToken });
}

/** Writes the documents of a seal in one transaction. An identical retry succeeds and writes nothing. */
export async function storePublication(publication: Publication): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const isAlreadyStored = await checkExistingDocuments(transaction, publication);
    if (isAlreadyStored) return;
    await supersedeOriginal(transaction, publication);
    transaction.set(
      getCollection('dossiers').doc(publication.content.dossierId),
      buildSealedDossierDocument(publication),
    );
    transaction.create(getCollection('seals').doc(publication.seal.verifyToken), {
      ...buildSealDocument(publication),
      receivedAt: FieldValue.serverTimestamp(),
    });
  });
}
