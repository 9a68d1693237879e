// A card of rows from a paged list, fetched afresh whenever it is shown.
import EmptyState from '../../../components/EmptyState';
import LoadMore from '../../../components/LoadMore';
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
          <LoadMore query={list} />
        </>
      )}
    </QueryState>
  );
}
