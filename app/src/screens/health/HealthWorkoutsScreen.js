// Recent workouts from the health store, each with what became of it and why.
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { HeartPulse } from '../../components/icons';
import Loading from '../../components/Loading';
import LongList from '../../components/LongList';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { usePagedData } from '../../hooks/usePagedData';
import { useUnits } from '../../hooks/useUnits';
import { useHealthSync } from '../../stores/healthSync';
import { space } from '../../theme';
import SyncAdvice from './components/SyncAdvice';
import SyncNowRow from './components/SyncNowRow';
import WorkoutCard from './components/WorkoutCard';

const startOf = (workout) => Date.parse(workout.startedAt);

// The server keeps no invalid workout, so those come from this phone, as far back as the list has been loaded.
function withRejected({ items, hasNextPage }, rejected) {
  const oldest = hasNextPage ? startOf(items.at(-1)) : 0;
  return [...items, ...rejected.filter((workout) => startOf(workout) >= oldest)].sort(
    (a, b) => startOf(b) - startOf(a),
  );
}

export default function HealthWorkoutsScreen({ navigation }) {
  const units = useUnits();
  const on = useHealthSync((sync) => sync.on);
  const rejected = useHealthSync((sync) => sync.rejected);
  const query = usePagedData('/imports', { staleTime: 0 });

  const header = (
    <View style={styles.header}>
      {on && (
        <Section>
          <SyncNowRow />
        </Section>
      )}
      <SyncAdvice />
      <QueryState query={query} />
    </View>
  );
  const empty = query.data && (
    <EmptyState
      icon={HeartPulse}
      title="No workouts yet"
      message={
        on
          ? 'Record one with your watch or a fitness app, and it will appear here.'
          : 'Turn on health sync in Settings to bring them in from your watch and other apps.'
      }
      action={!on && { title: 'Open Settings', onPress: () => navigation.navigate('Settings') }}
    />
  );

  return (
    <Screen title="Recent workouts" scroll={false}>
      <LongList
        data={withRejected(query, rejected)}
        keyExtractor={(workout) => workout.id ?? workout.externalId}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <WorkoutCard workout={item} units={units} />
          </View>
        )}
        onEndReached={query.loadMore}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  item: { paddingBottom: space.md },
});
