import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { FONTS } from './tokens';

/** Returns true once loading has ended. After a failure the system font keeps the app usable. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.serif]: SourceSerif4_600SemiBold,
    [FONTS.regular]: AtkinsonHyperlegibleNext_400Regular,
    [FONTS.semiBold]: AtkinsonHyperlegibleNext_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
