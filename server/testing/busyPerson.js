// Someone who makes one random write after another as a phone would, and remembers what was acknowledged.
import { randomUUID } from 'node:crypto';
import { DAY_MS, dayAt, instantAt, MINUTE_MS } from '#rules/days';
import { walkNow } from './deployment.js';

// Each gives `[method, path, body, remember(reply)]`, or nothing when the person can't do that yet.
const WRITES = {
  log({ kept }, number) {
    const walk = walkNow(1 + (number % 9));
    const record = { durationSec: walk.durationSec, counts: kept.joined };
    return ['post', '/activities', walk, () => kept.walks.set(walk.id, record)];
  },
  edit({ kept }, number) {
    const [id, record] = [...kept.walks].at(-1) ?? [];
    const changes = { durationSec: 60 * (1 + (number % 9)) };
    return id && ['patch', `/activities/${id}`, changes, () => Object.assign(record, changes)];
  },
  delete({ kept }) {
    const [id] = kept.walks.keys();
    return id && ['delete', `/activities/${id}`, undefined, () => kept.walks.delete(id)];
  },
  import({ kept, since }) {
    const workouts = [0, 1].map((index) => {
      const start = since - 2 * DAY_MS - (kept.imports.length + index) * 60 * MINUTE_MS;
      const times = { startedAt: instantAt(start), endedAt: instantAt(start + 5 * MINUTE_MS) };
      return { externalId: randomUUID(), typeId: 'running', durationSec: 300, ...times };
    });
    // A batch that was applied without its receipt would come back as duplicates.
    const remember = ({ results }) =>
      kept.imports.push(
        ...results.filter(({ outcome }) => outcome === 'imported').map((each) => each.externalId),
      );
    return ['post', '/activities/import', { workouts }, remember];
  },
  journal({ kept }, number) {
    const entry = { id: randomUUID(), date: dayAt(Date.now()), reflection: `Entry ${number}` };
    const record = { reflection: entry.reflection, counts: kept.joined };
    return ['post', '/journal', entry, () => kept.entries.set(entry.id, record)];
  },
  answer({ kept, question, since }, number) {
    const comment = `Comment ${number}`;
    const answer = { questionId: question.id, value: 3, comment, answeredAt: instantAt(since) };
    return ['post', '/answers', answer, () => (kept.comment = comment)];
  },
  join: ({ kept, challenge }) => ['post', `${challenge.path}/join`, {}, () => (kept.joined = true)],
  task({ kept, challenge }, number) {
    const { id } = challenge.tasks[number % challenge.tasks.length];
    const text = `Answer ${number}`;
    return kept.joined && ['post', `/tasks/${id}/response`, { text }, () => kept.tasks.set(id, text)];
  },
  redeem: ({ kept, reward }) => [
    'post',
    '/redemptions',
    { rewardId: reward.id },
    ({ id }) => kept.redemptions.push(id),
  ],
};

export const KINDS = Object.keys(WRITES);
const FAIR_REFUSALS = ['insufficient_points', 'out_of_stock', 'negative_balance'];

// `choices` is an endless iterator of `[kind, number]`.
export function busyPerson(world, choices) {
  const kept = {
    walks: new Map(),
    imports: [],
    entries: new Map(),
    comment: undefined,
    joined: false,
    tasks: new Map(),
    redemptions: [],
  };
  let unanswered = null;

  function nextWrite() {
    const [kind, number] = choices.next().value;
    const write = WRITES[kind]({ ...world, kept }, number);
    return write ? { kind, key: randomUUID(), write } : nextWrite();
  }

  // Resends the unanswered write, or makes a new one. Gives its kind once it is answered.
  // `isLost()` is asked when a reply arrives, and can throw it away as a network might.
  async function step(caller, isLost = () => false) {
    unanswered ??= nextWrite();
    const [method, path, body, remember] = unanswered.write;
    const reply = await caller.try[method](path, body, { 'idempotency-key': unanswered.key }).catch(
      () => null,
    );
    if (!reply || isLost()) return null;
    if (reply.status === 200) remember(reply.body);
    else if (!FAIR_REFUSALS.includes(reply.body.code)) throw new Error(`${path}: ${reply.body.message}`);
    const { kind } = unanswered;
    unanswered = null;
    return kind;
  }

  return { kept, step };
}
