// The form's activity type, which a search can swap for another.
import { ACTIVITY_TYPES } from '@wellbeing/rules/catalogue';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import SearchField from '../../../components/SearchField';
import Text from '../../../components/Text';
import { layout } from '../../../theme';
import FavouriteStar from './FavouriteStar';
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
    <View style={layout.row}>
      <TypeIcon typeId={type.id} size={56} />
      <View style={layout.grow}>
        <Text variant="section">{type.name}</Text>
        <Text>{type.xpPerMinute} XP a minute</Text>
      </View>
      <View style={styles.actions}>
        <FavouriteStar type={type} />
        <Button small variant="plain" title="Change" label="Change type" onPress={() => setQuery('')} />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
