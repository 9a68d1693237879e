// Join, by way of a dialog that says what others will see and offers to keep it private.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { toast } from '../../../stores/toast';
import { useChallengeAction } from '../hooks/useChallengeAction';
import { heroToneOf, timingOf } from '../wording';
import PrivacySwitch from './PrivacySwitch';

export default function JoinButton({ challenge }) {
  const [isAsking, setAsking] = useState(false);
  const [isPrivate, setPrivate] = useState(false);
  const { run, busy, error } = useChallengeAction(() => ({
    method: 'POST',
    path: `/challenges/${challenge.id}/join`,
    body: { private: isPrivate },
  }));

  async function join() {
    if ((await run()).ok) toast(isPrivate ? "You're in, privately" : "You're in");
  }

  return (
    <>
      <Button title="Join" onPress={() => setAsking(true)} />
      <Dialog
        hero
        tone={heroToneOf(challenge)}
        visible={isAsking}
        title={challenge.title}
        subtitle={timingOf(challenge)}
        onClose={() => setAsking(false)}
        footer={
          <Button title={isPrivate ? 'Join privately' : 'Join the challenge'} busy={busy} onPress={join} />
        }
      >
        <Text variant="reading">
          What you do from {challenge.phase === 'upcoming' ? 'its first day' : 'now on'} counts.
        </Text>
        <Text>
          The leaderboard shows your name, team, progress and active days. It never shows what you did or
          wrote.
        </Text>
        <PrivacySwitch value={isPrivate} onChange={setPrivate} style={styles.choice} />
        {error && <Notice tone="danger" message={error.message} />}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: 0, paddingVertical: 0 },
});
