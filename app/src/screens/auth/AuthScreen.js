// Signing in: the email, then the code that was sent to it.
import { useState } from 'react';
import { useSession } from '../../stores/session';
import CodeScreen from './CodeScreen';
import SignInScreen from './SignInScreen';

export default function AuthScreen() {
  const isAwaitingCode = useSession((session) => session.status === 'awaitingCode');
  // Kept here, so that going back from the code to fix a typo finds the address still typed.
  const [email, setEmail] = useState('');
  return isAwaitingCode ? <CodeScreen /> : <SignInScreen email={email} onChangeEmail={setEmail} />;
}
