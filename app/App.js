// The app: opens the saved sign-in, then shows the screens with dialogs and toasts above them.
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmHost from './src/components/ConfirmHost';
import ToastHost from './src/components/ToastHost';
import RootNavigator from './src/navigation/RootNavigator';
import { declineQuestions } from './src/stores/dialog';
import { launchSession } from './src/stores/launchSession';
import { useSession } from './src/stores/session';
import { dismissToast } from './src/stores/toast';
import { loadFont } from './src/theme/font';

SplashScreen.preventAutoHideAsync();

// A question or a toast may hold private details, so it goes with the person whom it was for.
useSession.subscribe((session, previous) => {
  if (session.userId === previous.userId) return;
  declineQuestions();
  dismissToast();
});

export default function App() {
  const isOpening = useSession((session) => session.status === 'loading');

  useEffect(() => {
    loadFont();
    launchSession().finally(SplashScreen.hide);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {!isOpening && <RootNavigator />}
      <ConfirmHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
