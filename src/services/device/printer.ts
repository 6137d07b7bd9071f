import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { deleteIfExists } from './filePaths';
import type { Printer } from './types';

/** A4 in points; the default is US Letter. `textZoom` keeps Android's font scale off the page. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  textZoom: 100,
};

async function readFontAsBase64(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${name} has no localUri after its download`);
  return new File(localUri).base64();
}

export const printer: Printer = {
  async printToPdf(html) {
    const file = new File((await printToFileAsync({ html, ...PAGE_OPTIONS })).uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  },
  loadFonts: async () => ({
    serif: await readFontAsBase64(SourceSerif4_600SemiBold),
    sansRegular: await readFontAsBase64(AtkinsonHyperlegibleNext_400Regular),
    sansSemiBold: await readFontAsBase64(AtkinsonHyperlegibleNext_600SemiBold),
  }),
};
