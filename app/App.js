// The app: opens the saved sign-in, then shows the screens with dialogs and toasts above them.
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmHost from './src/components/ConfirmHost';
import ToastHost from './src/components/ToastHost';
import RootNavigator from './src/navigation/RootNavigator';
import { restoreSession, useSession } from './src/stores/session';
import { loadFont } from './src/theme/font';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const isOpening = useSession((session) => session.status === 'loading');

  useEffect(() => {
    loadFont();
    restoreSession().finally(SplashScreen.hide);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {!isOpening && <RootNavigator />}
      <ConfirmHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
