import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { fontFamilies } from '@turnout/client/ui/theme/font-families.ts';
import { useFonts } from 'expo-font';

/** Returns true once text can be drawn. After a load error the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Figtree_400Regular,
    [fontFamilies.semibold]: Figtree_600SemiBold,
    [fontFamilies.bold]: Figtree_700Bold,
  });
  return isLoaded || error !== null;
}
