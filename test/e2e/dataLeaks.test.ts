import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { adminFirestore } from '../../dev/emulators/admin';
import { buildCertifiedDraft, buildDeviceSecret, buildDraftRecord } from '../builders/dossiers';
import { waitUntil } from '../support/waitUntil';
import { getTextField } from './pages/controls';
import { completeCertification, fillDeceased, openDraft } from './pages/dossierPage';
import { closeScreen, sealDossier, shareAttestation, waitForPublicationState } from './pages/sealPage';
import { getSyncBadge, waitUntilSynced } from './pages/syncPage';
import { openApp } from './support/openApp';

/** No other test uses these values, so the scan can cover everything that the emulators hold. */
const IDENTIFIERS = { ssn: '2340315014871', idNumber: 'Z9QK47185', idDocLabel: 'Laissez-passer consulaire' };
const TYPED_SSN = '2 34 03 15 014 871';
const EMULATOR_LOG_PATH = path.join(__dirname, '../../dev/logs/emulators.log');

function listForbiddenTexts(): string[] {
  return [...Object.values(IDENTIFIERS), TYPED_SSN].flatMap((value) => {
    const digest = createHash('sha256').update(value).digest();
    return [value, digest.toString('hex'), digest.toString('base64')];
  });
}

function findTexts(content: string, texts: string[]): string[] {
  const lowerCaseContent = content.toLowerCase();
  return texts.filter((text) => lowerCaseContent.includes(text.toLowerCase()));
}

/** Collects the URL and the body of every request, and every console message. */
function recordTraffic(page: Page): { requests: string[]; logs: string[] } {
  const requests: string[] = [];
  const logs: string[] = [];
  page.on('request', (request) => requests.push(`${decodeURI(request.url())} ${request.postData()}`));
  page.on('console', (message) => logs.push(message.text()));
  return { requests, logs };
}

async function dumpFirestore(): Promise<string> {
  const collections = await adminFirestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.id, snapshot.data()])),
  );
}

async function dumpLocalStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

async function fillIdentityWithIdentifiers(page: Page): Promise<void> {
  await fillDeceased(page);
  await getTextField(page, 'Numéro de sécurité sociale').fill(TYPED_SSN);
  await getTextField(page, 'Type de pièce d’identité').fill(IDENTIFIERS.idDocLabel);
  await getTextField(page, 'Numéro de la pièce').fill(IDENTIFIERS.idNumber);
}

test('keeps the social security number and the ID document out of every request, Firestore and the logs', async () => {
  const app = await openApp();
  const { page } = app;
  const { requests, logs } = recordTraffic(page);

  await completeCertification(page, fillIdentityWithIdentifiers);
  await waitUntil(
    async () => requests.some((request) => /:commit.*certDeclMode.*electronic/.test(request)),
    'the complete draft is uploaded',
  );
  const firestoreWithDraft = await dumpFirestore();
  await sealDossier(page);
  await waitForPublicationState(page, 'published');
  await shareAttestation(app);
  await closeScreen(page);
  await waitUntilSynced(page);

  // Three HMACs in the published seal show that the app did hold the three identifiers.
  expect(requests.find((request) => request.includes('publishSeal'))).toMatch(
    /identifierHmacs(\W+\w+\W+[0-9a-f]{64}){3}/,
  );
  const forbiddenTexts = listForbiddenTexts();
  expect({
    requests: findTexts(requests.join('\n'), forbiddenTexts),
    firestore: findTexts(firestoreWithDraft + (await dumpFirestore()), forbiddenTexts),
    appLogs: findTexts(logs.join('\n'), forbiddenTexts),
    serverLogs: findTexts(await readFile(EMULATOR_LOG_PATH, 'utf8'), forbiddenTexts),
  }).toEqual({ requests: [], firestore: [], appLogs: [], serverLogs: [] });
}, 240_000);

test('keeps no clear dossier text in local storage', async () => {
  const record = buildDraftRecord(buildCertifiedDraft(), buildDeviceSecret(IDENTIFIERS));
  const app = await openApp({ drafts: [record], device: { isOffline: true } });
  const { page } = app;
  await openDraft(page);
  const storageWithDraft = await dumpLocalStorage(page);
  await sealDossier(page);
  await shareAttestation(app);
  await closeScreen(page);
  await getSyncBadge(page, 'Hors ligne').waitFor();

  const storage = storageWithDraft + (await dumpLocalStorage(page));

  expect(storage).toContain(`dossier/${app.drafts[0]?.id}`);
  const clearTexts = [
    'Delorme',
    'Jeanne Marie',
    '1934-03-04',
    'rue des Lacs',
    'Saint-Flour',
    'palliatifs',
    '99700123450',
  ];
  expect(findTexts(storage, [...clearTexts, ...listForbiddenTexts()])).toEqual([]);
});
