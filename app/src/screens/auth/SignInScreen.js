// Asks for a work email. On a demo server it also offers the fictional company's people.
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import { ArrowRight, Mail } from '../../components/icons';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { startSignIn, useSession } from '../../stores/session';
import { radius, sizes, space } from '../../theme';
import DemoPeople from './components/DemoPeople';
import Welcome from './components/Welcome';
import useSignInStep from './useSignInStep';

export default function SignInScreen({ email, onChangeEmail }) {
  const expired = useSession((session) => session.expired);
  const { busy, error, run, retry, clearError } = useSignInStep();

  function submit() {
    run('email', async () => {
      if (!email.trim()) throw Object.assign(new Error(), { fields: { email: 'Enter your work email.' } });
      await startSignIn(email.trim());
    });
  }

  function edit(text) {
    onChangeEmail(text);
    clearError();
  }

  const emailError = error?.fields?.email;
  return (
    <Screen title="Sign in" onBack={null} contentStyle={styles.page}>
      <Welcome />
      {expired && <Notice message="Your sign-in has ended. Sign in again, and anything unsent will sync." />}
      <Card style={styles.form}>
        <Heading title="Welcome" subtitle="No password: we'll email you a code." />
        <TextField
          label="Work email"
          icon={Mail}
          placeholder="you@company.com"
          value={email}
          error={emailError}
          onChangeText={edit}
          onSubmitEditing={submit}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
        />
        {error?.code === 'no_org' && (
          <Notice
            tone="danger"
            title="Your employer hasn't added you yet."
            message="Check the address, or ask whoever runs your wellbeing programme to invite you."
          />
        )}
        {error && !emailError && error.code !== 'no_org' && (
          <Notice tone="danger" message={error.message} action={{ title: 'Try again', onPress: retry }} />
        )}
        <Button title="Continue" trailingIcon={ArrowRight} busy={busy === 'email'} onPress={submit} />
      </Card>
      <DemoPeople busy={busy} onChoose={(address) => run(address, () => startSignIn(address))} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: sizes.form },
  form: { gap: space.lg, borderRadius: radius.large },
});
