// "Couldn't sync": the changes that the server refused or that kept failing, until they are fixed or discarded.
import EmptyState from '../../components/EmptyState';
import { CircleCheck, RefreshCw } from '../../components/icons';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { plural } from '../../data/format';
import { useSyncProblems } from '../../hooks/useSyncProblems';
import { useSyncState } from '../../hooks/useSyncState';
import ProblemCard from './components/ProblemCard';

export default function SyncProblemsScreen({ navigation }) {
  const problems = useSyncProblems();
  const { pending } = useSyncState();
  return (
    <Screen title="Couldn't sync">
      {problems.length > 0 ? (
        <Text>These stay on this device until you fix or discard them. Everything else syncs as usual.</Text>
      ) : (
        <EmptyState
          icon={pending > 0 ? RefreshCw : CircleCheck}
          title="Nothing needs your attention"
          message={
            pending > 0
              ? `${plural(pending, 'change')} pending. If any is refused, you'll find it here.`
              : 'The server has everything that you saved.'
          }
          action={{ title: 'Back to Home', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
        />
      )}
      {problems.map((problem) => (
        <ProblemCard key={problem.item.key} {...problem} />
      ))}
    </Screen>
  );
}
