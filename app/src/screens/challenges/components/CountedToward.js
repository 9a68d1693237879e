// On an activity's page: the challenges that it counted toward, and why not for the others.
import { useNavigation } from '@react-navigation/native';
import { Minus, Trophy } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { verdictText } from '../wording';

export default function CountedToward({ activity }) {
  const navigation = useNavigation();
  // Only the server knows, and what it last said is out of date while an edit is pending.
  if (activity.pending || !activity.challenges?.length) return null;

  return (
    <Section title="Challenges">
      {activity.challenges.map((verdict) => (
        <Row
          key={verdict.challengeId}
          icon={verdict.counted ? Trophy : Minus}
          tone={verdict.counted ? 'success' : 'neutral'}
          title={verdict.title}
          hint={verdictText(verdict)}
          onPress={() => navigation.navigate('ChallengeDetail', { id: verdict.challengeId })}
        />
      ))}
    </Section>
  );
}
