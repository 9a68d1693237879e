// Signing in: the email, then the code that was sent to it.
import { useSession } from '../../stores/session';
import CodeScreen from './CodeScreen';
import SignInScreen from './SignInScreen';

export default function AuthScreen() {
  const isAwaitingCode = useSession((session) => session.status === 'awaitingCode');
  return isAwaitingCode ? <CodeScreen /> : <SignInScreen />;
}
