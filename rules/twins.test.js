// Pairing typed entries with imports.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { twinsToAskAbout } from './twins.js';

const walk = (id, minutes, more) => ({
  id,
  day: '2027-01-05',
  typeId: 'walking',
  durationSec: minutes * 60,
  twinAsked: 0,
  ...more,
});
const pairs = (...lists) =>
  twinsToAskAbout(...lists).map(({ typed, imported }) => `${typed.id}=${imported.id}`);

test('twins match in date and type, and their lengths differ by 20% at most', () => {
  const imports = [walk('watch', 50)];
  assert.deepEqual(pairs([walk('typed', 40)], imports), ['typed=watch']);
  assert.deepEqual(pairs([walk('typed', 39)], imports), []);
  assert.deepEqual(pairs([walk('typed', 50, { day: '2027-01-04' })], imports), []);
  assert.deepEqual(pairs([walk('typed', 50, { typeId: 'hiking' })], imports), []);
});

test('each import is paired with its closest entry only', () => {
  const typed = [walk('far', 27), walk('near', 30)];
  assert.deepEqual(pairs(typed, [walk('a', 31)]), ['near=a']);
  assert.deepEqual(pairs(typed, [walk('a', 31), walk('b', 25)]), ['near=a', 'far=b']);
});

test('after one answer, the same import raises no question about a second entry', () => {
  assert.deepEqual(pairs([walk('asked', 27, { twinAsked: 1 }), walk('other', 30)], [walk('a', 30)]), []);
});
