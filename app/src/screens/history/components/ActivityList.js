// Activities under their days, recycled and fetched a page at a time.
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Loading from '../../../components/Loading';
import LongList from '../../../components/LongList';
import Text from '../../../components/Text';
import { formatDay } from '../../../data/format';
import { useUnits } from '../../../hooks/useUnits';
import { refresh } from '../../../services/cache';
import { space } from '../../../theme';
import ActivityRow from './ActivityRow';

// A day's heading is its date, as text.
const isHeading = (row) => typeof row === 'string';

const withHeadings = (activities) =>
  activities.flatMap((activity, index) =>
    activities[index - 1]?.day === activity.day ? [activity] : [activity.day, activity],
  );

export default function ActivityList({ query, header, empty }) {
  const units = useUnits();
  const rows = useMemo(() => withHeadings(query.items), [query.items]);
  const [refreshing, setRefreshing] = useState(false);

  async function pullToRefresh() {
    setRefreshing(true);
    await refresh(['/activities', '/history']);
    setRefreshing(false);
  }

  const renderRow = ({ item }) =>
    isHeading(item) ? (
      <Text variant="label" role="heading" aria-level={2} style={styles.day}>
        {formatDay(item)}
      </Text>
    ) : (
      <ActivityRow activity={item} units={units} />
    );

  const retry = <Button variant="plain" title="Couldn't load more. Try again" onPress={query.loadMore} />;
  const more = query.isError && !query.isFetching ? retry : <Loading />;

  return (
    <LongList
      testID="activity-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id ?? row}
      getItemType={(row) => typeof row}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={query.hasNextPage ? more : null}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      refreshing={refreshing}
      onRefresh={pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.md, paddingBottom: space.sm },
});
