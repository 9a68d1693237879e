// Health sync's writes in the offline queue, and this phone's memory of the workouts that the server has had.
import { plural } from '../../data/format';
import { AFFECTED_PATHS } from '../activities';
import { personalStorage } from '../personalStorage';
import { enqueue } from '../queue';
import { useQueue } from '../queue/items';
import { windowStart } from './syncWindow';

export const IMPORT = 'health-import';
const CHOICE = 'health-choice';
const DELIVERED = 'health-delivered';

export const healthItems = () =>
  useQueue.getState().items.filter(({ kind }) => kind === IMPORT || kind === CHOICE);

export const queueImport = (workouts) =>
  enqueue({
    kind: IMPORT,
    label: plural(workouts.length, 'imported workout'),
    method: 'POST',
    path: '/activities/import',
    body: { workouts },
    refresh: AFFECTED_PATHS,
    notify: true,
  });

export const queueChoice = (write) => enqueue({ kind: CHOICE, ...write });

export const deliveredWorkouts = async () => (await personalStorage.get(DELIVERED)) ?? [];

export const forgetDelivered = () => personalStorage.remove(DELIVERED);

const byExternalId = (workouts) => new Map(workouts.map((workout) => [workout.externalId, workout]));

// The latest version of each workout that the server has had, or that is on its way there.
export async function knownWorkouts() {
  const queued = healthItems().flatMap((item) => (item.kind === IMPORT ? item.body.workouts : []));
  return byExternalId([...(await deliveredWorkouts()), ...queued]);
}

export async function rememberDelivered({ body, reply }) {
  const answered = body.workouts
    .map((workout, index) => ({ ...workout, reason: reply.results[index].reason }))
    // This phone's clock is ahead of the server's, so a later sync must try it again.
    .filter(({ reason }) => reason !== 'unfinished');
  const latest = byExternalId([...(await deliveredWorkouts()), ...answered]);
  const since = windowStart().getTime();
  await personalStorage.set(
    DELIVERED,
    [...latest.values()].filter(({ endedAt }) => Date.parse(endedAt) >= since),
  );
}
