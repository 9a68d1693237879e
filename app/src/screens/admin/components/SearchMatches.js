// The open part of a SearchPicker: a search box and the first few matches.
import QueryState from '../../../components/QueryState';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import { useSearchedList } from '../hooks/useAdminData';

const MATCHES_SHOWN = 5;

export default function SearchMatches({ path, searchLabel, noneLabel, onChoose }) {
  const { list, search, setSearch } = useSearchedList(path, { limit: MATCHES_SHOWN });
  return (
    <>
      <SearchField autoFocus label={searchLabel} value={search} onChangeText={setSearch} />
      <QueryState query={list}>
        {() =>
          list.items.map(({ id, displayName, name = displayName, email }) => (
            <Row key={id} title={name} hint={email} trailing={false} onPress={() => onChoose({ id, name })} />
          ))
        }
      </QueryState>
      <Row title={noneLabel} trailing={false} onPress={() => onChoose(null)} />
    </>
  );
}
