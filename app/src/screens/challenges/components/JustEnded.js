// The person's challenges that ended in the last week, so that none leaves their list without a word.
import { useNavigation } from '@react-navigation/native';
import { addDays, localDay } from '@wellbeing/rules/days';
import { Flag } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { joinFacts } from '../../../data/activityText';
import { useLiveList } from '../hooks/useLiveData';
import { timingOf } from '../wording';

const DAYS_SHOWN = 7;

export default function JustEnded() {
  const navigation = useNavigation();
  const since = addDays(localDay(new Date()), -DAYS_SHOWN);
  const ended = useLiveList('/challenges?filter=ended').items.filter(
    ({ mine, endsAt }) => mine && endsAt >= since,
  );
  if (ended.length === 0) return null;
  return (
    <Section title="Just ended">
      {ended.map((challenge) => (
        <Row
          key={challenge.id}
          icon={Flag}
          title={challenge.title}
          hint={joinFacts(timingOf(challenge), `You reached ${challenge.mine.progress}%`)}
          onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
        />
      ))}
    </Section>
  );
}
