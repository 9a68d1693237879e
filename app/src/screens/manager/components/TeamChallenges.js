// The challenges that are for one team, latest first.
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@wellbeing/rules/limits';
import { Trophy } from '../../../components/icons';
import LoadMore from '../../../components/LoadMore';
import QueryState from '../../../components/QueryState';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { joinFacts } from '../../../data/activityText';
import { formatDayRange } from '../../../data/format';
import { usePagedData } from '../../../hooks/usePagedData';

const STATUS_NAMES = { draft: 'Draft', ended: 'Ended' };

export default function TeamChallenges({ teamId }) {
  const navigation = useNavigation();
  const list = usePagedData(`/challenges?filter=all&limit=${LIMITS.pageRows}`, { persist: false });
  if (!list.data) return <QueryState query={list} />;

  const challenges = list.items.filter((challenge) => challenge.teamId === teamId);
  return (
    <>
      <Section title="Team challenges">
        {challenges.map(({ id, title, status, startsAt, endsAt }) => (
          <Row
            key={id}
            icon={Trophy}
            tone={status === 'active' ? 'brand' : 'neutral'}
            title={title}
            hint={joinFacts(STATUS_NAMES[status], formatDayRange(startsAt, endsAt))}
            onPress={() => navigation.navigate('ChallengeDetail', { id })}
          />
        ))}
        {challenges.length === 0 && (
          <Row
            icon={Trophy}
            tone="neutral"
            title="None yet"
            hint="A short one is a good way to get people started."
          />
        )}
      </Section>
      <LoadMore query={list} title="Look for earlier ones" />
    </>
  );
}
