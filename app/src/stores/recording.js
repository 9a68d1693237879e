// The GPS recording under way. Every change is written to the device, so it outlives the app's process.
import { localInstant, MINUTE_MS } from '@wellbeing/rules/days';
import { oneAtATime } from '@wellbeing/rules/oneAtATime';
import {
  isPaused,
  lastChange,
  pauseWatch,
  resumeWatch,
  startWatch,
  wasRunningAt,
} from '@wellbeing/rules/stopwatch';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { appendFixes } from '../services/location/fixLog';
import { startUpdates, stopUpdates } from '../services/location/gps';
import { eraseRecording, readRecording, writeRecording } from '../services/location/savedRecording';
import { readUserId } from '../services/savedSignIn';
import { onSignOut } from './session';

// After a restart, a longer silence than this means that nothing was being recorded.
const LONGEST_SILENCE_MS = 2 * MINUTE_MS;
const CLOSED = { userId: null, loadedAt: null, recording: null, fixes: [] };

// `recording` is null or { id, typeId, buddy, startedAt, watch, wasInterrupted }.
export const useRecordingStore = create(() => CLOSED);

// Android can deliver one batch of fixes while another is still being written.
const inTurn = oneAtATime();
const current = useRecordingStore.getState;

async function store(recording) {
  await writeRecording(current().userId, recording);
  useRecordingStore.setState({ recording });
}

const change = (changes) => store({ ...current().recording, ...changes });

const lastSignOfLife = ({ recording, fixes }) =>
  fixes.reduce((latest, fix) => Math.max(latest, fix.t), lastChange(recording.watch));

async function interrupt(at) {
  const { watch } = current().recording;
  if (!isPaused(watch)) await change({ watch: pauseWatch(watch, at), wasInterrupted: true });
  await stopUpdates();
}

// The owner comes from the device, since the background task runs without the session being opened.
async function load() {
  const userId = await readUserId();
  if (userId !== current().userId) {
    const saved = userId && { userId, loadedAt: Date.now(), ...(await readRecording(userId)) };
    useRecordingStore.setState(saved || CLOSED);
  }
  if (!current().recording) await stopUpdates();
}

// The time for which the app was dead is not activity. One fix can't settle whether it was: a restarted phone
// first reports its last known position, however old.
async function interruptIfItDied(signsOfLife) {
  const { recording, loadedAt } = current();
  if (!recording) return;
  let aliveAt = lastSignOfLife(current());
  for (const time of signsOfLife.sort((a, b) => a - b)) {
    if (Math.min(time, loadedAt) - aliveAt > LONGEST_SILENCE_MS) return interrupt(aliveAt);
    aliveAt = Math.max(aliveAt, time);
  }
}

// Picks up what an earlier run of the app left. Android can start updates again only from the foreground.
export const restoreRecording = () =>
  inTurn(async () => {
    await load();
    await interruptIfItDied([Date.now()]);
    const { recording } = current();
    if (recording && !isPaused(recording.watch)) await startUpdates().catch(() => interrupt(Date.now()));
  });

export const receiveFixes = (batch) =>
  inTurn(async () => {
    await load();
    await interruptIfItDied(batch.map((fix) => fix.t));
    const { recording, fixes } = current();
    const fresh = batch.filter((fix) => recording && wasRunningAt(recording.watch, fix.t));
    if (fresh.length === 0) return;
    // In memory first: with the disk full, the recording can still be finished.
    useRecordingStore.setState({ fixes: [...fixes, ...fresh] });
    await appendFixes(recording.id, fresh);
  });

export const startRecording = ({ typeId, buddy }) =>
  inTurn(async () => {
    if (current().recording) return;
    const now = new Date();
    await startUpdates();
    await store({
      id: randomUUID(),
      typeId,
      buddy,
      startedAt: localInstant(now),
      watch: startWatch(now.getTime()),
    });
  });

// Updates go on through a pause, so that the signal is there on resuming. Its fixes are not kept.
export const pauseRecording = () =>
  inTurn(() => change({ watch: pauseWatch(current().recording.watch, Date.now()) }));

export const resumeRecording = () =>
  inTurn(async () => {
    const watch = resumeWatch(current().recording.watch, Date.now());
    await startUpdates();
    await change({ watch, wasInterrupted: false });
  });

export const setBuddy = (buddy) => inTurn(() => change({ buddy }));

export const clearRecording = () =>
  inTurn(async () => {
    await stopUpdates();
    await eraseRecording(current().userId, current().recording);
    useRecordingStore.setState({ recording: null, fixes: [] });
  });

// The recording waits on the device for the same person's next sign-in.
onSignOut(() => inTurn(() => current().recording && interrupt(Date.now())));
