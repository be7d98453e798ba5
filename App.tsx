import './global.css';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppProviders } from '@/components/app/app-providers';
import type { Services } from '@/lib/services';

const FONTS = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold, IBMPlexMono_500Medium };
const routes = require.context('./app', true, /\.tsx$/);

// The splash screen would otherwise hide at the first render, which is empty until the fonts load.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders services={services}>{isReady && <ExpoRoot context={routes} />}</AppProviders>
  );
}
