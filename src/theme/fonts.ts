import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { typefaces } from './tokens';

export const bundledFonts = {
  [typefaces.regular]: DMSans_400Regular,
  [typefaces.medium]: DMSans_500Medium,
  [typefaces.bold]: DMSans_700Bold,
  [typefaces.figure]: Figtree_700Bold,
  ...MaterialCommunityIcons.font,
};
