import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { Asset } from 'expo-asset';

import type { Printer } from '../../../src/services/device/types';
import { encodeBase64 } from '../../../src/utils/encoding/bytes';
import { printHtmlToPdf } from '../../stack/devServerClient';
import { getDeviceSettings } from '../deviceSettings';

async function fetchFontAsBase64(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return encodeBase64(new Uint8Array(await response.arrayBuffer()));
}

/** A page cannot print to a file, so the dev server prints through a headless Chromium. */
export const previewPrinter: Printer = {
  async printToPdf(html) {
    if (getDeviceSettings().isPrinterFailing) throw new Error('Simulated failure: isPrinterFailing is true');
    return printHtmlToPdf(html);
  },
  loadFonts: async () => ({
    serif: await fetchFontAsBase64(SourceSerif4_600SemiBold),
    sansRegular: await fetchFontAsBase64(AtkinsonHyperlegibleNext_400Regular),
    sansSemiBold: await fetchFontAsBase64(AtkinsonHyperlegibleNext_600SemiBold),
  }),
};
