// A paged list from the server, drawn as the console's records.
import PagedItems from '../../../components/PagedItems';
import Records from './Records';

export default function PagedRecords({ list, empty, ...records }) {
  return (
    <PagedItems list={list} empty={empty}>
      {(items) => <Records items={items} {...records} />}
    </PagedItems>
  );
}
