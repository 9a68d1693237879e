// The editor's rules, its templates, and what a task takes as an answer.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { challengeProblems, dailyPreview, lockProblems } from './editor.js';
import { answerProblems } from './tasks.js';
import { fromTemplate, runAgain, TEMPLATES } from './templates.js';

const saved = { ...fromTemplate(TEMPLATES[0], '2027-02-01'), scope: 'company', teamId: null };
const noTargets = { bodyMin: 0, mindMin: 0, spiritCount: 0 };
const faulted = (changes) => Object.keys(challengeProblems({ ...saved, ...changes }));

test('every template is a valid challenge', () => {
  assert.ok(TEMPLATES.length >= 6);
  for (const template of TEMPLATES) assert.deepEqual(faulted(fromTemplate(template, '2027-02-01')), []);
});

test('each problem is reported against its own field', () => {
  assert.deepEqual(faulted({ title: '  ' }), ['title']);
  assert.deepEqual(faulted({ title: 'x'.repeat(121) }), ['title']);
  assert.deepEqual(faulted({ scope: 'team' }), ['teamId']);
  assert.deepEqual(faulted({ startsAt: '2027-02-30' }), ['startsAt']);
  assert.deepEqual(faulted({ endsAt: '2027-01-31' }), ['endsAt']);
  assert.deepEqual(faulted({ targets: noTargets, tasks: [] }), ['targets']);
  assert.deepEqual(faulted({ targets: { ...noTargets, mindMin: 1.5 } }), ['targets.mindMin']);
  assert.deepEqual(faulted({ tasks: [saved.tasks[0], { prompt: '' }] }), ['tasks.1.prompt']);
  assert.deepEqual(faulted({ tasks: Array(51).fill(saved.tasks[0]) }), ['tasks']);
});

test('under way, only the title, the description and a later end can change', () => {
  const locked = (changes) => Object.keys(lockProblems(saved, { ...saved, ...changes }));
  assert.deepEqual(locked({ title: 'New', description: '', endsAt: '2027-03-31' }), []);
  assert.deepEqual(locked({ tasks: saved.tasks.map((task) => ({ id: 'a', ...task })) }), []);
  assert.deepEqual(locked({ startsAt: '2027-02-02', endsAt: '2027-02-27' }), ['startsAt', 'endsAt']);
  assert.deepEqual(locked({ targets: noTargets, tasks: [] }), ['targets', 'tasks']);
});

test('the preview gives a pace that meets each target', () => {
  assert.deepEqual(
    dailyPreview(saved).map(({ text }) => text),
    ['22 Body minutes a day', '5 Mind minutes a day', '1 journal entry every 2 days'],
  );
  assert.deepEqual(dailyPreview({ ...saved, endsAt: '' }), []);
});

test('running a challenge again keeps its length and leaves its task ids behind', () => {
  const again = runAgain(
    { ...saved, tasks: [{ id: 'old', prompt: 'Stretch', answerKind: 'tick' }] },
    '2027-06-01',
  );
  assert.equal(again.endsAt, '2027-06-28');
  assert.deepEqual(again.tasks, [{ prompt: 'Stretch', answerKind: 'tick' }]);
});

test('an answer must suit its task', () => {
  const faults = (kind, answer) => Object.keys(answerProblems(kind, answer));
  assert.deepEqual(faults('tick', {}), []);
  assert.deepEqual(faults('tick', { text: 'Done' }), ['text']);
  assert.deepEqual(faults('text', { text: ' ' }), ['text']);
  assert.deepEqual(faults('text', { text: '🌳'.repeat(1000) }), []);
  assert.deepEqual(faults('text', { text: 'x'.repeat(1001) }), ['text']);
  assert.deepEqual(faults('text', { text: 'Done', photoId: 'p' }), ['photoId']);
  assert.deepEqual(faults('photo', {}), ['photoId']);
  assert.deepEqual(faults('textOrPhoto', {}), ['text']);
  assert.deepEqual(faults('textOrPhoto', { photoId: 'p' }), []);
});
