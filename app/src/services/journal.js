// Saves and deletes journal entries through the offline queue. Each call resolves with the queued item's key.
import { localDay, localInstant } from '@wellbeing/rules/days';
import { formatDate, toDate } from '../data/format';
import { AFFECTED_PATHS } from './activities';
import { enqueue } from './queue';

export const JOURNAL = '/journal';

export const wordsOf = ({ gratitudes, reflection }) =>
  [...gratitudes, reflection]
    .map((text) => text.trim())
    .filter(Boolean)
    .join('\n');

function activityOf({ id, date }) {
  const now = new Date();
  const startedAt = localInstant(date === localDay(now) ? now : toDate(`${date}T12:00`));
  return { id, typeId: 'journal', pillar: 'spirit', source: 'app', day: date, startedAt, durationSec: 0 };
}

const queueChange = ({ id }, write) =>
  enqueue({ kind: 'journal', recordId: id, refresh: [JOURNAL, ...AFFECTED_PATHS], ...write });

export const saveEntry = (entry, { isNew, replaces }) =>
  queueChange(entry, {
    label: `Journal entry for ${formatDate(entry.date, 'd MMM')}`,
    method: 'POST',
    path: JOURNAL,
    body: entry,
    replaces,
    meta: {
      activity: isNew ? activityOf(entry) : undefined,
      detail: wordsOf(entry),
      edit: { screen: 'JournalEntry', params: { id: entry.id } },
    },
  });

export const deleteEntry = (entry) =>
  queueChange(entry, {
    label: `Deletion of the journal entry for ${formatDate(entry.date, 'd MMM')}`,
    method: 'DELETE',
    path: `${JOURNAL}/${entry.id}`,
    meta: {
      activity: activityOf(entry),
      detail: 'To erase just its words, delete the entry again while you are online.',
    },
  });
