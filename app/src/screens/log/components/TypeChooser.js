// The form's activity type, which a search can swap for another.
import { ACTIVITY_TYPES } from '@wellbeing/rules/catalogue';
import { useState } from 'react';
import Card from '../../../components/Card';
import Dialog from '../../../components/Dialog';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import Text from '../../../components/Text';
import SearchResults from './SearchResults';
import TypeIcon from './TypeIcon';
import TypeList from './TypeList';

export default function TypeChooser({ type, onChange }) {
  const [query, setQuery] = useState(null);
  const similar = ACTIVITY_TYPES.filter(({ id, category }) => category === type.category && id !== type.id);

  function choose(typeId) {
    onChange(typeId);
    setQuery(null);
  }

  return (
    <>
      <Card flush>
        <Row
          leading={<TypeIcon typeId={type.id} size={48} />}
          title={type.name}
          hint={`${type.xpPerMinute} XP a minute`}
          trailing={
            <Text variant="label" tone="brand">
              Change
            </Text>
          }
          onPress={() => setQuery('')}
        />
      </Card>
      {query !== null && (
        <Dialog title="Change type" onClose={() => setQuery(null)}>
          <SearchField label="Search activities" value={query} onChangeText={setQuery} />
          {query.trim() ? (
            <SearchResults bodyOnly query={query} onChoose={choose} />
          ) : (
            <TypeList types={similar} onChoose={choose} />
          )}
        </Dialog>
      )}
    </>
  );
}
