// Searching the catalogue with the words, spellings and slips that people use.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIVITY_TYPES } from './catalogue.js';
import { searchTypes } from './search.js';

const idsFor = (typed) => searchTypes(typed).map((type) => type.id);

function assertFirst(expected) {
  const found = Object.keys(expected).map((typed) => [typed, idsFor(typed)[0]]);
  assert.deepEqual(Object.fromEntries(found), expected);
}

test('other words for an activity find it first', () => {
  assertFirst({
    jog: 'running',
    soccer: 'football',
    football: 'football',
    bike: 'cycling',
    weights: 'strength-training',
    'ping-pong': 'table-tennis',
    rollerblades: 'inline-skating',
    'physical therapy': 'physiotherapy',
    meditate: 'breathing',
    pushups: 'calisthenics',
    'mow lawn': 'gardening',
    'horseback riding': 'horse-riding',
    'hand bike': 'handcycling',
  });
});

test('case, accents, spacing and typos are forgiven', () => {
  assertFirst({
    swiming: 'swimming',
    '  YOGA ': 'yoga',
    pilátes: 'pilates',
    petanque: 'bowls',
    'basket ball': 'basketball',
    wlaking: 'walking',
    hikeing: 'hiking',
    sqaush: 'squash',
    kayacking: 'kayaking',
    calistenics: 'calisthenics',
    'tia chi': 'tai-chi',
    weelchair: 'wheelchair',
  });
});

test('a description finds the activity in it', () => {
  assertFirst({
    'morning run': 'running',
    'went for a swim': 'swimming',
    'walk the dog': 'dog-walking',
    'yoga class': 'yoga',
    'game of tennis': 'tennis',
    'evening bike ride': 'cycling',
  });
});

test('every type comes first for its own name', () => {
  assertFirst(Object.fromEntries(ACTIVITY_TYPES.map((type) => [type.name, type.id])));
});

test('every type is in the first three with the middle letter of its name missing', () => {
  const missed = ACTIVITY_TYPES.filter(({ id, name }) => {
    const middle = Math.floor(name.length / 2);
    const typed = name.slice(0, middle) + name.slice(middle + 1);
    return name.length > 4 && !idsFor(typed).slice(0, 3).includes(id);
  });
  assert.deepEqual(missed, []);
});

test('adapted types are found beside their counterparts', () => {
  assert.ok(idsFor('tennis').includes('wheelchair-tennis'));
  assert.ok(idsFor('volleyball').includes('sitting-volleyball'));
});

test('nonsense finds nothing', () => {
  for (const typed of ['', '   ', 'xyzzy', 'the', '((', '🙂', 'q'.repeat(5000)]) {
    assert.deepEqual(idsFor(typed), [], typed);
  }
});
