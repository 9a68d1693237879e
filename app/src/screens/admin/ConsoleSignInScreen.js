// The page that the phone's web view opens first. Anywhere else it leads nowhere, so it steps back.
import { useEffect } from 'react';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import { signInFromPhone } from './signInFromPhone';

export default function ConsoleSignInScreen({ navigation }) {
  useEffect(() => {
    if (!signInFromPhone()) navigation.goBack();
  }, [navigation]);

  return (
    <Screen title="Admin console" onBack={null}>
      <Loading />
    </Screen>
  );
}
