// The open part of a SearchPicker: a search box and the first few matches.
import { StyleSheet, View } from 'react-native';
import QueryState from '../../../components/QueryState';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import Text from '../../../components/Text';
import { sizes, space } from '../../../theme';
import { useSearchedList } from '../hooks/useAdminData';

const MATCHES_SHOWN = 5;

export default function SearchMatches({ path, searchLabel, noneLabel, onChoose }) {
  const { list, search, setSearch } = useSearchedList(path, { limit: MATCHES_SHOWN });
  const option = (key, title, hint, choice) => (
    <Row
      key={key}
      title={title}
      hint={hint}
      trailing={false}
      style={styles.option}
      onPress={() => onChoose(choice)}
    />
  );
  return (
    <>
      <SearchField autoFocus label={searchLabel} value={search} onChangeText={setSearch} />
      <QueryState query={list}>
        {() => (
          <View>
            {list.items.map(({ id, displayName, name = displayName, email }) =>
              option(id, name, email, { id, name }),
            )}
            {option('none', noneLabel, null, null)}
          </View>
        )}
      </QueryState>
      {list.hasNextPage && <Text variant="caption">Type to find others.</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.target, paddingVertical: space.xs },
});
