// A list from the server with its loading, empty and failed states, a page at a time.
import EmptyState from '../../../components/EmptyState';
import LoadMore from '../../../components/LoadMore';
import QueryState from '../../../components/QueryState';
import Records from './Records';

export default function PagedRecords({ list, empty, ...records }) {
  return (
    <QueryState query={list}>
      {() => (
        <>
          {list.items.length === 0 ? <EmptyState {...empty} /> : <Records items={list.items} {...records} />}
          <LoadMore query={list} />
        </>
      )}
    </QueryState>
  );
}
