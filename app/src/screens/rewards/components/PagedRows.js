// A card of rows from a paged list, fetched afresh whenever it is shown.
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Section from '../../../components/Section';
import { usePagedData } from '../../../hooks/usePagedData';

export default function PagedRows({ path, empty, children: drawRow }) {
  const list = usePagedData(path, { refetchOnMount: 'always' });
  return (
    <QueryState query={list}>
      {() => (
        <>
          {list.items.length > 0 ? <Section>{list.items.map(drawRow)}</Section> : <EmptyState {...empty} />}
          {list.hasNextPage && (
            <Button
              variant="plain"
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
