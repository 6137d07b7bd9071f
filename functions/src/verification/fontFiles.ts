interface FontFile {
  family: string;
  weight: number;
  /** The file that the build copies into the Hosting directory. */
  modulePath: string;
  urlPath: string;
}

export const SERIF_FAMILY = 'Source Serif 4';
export const SANS_FAMILY = 'Atkinson Hyperlegible Next';

export const FONT_FILES: FontFile[] = [
  {
    family: SERIF_FAMILY,
    weight: 600,
    modulePath: '@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
    urlPath: '/fonts/serif-600.ttf',
  },
  {
    family: SANS_FAMILY,
    weight: 400,
    modulePath:
      '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf',
    urlPath: '/fonts/sans-400.ttf',
  },
  {
    family: SANS_FAMILY,
    weight: 600,
    modulePath:
      '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf',
    urlPath: '/fonts/sans-600.ttf',
  },
];
