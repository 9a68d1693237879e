// The person's journal as queries, with the offline queue's changes merged in.
import { useMemo } from 'react';
import { usePagedData } from '../../hooks/usePagedData';
import { useQueued } from '../../hooks/useQueued';
import { useServerData } from '../../hooks/useServerData';
import { useSyncProblems } from '../../hooks/useSyncProblems';
import { JOURNAL } from '../../services/journal';

function withChanges(fetched, changes) {
  let entries = fetched;
  for (const { method, recordId, body, state } of changes) {
    const index = entries.findIndex(({ id }) => id === recordId);
    const saved = method === 'DELETE' ? [] : [{ ...body, pending: state === 'queued' }];
    entries = index < 0 ? [...saved, ...entries] : entries.flatMap((one, at) => (at === index ? saved : one));
  }
  return [...entries].sort((a, b) => b.date.localeCompare(a.date));
}

export function useJournal() {
  const query = usePagedData(JOURNAL);
  const changes = useQueued('journal');
  const items = useMemo(() => withChanges(query.items, changes), [query.items, changes]);
  return { ...query, items };
}

// The entry's latest words. `refused` is the queue item that holds them, if the server turned them down.
export function useJournalEntry(id) {
  const listed = useJournal().items.find((entry) => entry.id === id);
  const refused = useSyncProblems().find(({ item }) => item.recordId === id && item.method === 'POST')?.item;
  const changes = useQueued('journal');
  const onDevice = refused?.body ?? listed;
  const query = useServerData(id && !onDevice ? `${JOURNAL}/${id}` : null, { persist: false });
  const entry = onDevice ?? withChanges(query.data ? [query.data] : [], changes).find((one) => one.id === id);
  return { query, entry, refused };
}
