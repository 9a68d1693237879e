// Saving, editing and deleting the activities that a person logs.
import { found, refusal, refuseProblems } from '../errors.js';
import { findActivity, isCounted, newActivityRow, ofType, startingAt } from '../ledger/activityRows.js';
import { changeActivities } from '../ledger/changeActivities.js';
import { NOTHING_EARNED } from '../ledger/outcome.js';
import { eraseTrack } from '../tracks/trackRows.js';
import { checkBodyType, checkGps, checkSession, checkTyped } from './checks.js';
import { presentActivity } from './shapes.js';

const CHECKS = {
  manual: (context, row) => checkTyped(context, row, { isDateNew: true }),
  gps: checkGps,
  app: checkSession,
};

const HAS_OWN_ROUTE = {
  journal: 'A journal entry is changed or deleted in the journal.',
  'daily-question': "An answer can be changed on its question's day, but not deleted.",
};

export async function saveActivityRow(context, row, options) {
  const { saved, outcome } = await changeActivities(context, [row], options);
  return { activity: presentActivity(saved.find(({ id }) => id === row.id)), ...outcome };
}

export const unchanged = (row) => ({ activity: presentActivity(row), ...NOTHING_EARNED });

// A timed record's active seconds can't exceed its span. A typed entry has a date and no times.
function timing({ source, startedAt, endedAt, durationSec }) {
  if (source === 'manual') return { durationSec };
  if (!endedAt && source === 'gps') refuseProblems({ endedAt: 'endedAt is required when source is gps.' });
  const start = Date.parse(startedAt);
  const end = endedAt ? Date.parse(endedAt) : start + durationSec * 1000;
  return { endedAt: end, durationSec: Math.min(durationSec, Math.round((end - start) / 1000)) };
}

export async function logActivity(context) {
  const { id, source, typeId, startedAt, distanceM, buddy } = context.body;
  const repeat = await findActivity(context, id);
  if (repeat) return unchanged(repeat);

  const bodyOnly = source === 'app' ? {} : { distanceM: distanceM ?? null, buddy: buddy ?? 0 };
  const row = newActivityRow(context, {
    id,
    source,
    ...ofType(typeId),
    ...startingAt(startedAt),
    ...timing(context.body),
    ...bodyOnly,
  });
  await CHECKS[source](context, row);
  return saveActivityRow(context, row);
}

export async function findCounted(context, id) {
  const row = await findActivity(context, id);
  return found(row && isCounted(row) && row);
}

export async function editActivity(context) {
  const row = await findCounted(context, context.params.id);
  if (row.pillar !== 'body')
    throw refusal('locked', HAS_OWN_ROUTE[row.typeId] ?? "A session can't be edited.");

  const { typeId, startedAt, ...columns } = context.body;
  const edited = {
    ...row,
    ...columns,
    ...(typeId && ofType(typeId)),
    ...(startedAt && startingAt(startedAt)),
  };
  if (row.source === 'manual') {
    checkTyped(context, edited, { isDateNew: edited.day !== row.day });
  } else {
    const measured = ['startedAt', 'day', 'durationSec', 'distanceM'].find(
      (column) => edited[column] !== row[column],
    );
    if (measured)
      throw refusal(
        'locked',
        `A recorded activity keeps its ${measured}; only its type and buddy can change.`,
      );
    checkBodyType(edited);
    if (edited.typeId !== row.typeId) edited.typeChosen = 1;
  }
  return saveActivityRow(context, edited, { byChoice: true });
}

// Deleting twice changes nothing more, so two phones may both do it.
export async function removeActivityRow(context, row) {
  if (row.deletedAt !== null) return unchanged(row);
  if (row.hasRoute) await eraseTrack(context, row.id);
  return saveActivityRow(context, { ...row, deletedAt: context.now, hasRoute: 0 }, { byChoice: true });
}

export async function deleteActivity(context) {
  const row = found(await findActivity(context, context.params.id));
  if (row.typeId in HAS_OWN_ROUTE) throw refusal('locked', HAS_OWN_ROUTE[row.typeId]);
  return removeActivityRow(context, row);
}
