// A challenge's leaderboard, of people or of teams.
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import Board from './components/Board';
import { useChallenge } from './hooks/useLiveData';

const VIEWS = [
  { value: 'individual', label: 'People' },
  { value: 'team', label: 'Teams' },
];

export default function LeaderboardScreen({ navigation, route }) {
  const query = useChallenge(route.params.id);
  const challenge = query.data;
  if (!challenge) {
    return (
      <Screen title="Leaderboard">
        <QueryState query={query} />
      </Screen>
    );
  }

  // A team's own challenge has no other team to compare with.
  const hasTeams = challenge.scope === 'company';
  const view = hasTeams && route.params.view === 'team' ? 'team' : 'individual';
  const viewSwitch = hasTeams && (
    <SegmentedControl
      label="Rank"
      options={VIEWS}
      value={view}
      onChange={(next) => navigation.setParams({ view: next })}
    />
  );
  return <Board key={`${challenge.id} ${view}`} challenge={challenge} view={view} viewSwitch={viewSwitch} />;
}
