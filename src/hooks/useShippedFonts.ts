import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts behind the splash screen. A font that fails must not keep anyone from a motor, so that ends it too. */
export function useShippedFonts(): boolean {
  const [loaded, error] = useFonts({
    Roboto_400Regular,
    Roboto_700Bold,
    SpaceMono_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
