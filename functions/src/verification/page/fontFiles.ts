import { FONTS } from '../../../../components/theme/tokens';

/** The build copies each `modulePath` into the Hosting directory, so the page needs no third party. */
export const FONT_FILES = [
  { family: FONTS.serif, weight: 600, directory: 'source-serif-4/600SemiBold' },
  { family: FONTS.regular, weight: 400, directory: 'atkinson-hyperlegible-next/400Regular' },
  { family: FONTS.semiBold, weight: 600, directory: 'atkinson-hyperlegible-next/600SemiBold' },
].map(({ family, weight, directory }) => ({
  family,
  weight,
  modulePath: `@expo-google-fonts/${directory}/${family}.ttf`,
  urlPath: `/fonts/${family}.ttf`,
}));
