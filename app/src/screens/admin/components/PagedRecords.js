// A list from the server with its loading, empty and failed states, a page at a time.
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Records from './Records';

export default function PagedRecords({ list, empty, ...records }) {
  return (
    <QueryState query={list}>
      {() => (
        <>
          {list.items.length === 0 ? <EmptyState {...empty} /> : <Records items={list.items} {...records} />}
          {list.hasNextPage && (
            <Button
              variant="secondary"
              title="Show more"
              busy={list.isFetchingNextPage}
              onPress={list.loadMore}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
