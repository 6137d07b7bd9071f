import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    printedFile.write(PDF_BYTES);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

test('returns the bytes of the printed file', async () => {
  expect(await printer.printToPdf('<p>')).toEqual(PDF_BYTES);
});

test('prints on A4 whatever the font scale of the phone', async () => {
  await printer.printToPdf('<p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842, textZoom: 100 }),
  );
});

test('leaves no clear PDF in the cache', async () => {
  await printer.printToPdf('<p>');

  expect(printedFile.exists).toBe(false);
});

test('reads the font assets as base64', async () => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  fontFile.write('font');
  const asset = { downloadAsync: async () => ({ localUri: fontFile.uri }) };
  jest.mocked(Asset.fromModule).mockReturnValue(asset as Asset);

  expect(await printer.loadFonts()).toEqual({
    serif: 'Zm9udA==',
    sansRegular: 'Zm9udA==',
    sansSemiBold: 'Zm9udA==',
  });
});
