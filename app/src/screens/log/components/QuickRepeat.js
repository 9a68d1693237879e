// On Home: the last two kinds of activity, to log again, or the ways to a first one.
import { useNavigation } from '@react-navigation/native';
import GridTile from '../../../components/GridTile';
import { Plus } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useActivities } from '../../../hooks/useActivities';
import { useHealthSync } from '../../../stores/healthSync';
import HealthSyncRow from '../../health/components/HealthSyncRow';
import { repeatsOf } from '../choices';
import RepeatTiles from './RepeatTiles';

const TILES = 2;

export default function QuickRepeat() {
  const navigation = useNavigation();
  const { items, isPending } = useActivities();
  const hasHealthStore = useHealthSync((sync) => Boolean(sync.source));
  const repeats = repeatsOf(items, TILES);
  const toPicker = { icon: Plus, tone: 'body', onPress: () => navigation.navigate('Log') };

  if (repeats.length > 0) {
    return (
      <RepeatTiles title="Log it again" repeats={repeats}>
        {repeats.length < TILES && <GridTile {...toPicker} title="Something else" hint="Search or browse" />}
      </RepeatTiles>
    );
  }
  if (isPending) return null;

  return (
    <Section>
      <Row {...toPicker} title="Been moving today?" hint="A walk, a stretch or the gardening all earn XP." />
      {hasHealthStore && <HealthSyncRow />}
    </Section>
  );
}
