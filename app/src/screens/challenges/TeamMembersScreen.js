// The people whose progress makes up one team's, with their places on the whole board.
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { Users } from '../../components/icons';
import Screen from '../../components/Screen';
import RankingRules from './components/RankingRules';
import RankList from './components/RankList';
import { useLeaderboard } from './hooks/useLeaderboard';
import { useChallenge } from './hooks/useLiveData';

export default function TeamMembersScreen({ route }) {
  const { id, teamId } = route.params;
  const query = useLeaderboard(id, 'individual', { teamId });
  const isUpcoming = useChallenge(id).data?.phase === 'upcoming';
  const about = 'The team scores the average of these people. Places are from the whole leaderboard.';
  return (
    <Screen title="Team members" scroll={false} action={<RankingRules />}>
      <RankList
        query={query}
        isUpcoming={isUpcoming}
        caption={null}
        lead={<Heading title={query.items[0]?.teamName} subtitle={!isUpcoming && about} />}
        empty={
          <EmptyState
            icon={Users}
            title="Nobody here yet"
            message="The team appears once someone in it joins."
          />
        }
      />
    </Screen>
  );
}
