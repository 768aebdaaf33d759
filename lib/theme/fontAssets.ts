import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { Literata_700Bold_Italic } from '@expo-google-fonts/literata/700Bold_Italic';

import { fonts } from './fonts';

/** Font files by family name, for `useFonts`. Importing by path keeps other weights out of the bundle. */
export const fontAssets = {
  [fonts.serif.regular]: Literata_400Regular,
  [fonts.serif.italic]: Literata_400Regular_Italic,
  [fonts.serif.semibold]: Literata_600SemiBold,
  [fonts.serif.bold]: Literata_700Bold,
  [fonts.serif.boldItalic]: Literata_700Bold_Italic,
  [fonts.sans.regular]: Inter_400Regular,
  [fonts.sans.italic]: Inter_400Regular_Italic,
  [fonts.sans.semibold]: Inter_600SemiBold,
  [fonts.sans.bold]: Inter_700Bold,
  [fonts.sans.boldItalic]: Inter_700Bold_Italic,
};
