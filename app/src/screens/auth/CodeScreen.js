// Takes the emailed code, and checks it as soon as all six digits are in.
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { cancelSignIn, confirmCode, startSignIn, useSession } from '../../stores/session';
import { toast } from '../../stores/toast';
import { radius, sizes, space } from '../../theme';
import CodeInput, { CODE_LENGTH } from './components/CodeInput';
import useSignInStep from './useSignInStep';

function backToEmail() {
  cancelSignIn();
  return true;
}

export default function CodeScreen() {
  const email = useSession((session) => session.email);
  const [code, setCode] = useState('');
  const { busy, error, run, retry, clearError } = useSignInStep();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', backToEmail);
    return () => subscription.remove();
  }, []);

  async function check(digits) {
    try {
      await confirmCode(digits);
    } catch (failure) {
      if (failure.refused) setCode('');
      throw failure;
    }
  }

  function edit(digits) {
    setCode(digits);
    clearError();
    if (digits.length === CODE_LENGTH && digits !== code) run('check', () => check(digits));
  }

  async function resend() {
    await startSignIn(email);
    setCode('');
    toast('We sent you a new code.');
  }

  return (
    <Screen title="Sign in" onBack={backToEmail} contentStyle={styles.page}>
      <Card style={styles.form}>
        <Heading
          variant="title"
          title="Check your email"
          subtitle={`We sent a code to ${email}. It works for 10 minutes.`}
        />
        <CodeInput value={code} onChange={edit} error={error?.refused ? error.message : undefined} />
        {error && !error.refused && (
          <Notice tone="danger" message={error.message} action={{ title: 'Try again', onPress: retry }} />
        )}
        <Button
          title="Sign in"
          busy={busy === 'check'}
          disabled={code.length < CODE_LENGTH}
          onPress={() => run('check', () => check(code))}
        />
      </Card>
      <Button
        variant="plain"
        title="Send a new code"
        busy={busy === 'resend'}
        onPress={() => run('resend', resend)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: sizes.form },
  form: { gap: space.xl, borderRadius: radius.large },
});
