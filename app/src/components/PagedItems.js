// A list from the server with its loading, empty and failed states, a page at a time.
import EmptyState from './EmptyState';
import LoadMore from './LoadMore';
import QueryState from './QueryState';

export default function PagedItems({ list, empty, children: drawItems }) {
  return (
    <QueryState query={list}>
      {() => (
        <>
          {list.items.length > 0 ? drawItems(list.items) : <EmptyState {...empty} />}
          <LoadMore query={list} />
        </>
      )}
    </QueryState>
  );
}
