import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionHost } from '../components/Question';
import { ToastHost } from '../components/Toast';
import { followSession } from '../features/account/follow-session';
import { serverCache } from '../features/data';
import { reloadPage } from '../services/browser-tab';
import { useSession } from '../store/session';
import { typefaceFiles, useLook } from '../theme';
import { Crashed } from './Crashed';
import { SessionSwitch } from './SessionSwitch';

void preventAutoHideAsync();

export function FleetApp(): ReactElement {
  const { paints } = useLook();
  const [fontsLoaded, fontFailure] = useFonts(typefaceFiles);
  const ready = useSession((session) => session.restored) && (fontsLoaded || fontFailure !== null);

  useEffect(() => followSession(), []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <SafeAreaProvider style={{ backgroundColor: paints.page }}>
      <StatusBar style="auto" />
      <QueryClientProvider client={serverCache}>
        {/* Only a reload fetches a role's screens again after a failed download. */}
        <ErrorBoundary FallbackComponent={Crashed} onReset={reloadPage}>
          {ready && <SessionSwitch />}
        </ErrorBoundary>
        <QuestionHost />
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
