// The person's journal entries, newest first.
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { BookOpen, Pencil } from '../../components/icons';
import LoadMore from '../../components/LoadMore';
import LongList from '../../components/LongList';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { space } from '../../theme';
import SyncStatus from '../sync/components/SyncStatus';
import EntryCard from './components/EntryCard';
import { useJournal } from './useJournal';

export default function JournalScreen({ navigation }) {
  const journal = useJournal();

  const header = (
    <View style={styles.header}>
      <Heading title="Things worth remembering" subtitle="Only you can read your journal." />
      <SyncStatus />
    </View>
  );
  const empty = (
    <EmptyState
      icon={BookOpen}
      title="Nothing written yet"
      message="Start with one good thing from today, however small."
    />
  );
  // Entries that are still pending are listed even when the rest can't be fetched.
  const footer = journal.data ? <LoadMore query={journal} /> : <QueryState query={journal} />;

  return (
    <Screen
      title="Journal"
      scroll={false}
      footer={
        <Button
          tone="spirit"
          icon={Pencil}
          title="Write an entry"
          onPress={() => navigation.navigate('JournalEntry')}
        />
      }
    >
      <LongList
        data={journal.items}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={journal.data ? empty : null}
        ListFooterComponent={footer}
        onEndReached={journal.loadMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
});
