// A card of rows from a paged list, fetched afresh whenever it is shown.
import PagedItems from '../../../components/PagedItems';
import Section from '../../../components/Section';
import { usePagedData } from '../../../hooks/usePagedData';

export default function PagedRows({ path, empty, children: drawRow }) {
  const list = usePagedData(path, { refetchOnMount: 'always' });
  return (
    <PagedItems list={list} empty={empty}>
      {(items) => <Section>{items.map(drawRow)}</Section>}
    </PagedItems>
  );
}
