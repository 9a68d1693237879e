// Finds typed entries that an import may have doubled, and remembers that the person was asked.
import { addDays, dayAt } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { twinsToAskAbout } from '#rules/twins';
import { presentActivity } from '../activities/shapes.js';
import { prepared } from '../database/prepared.js';
import { found } from '../errors.js';
import { countedOnDays } from '../ledger/activityRows.js';

// An entry that was removed in answer to the question still holds its import.
const selectTypedBesideImports = prepared((db, { userId, since }) =>
  db
    .selectFrom('activities as typed')
    .selectAll()
    .where('userId', '=', userId)
    .where('day', '>=', since)
    .where('source', '=', 'manual')
    .where((eb) => eb.or([eb('deletedAt', 'is', null), eb('twinAsked', '=', 1)]))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('activities as imported')
          .select('imported.id')
          .whereRef('imported.userId', '=', 'typed.userId')
          .whereRef('imported.day', '=', 'typed.day')
          .whereRef('imported.typeId', '=', 'typed.typeId')
          .where('imported.source', '=', 'health'),
      ),
    ),
);

export async function listTwins(context) {
  const since = addDays(dayAt(context.now), -LIMITS.timedDaysBack);
  const typedEntries = await selectTypedBesideImports(context.db, { userId: context.me.id, since });
  const days = new Set(typedEntries.filter(({ twinAsked }) => !twinAsked).map(({ day }) => day));
  if (days.size === 0) return { items: [] };

  const imports = (await countedOnDays(context, [...days])).filter(({ source }) => source === 'health');
  const items = twinsToAskAbout(typedEntries, imports)
    .sort((a, b) => b.imported.startedAt - a.imported.startedAt)
    .map(({ typed, imported }) => ({ typed: presentActivity(typed), imported: presentActivity(imported) }));
  return { items };
}

export async function markAsked({ db, me, params }) {
  const { numUpdatedRows } = await db
    .updateTable('activities')
    .set({ twinAsked: 1 })
    .where('userId', '=', me.id)
    .where('id', '=', params.id)
    .where('source', '=', 'manual')
    .executeTakeFirst();
  found(numUpdatedRows);
}
