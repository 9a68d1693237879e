// Home: where the person stands, what is waiting for them today, and the way to everything else.
import { StyleSheet, View } from 'react-native';
import Grid from '../../components/Grid';
import GridTile from '../../components/GridTile';
import { Award, Gift } from '../../components/icons';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { plural } from '../../data/format';
import { useHome } from '../../hooks/useHome';
import { space } from '../../theme';
import NewBadges from '../badges/components/NewBadges';
import ActiveChallenges from '../challenges/components/ActiveChallenges';
import GoalCard from '../goal/GoalCard';
import UnfinishedRecording from '../gps/components/UnfinishedRecording';
import QuickRepeat from '../log/components/QuickRepeat';
import QuestionCard from '../question/components/QuestionCard';
import SyncStatus from '../sync/components/SyncStatus';
import Greeting from './components/Greeting';
import LevelCard from './components/LevelCard';

export default function HomeScreen({ navigation }) {
  const home = useHome();
  const me = home.data?.me;

  if (!me) {
    return (
      <Screen variant="tab" onRefresh={home.refetch}>
        <QueryState query={home} />
        <UnfinishedRecording />
      </Screen>
    );
  }

  return (
    <Screen variant="tab" onRefresh={home.refetch} contentStyle={styles.groups}>
      <View style={styles.group}>
        <Greeting me={me} />
        <UnfinishedRecording />
        <LevelCard me={me} />
        <SyncStatus />
        <NewBadges />
      </View>
      <View style={styles.group}>
        <QuickRepeat />
      </View>
      <QuestionCard />
      <View style={styles.group}>
        <ActiveChallenges />
      </View>
      <View style={styles.group}>
        <GoalCard />
        <Grid>
          <GridTile
            icon={Award}
            tone="warning"
            title="Badges"
            hint="See what's next"
            onPress={() => navigation.navigate('Badges')}
          />
          <GridTile
            icon={Gift}
            tone="success"
            title="Rewards"
            hint={me.points > 0 ? `Spend ${plural(me.points, 'point')}` : 'See what points buy'}
            onPress={() => navigation.navigate('Rewards')}
          />
        </Grid>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xxl },
  group: { gap: space.md },
});
