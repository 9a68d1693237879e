// A screen's long list, fetched a page at a time, under a header and the query's loading, offline or error state.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import LoadMore from '../../../components/LoadMore';
import LongList from '../../../components/LongList';
import QueryState from '../../../components/QueryState';
import Scroller from '../../../components/Scroller';
import { space } from '../../../theme';

const idOf = ({ id }) => id;

// `lead` sits between the state and the rows, and `trail` after them. With `onRequest`, further pages wait to be asked for.
export default function PagedList({
  query,
  rows = query.items,
  header,
  lead,
  trail,
  empty,
  onRequest,
  ...list
}) {
  const [isPulled, setPulled] = useState(false);
  const isRefused = query.error?.refused;

  function pull() {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  }

  return (
    <LongList
      data={isRefused ? [] : rows}
      keyExtractor={idOf}
      renderScrollComponent={Scroller}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryState query={query}>{() => (query.items.length === 0 ? empty : lead)}</QueryState>
        </View>
      }
      ListFooterComponent={
        isRefused ? null : (
          <>
            <LoadMore query={query} />
            {trail}
          </>
        )
      }
      onEndReached={onRequest ? undefined : query.loadMore}
      onEndReachedThreshold={1}
      refreshing={isPulled}
      onRefresh={pull}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
});
