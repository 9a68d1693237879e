// Runs health sync for the signed-in person: the switch, one read at a time, and the summary when all has arrived.
import { localInstant } from '@wellbeing/rules/days';
import { AppState } from 'react-native';
import { NOT_WATCHING, useHealthSync } from '../../stores/healthSync';
import { useSession } from '../../stores/session';
import { toast } from '../../stores/toast';
import { api } from '../http';
import { personalStorage } from '../personalStorage';
import { discardItem, discardKind, onApplied, retryItem } from '../queue';
import { useQueue } from '../queue/items';
import { sendChanges } from './changes';
import { addReply, EMPTY_TALLY, summaryOf } from './summary';
import { windowStart } from './syncWindow';
import { askAboutTwins } from './twins';
import {
  deliveredWorkouts,
  forgetDelivered,
  healthItems,
  IMPORT,
  knownWorkouts,
  queueChoice,
  queueImport,
  rememberDelivered,
} from './uploads';

const SWITCH = 'health-switch';

const { getState, setState } = useHealthSync;

// One person's sync, from sign-in to sign-out. Work that outlives it must touch nothing.
let current = null;
const isCurrent = (sync) => sync === current && sync.userId === useSession.getState().userId;

const reasonOf = (error) => error.reason ?? 'failed';
const refusedItems = () => healthItems().filter(({ state }) => state === 'refused');

function saveSwitch(changes) {
  setState(changes);
  const { on, lastSyncAt } = getState();
  return personalStorage.set(SWITCH, { on, lastSyncAt });
}

const stopOnThisPhone = (problem) =>
  Promise.all([saveSwitch({ on: false, problem, foundNothing: false }), discardKind(IMPORT)]);

const queueAccountSwitch = (healthSync) =>
  queueChoice({
    label: `Turning health sync ${healthSync ? 'on' : 'off'}`,
    method: 'PATCH',
    path: '/me',
    body: { healthSync },
  });

async function showRejected(sync) {
  const rejected = (await deliveredWorkouts()).filter(({ reason }) => reason);
  if (isCurrent(sync)) setState({ rejected });
}

async function recordCompleteSync(sync, readAt) {
  await saveSwitch({ lastSyncAt: readAt });
  const me = await api.patch('/me', { lastHealthSync: localInstant(new Date(readAt)) });
  if (!isCurrent(sync) || healthItems().length > 0) return;
  if (!me.healthSync) await stopOnThisPhone('off-elsewhere');
  else sync.asking ??= askAboutTwins(() => isCurrent(sync)).finally(() => (sync.asking = null));
  await sync.asking;
}

// A sync is over when its read has ended and the queue has delivered all of it, which offline may be days later.
async function finishIfDelivered(sync) {
  if (!isCurrent(sync)) return;
  const [refused] = refusedItems();
  if (refused && getState().on) {
    sync.readAt = null;
    if (refused.error.code === 'sync_off') await stopOnThisPhone('off-elsewhere');
    else if (!getState().reading) setState({ problem: 'unsent' });
  }
  if (getState().reading || healthItems().length > 0) return;

  if (getState().problem === 'unsent') setState({ problem: null });
  const { tally, readAt, wasAskedFor } = sync;
  Object.assign(sync, { tally: EMPTY_TALLY, readAt: null, wasAskedFor: false });
  const isComplete = readAt && getState().on;
  const summary = summaryOf(tally) || (isComplete && wasAskedFor && 'No new workouts');
  if (summary) toast(summary);
  if (isComplete) await recordCompleteSync(sync, readAt);
}

// Whatever fails here, as it does offline, is done again at the end of the next sync.
const tryToFinish = (sync) => finishIfDelivered(sync).catch(() => {});

async function readStore(sync) {
  const { source } = getState();
  const isWanted = () => isCurrent(sync) && getState().on;
  // A batch that was set aside is rebuilt from the store.
  for (const { kind, key } of refusedItems()) await (kind === IMPORT ? discardItem(key) : retryItem(key));

  const workouts = await source.listWorkouts(windowStart());
  if (!isWanted()) return;
  setState({ foundNothing: workouts.length === 0 });
  await sendChanges({
    source,
    workouts,
    known: await knownWorkouts(),
    send: (batch) => isWanted() && queueImport(batch),
    carryOn(progress) {
      if (isWanted()) setState({ progress });
      return isWanted();
    },
  });
  if (isWanted()) sync.readAt = Date.now();
}

async function runOnce(sync) {
  sync.readAt = null;
  setState({ reading: true, problem: null });
  const problem = await readStore(sync).then(() => null, reasonOf);
  if (!isCurrent(sync)) return;
  setState({ reading: false, progress: null });
  // A refusal is this phone's alone, so the account's switch stays as it is.
  if (problem === 'refused') await stopOnThisPhone(problem);
  else if (getState().on) setState({ problem });
  else await discardKind(IMPORT);
  tryToFinish(sync);
}

// Joins the run that is under way, if there is one.
function run(sync) {
  if (!getState().on) return undefined;
  sync.running ??= runOnce(sync).finally(() => (sync.running = null));
  return sync.running;
}

export function syncNow() {
  current.wasAskedFor = true;
  return run(current);
}

// Resolves once the system's prompt has been answered; the first sync carries on.
export async function turnOn() {
  const sync = current;
  try {
    await getState().source.connect();
    await sync.running;
    if (!isCurrent(sync)) return;
    // Sending everything afresh picks up what newly given permissions reveal.
    await forgetDelivered();
    await queueAccountSwitch(true);
    await saveSwitch({ on: true });
    sync.wasAskedFor = true;
    run(sync);
  } catch (error) {
    if (isCurrent(sync)) setState({ problem: reasonOf(error) });
  }
}

export async function turnOff() {
  await stopOnThisPhone(null);
  await queueAccountSwitch(false);
}

async function resume(sync, source) {
  // A switch that can't be read is taken as off.
  const saved = await personalStorage.get(SWITCH).catch(() => null);
  if (!isCurrent(sync)) return;
  setState({ ...saved, source });
  await Promise.allSettled([showRejected(sync), run(sync)]);
}

// Syncs now and whenever the app comes to the front. Gives a function that stops it.
export function watchHealth(source) {
  const sync = { userId: useSession.getState().userId, tally: EMPTY_TALLY };
  current = sync;
  const appState = AppState.addEventListener('change', (state) => state === 'active' && run(sync));
  const stopWatchingQueue = useQueue.subscribe(() => tryToFinish(sync));
  const stopListening = onApplied(IMPORT, async (item) => {
    await rememberDelivered(item);
    await showRejected(sync);
    sync.tally = addReply(sync.tally, item.reply);
  });
  resume(sync, source);

  return () => {
    current = null;
    appState.remove();
    stopWatchingQueue();
    stopListening();
    setState(NOT_WATCHING);
  };
}
