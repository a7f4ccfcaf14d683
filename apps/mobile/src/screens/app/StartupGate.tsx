import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ReadError } from '../../components/ReadError';
import { useReferenceDataQuery } from '../../hooks/use-reference-data';
import { MessageScreen } from './MessageScreen';

const FONTS = { WorkSans_400Regular, WorkSans_500Medium, WorkSans_600SemiBold, WorkSans_700Bold, ...Ionicons.font };

/** Mounts `children` only while the database is readable, so that nothing can write after a failed load. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isFetched, isSuccess, refetch } = useReferenceDataQuery();
  const isReady = isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (isSuccess) return children;
  return (
    <MessageScreen>
      <ReadError onRetry={refetch} />
    </MessageScreen>
  );
}
