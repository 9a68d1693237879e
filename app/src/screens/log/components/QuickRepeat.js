// On Home: the last two kinds of activity, to log again, or the way to a first one.
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import { Plus } from '../../../components/icons';
import Row from '../../../components/Row';
import { useActivities } from '../../../hooks/useActivities';
import { repeatsOf } from '../choices';
import RepeatTiles from './RepeatTiles';

export default function QuickRepeat() {
  const navigation = useNavigation();
  const { items, isPending } = useActivities();
  const repeats = repeatsOf(items, 2);
  if (repeats.length > 0) return <RepeatTiles title="Log it again" repeats={repeats} />;
  if (isPending) return null;

  return (
    <Card flush>
      <Row
        icon={Plus}
        tone="body"
        title="Been moving today?"
        hint="A walk, a stretch or the gardening all earn XP."
        onPress={() => navigation.navigate('Log')}
      />
    </Card>
  );
}
