import type { Page } from 'playwright-core';

import { adminFirestore } from '../../dev/emulators/admin';
import { VERIFICATION_BASE_URL } from '../../dev/emulators/config';
import { computeFingerprint } from '../../src/utils/seal/fingerprint';
import { createAccount } from '../support/accounts';
import { completeProfileSetup, signInWithPassword } from './pages/accountPage';
import { completeCertification } from './pages/dossierPage';
import {
  closeScreen,
  readFingerprint,
  sealDossier,
  shareAttestation,
  waitForPublicationState,
} from './pages/sealPage';
import { waitUntilSynced } from './pages/syncPage';
import { waitForStatus } from './pages/verificationPage';
import { openPage } from './support/browser';
import { openSignedOutApp } from './support/openApp';
import { readPdf } from './support/pdf';

const JOURNEY_TIMEOUT_MS = 300_000;

async function signInAsNewNurse(page: Page): Promise<void> {
  await signInWithPassword(page, await createAccount());
  await completeProfileSetup(page);
  await waitUntilSynced(page);
}

/** Changes the surname in the server's record, and returns the fingerprint of the changed content. */
async function alterSurname(dossierId: string): Promise<string> {
  const dossierReference = adminFirestore.doc(`dossiers/${dossierId}`);
  const sealedContent: string = (await dossierReference.get()).get('sealedContent');
  const alteredContent = sealedContent.replace('"surname":"delorme"', '"surname":"durand"');
  await dossierReference.update({ sealedContent: alteredContent });
  return computeFingerprint(alteredContent);
}

test(
  'the QR code of an attestation sealed offline shows pending, then valid, then any alteration',
  async () => {
    const app = await openSignedOutApp();
    await signInAsNewNurse(app.page);

    await app.setDevice({ isOffline: true });
    await completeCertification(app.page);
    await sealDossier(app.page);
    await waitForPublicationState(app.page, 'pending');
    const fingerprint = await readFingerprint(app.page);
    const { fileName, bytes } = await shareAttestation(app);
    const pdf = await readPdf(bytes);
    expect(fileName).toBe(`attestation-${fingerprint.slice(0, 8).toUpperCase()}.pdf`);
    expect(pdf).toMatchObject({ pageCount: 1, pageSize: { width: 595, height: 842 } });
    expect(pdf.text).toContain('DELORME');
    expect(pdf.qrContent).toMatch(new RegExp(`^${VERIFICATION_BASE_URL}/v/[\\w-]{22}$`));

    const verificationUrl = String(pdf.qrContent);
    const verificationPage = await openPage(verificationUrl);
    await waitForStatus(verificationPage, 'pending');

    await app.setDevice({ isOffline: false });
    await waitForPublicationState(app.page, 'published');
    await closeScreen(app.page);
    await waitUntilSynced(app.page);
    await verificationPage.reload();
    await waitForStatus(verificationPage, 'valid');

    const sealReference = adminFirestore.doc(`seals/${verificationUrl.split('/').at(-1)}`);
    const publishedSeal = await sealReference.get();
    expect(publishedSeal.get('fingerprint')).toBe(fingerprint);

    const alteredFingerprint = await alterSurname(publishedSeal.get('dossierId'));
    await verificationPage.reload();
    await waitForStatus(verificationPage, 'altered');

    await sealReference.update({ fingerprint: alteredFingerprint });
    await verificationPage.reload();
    await waitForStatus(verificationPage, 'altered');
  },
  JOURNEY_TIMEOUT_MS,
);
