import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { PREVIEW_URL } from '../../../dev/emulators/config';
import type { EmulatorAccount } from '../../../dev/emulators/createEmulatorAccount';
import type { DeviceSettings } from '../../../dev/preview/deviceSettings';
import type { PreviewSetup } from '../../../dev/preview/previewControls';
import type { DraftDossier, DraftRecord } from '../../../src/utils/dossier/schema';
import type { Nurse } from '../../../src/utils/nurse/schema';
import type { Seal } from '../../../src/utils/seal/seal';
import { buildNurse, buildSeal } from '../../builders/dossiers';
import { createAccount } from '../../support/accounts';
import { toDraftRecord } from '../../support/toDraftRecord';
import { createPage } from './browser';
import { createPreviewPage, getClockOffsetMs, type PreviewPage, waitForAppMount } from './previewPage';

/** A few minutes after the last step of the builders' dossiers. */
const DEFAULT_TIME = '2027-01-10T03:25:00+01:00';

export interface PhoneOptions {
  device?: Partial<DeviceSettings>;
  time?: string;
}

export interface AppOptions extends PhoneOptions {
  account?: EmulatorAccount;
  /** Null saves no profile. */
  nurse?: Partial<Nurse> | null;
  /** Each gets a new id, and belongs to the account and the device. */
  drafts?: (DraftDossier | DraftRecord)[];
  /** Each gets a new id, belongs to the account, and is sealed. */
  sealedDrafts?: DraftDossier[];
}

export interface SignedInApp extends PreviewPage {
  account: EmulatorAccount;
  drafts: DraftDossier[];
  /** The seals of `sealedDrafts`. */
  seals: Seal[];
}

async function loadPreview(page: Page): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: 100_000 }),
    page.goto(PREVIEW_URL, { waitUntil: 'commit' }),
  ]);
  if (!bundleResponse.ok()) {
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`The preview does not bundle: ${message}`);
  }
  await waitForAppMount(page);
}

async function openPreview(options: PhoneOptions, signIn?: PreviewSetup['signIn']): Promise<PreviewPage> {
  const { device, time = DEFAULT_TIME } = options;
  const page = await createPage();
  let isFirstLoad = true;
  await page.exposeFunction('takePreviewSetup', (): PreviewSetup | null => {
    if (!isFirstLoad) return null;
    isFirstLoad = false;
    return { settings: { clockOffsetMs: getClockOffsetMs(time), ...device }, signIn };
  });
  // An edit to the source must not reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript('window.open = () => null');
  await loadPreview(page);
  return createPreviewPage(page);
}

/** Opens the app on a new phone, at the sign-in screen. */
export function openSignedOutApp(options: PhoneOptions = {}): Promise<PreviewPage> {
  return openPreview(options);
}

/**
 * Opens the app on a new phone that is signed in and holds the given records. They are on the server too,
 * unless `device.isOffline` is set.
 */
export async function openApp(options: AppOptions = {}): Promise<SignedInApp> {
  const account = options.account ?? (await createAccount());
  const { authUid } = account;
  const nurse = buildNurse({ ...options.nurse, authUid });
  const assignDraft = (draft: DraftDossier): DraftDossier => ({ ...draft, id: randomUUID(), authUid });
  const drafts = (options.drafts ?? [])
    .map(toDraftRecord)
    .map((record) => ({ ...record, dossier: assignDraft(record.dossier) }));
  const seals = (options.sealedDrafts ?? []).map((draft) => buildSeal(assignDraft(draft), nurse));
  const seed = { nurse: options.nurse === null ? null : nurse, drafts, seals };
  const previewPage = await openPreview(options, { credentials: account, seed });
  return { ...previewPage, account, drafts: drafts.map((record) => record.dossier), seals };
}
