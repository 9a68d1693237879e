// Writes a new journal entry or, given an `id`, reads and edits one.
import { useState } from 'react';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import EntryForm from './components/EntryForm';
import { useJournalEntry } from './useJournal';

export default function JournalEntryScreen({ route }) {
  const id = route.params?.id;
  const found = useJournalEntry(id);
  // While its deletion awaits a verdict, the entry is gone from the data but stays on screen.
  const [deleting, setDeleting] = useState(null);
  const entry = deleting ?? found.entry;

  if (id && !entry) {
    return (
      <Screen variant="flow" close title="Journal">
        <QueryState query={found.query} />
      </Screen>
    );
  }
  return <EntryForm key={id} entry={entry} refused={found.refused} onDeleting={setDeleting} />;
}
