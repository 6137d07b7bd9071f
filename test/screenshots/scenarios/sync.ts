import type { Page } from 'playwright-core';

import { adminFirestore } from '../../../dev/emulators/admin';
import { buildCertifiedDraft, buildPreparedDraft } from '../../builders/dossiers';
import { signInWithPassword } from '../../e2e/pages/accountPage';
import { getButton, getVisibleText } from '../../e2e/pages/controls';
import { createDossier } from '../../e2e/pages/dossierPage';
import { openSyncStatus, waitUntilSynced } from '../../e2e/pages/syncPage';
import { openApp, openSignedOutApp } from '../../e2e/support/openApp';
import { createAccount } from '../../support/accounts';
import type { ScreenshotWriter } from '../screenshotWriter';

const RECORDS = {
  drafts: [buildPreparedDraft({ deathCity: { name: 'Chaudes-Aigues', postcode: '15110', isListed: true } })],
  sealedDrafts: [buildCertifiedDraft()],
};

/** Overwrites one value in the IndexedDB database that AsyncStorage uses in a browser. */
function damageStoredValue(page: Page, databaseName: string, key: string): Promise<unknown> {
  return page.evaluate(`new Promise((resolve) => {
    indexedDB.open(${JSON.stringify(databaseName)}).onsuccess = ({ target }) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put('damaged', ${JSON.stringify(key)});
      transaction.oncomplete = () => resolve();
    };
  })`);
}

export async function captureEmptyQueue({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, setDevice } = await openApp();
  await openSyncStatus(page, 'À jour');
  await captureScreen(page, 'sync-synced');
  await setDevice({ isOffline: true });
  await captureScreen(page, 'sync-offline');
}

export async function captureQueue({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, setDevice, account } = await openApp({ ...RECORDS, device: { isOffline: true } });
  await openSyncStatus(page, 'Hors ligne');
  await captureScreen(page, 'sync-pending');

  await adminFirestore.doc(`roles/${account.authUid}`).delete();
  await setDevice({ isOffline: false });
  await getVisibleText(page, /^En attente$/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'sync-refused');
  await getButton(page, 'Retour').click();
  await captureScreen(page, 'home-refused');
}

export async function captureUpload({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, setDevice } = await openApp({ ...RECORDS, device: { isOffline: true } });
  await openSyncStatus(page, 'Hors ligne');
  // The seal gets no answer, so it stays in the queue.
  await page.route(/publishSeal/, () => {});
  await setDevice({ isOffline: false });
  await getVisibleText(page, 'Envoi en cours').waitFor();
  await captureScreen(page, 'sync-sending');
}

export async function captureStorageFaults({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page, setDevice, reload, account, drafts } = await openApp(RECORDS);
  const databaseName = `egard.account.${account.authUid}.0`;
  await waitUntilSynced(page);
  await damageStoredValue(page, databaseName, `dossier/${drafts[0]?.id}`);
  await reload();
  await waitUntilSynced(page);
  await captureScreen(page, 'storage-unreadable');

  await page.evaluate(`localStorage.removeItem('preview-secure-store.${databaseName}')`);
  await reload();
  await waitUntilSynced(page);
  await captureScreen(page, 'storage-quarantined');

  await getButton(page, /En savoir plus$/).click();
  await captureScreen(page, 'storage-quarantined-explanation');

  await getButton(page, 'J’ai compris').click();
  await setDevice({ isDiskFull: true });
  await createDossier(page);
  await captureScreen(page, 'storage-not-saved');
  await getButton(page, /En savoir plus$/).click();
  await captureScreen(page, 'storage-not-saved-explanation');
}

export async function captureRestore({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { account } = await openApp({ ...RECORDS, sealedDrafts: Array(30).fill(buildCertifiedDraft()) });
  const { page } = await openSignedOutApp();
  // The query of the second page of seals gets no answer until the first capture is done.
  const secondPageRoute = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void page.route(/:runQuery/, (route) =>
      route.request().postData()?.includes('startAt') ? resolve(route) : route.continue(),
    );
  });
  await signInWithPassword(page, account);
  await getVisibleText(page, '25 sur 30').waitFor();
  await captureScreen(page, 'restore-running');
  await openSyncStatus(page, 'Restauration');
  await captureScreen(page, 'sync-restoring');
  await getButton(page, 'Retour').click();

  await (await secondPageRoute).abort();
  await page.route(/:runQuery/, (route) => route.abort());
  await getVisibleText(page, 'Restauration interrompue').waitFor();
  await captureScreen(page, 'restore-interrupted');
}

export async function captureUnsupportedProfile({ captureScreen }: ScreenshotWriter): Promise<void> {
  const account = await createAccount();
  await adminFirestore.doc(`nurses/${account.authUid}`).set({ authUid: account.authUid });
  const { page } = await openSignedOutApp();
  await signInWithPassword(page, account);
  await getVisibleText(page, 'Mettez Égard à jour').waitFor();
  await captureScreen(page, 'restore-unsupported');
}
