// What the rest of the product relies on in the activity catalogue.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ACTIVITY_TYPES, activityType, CATEGORIES } from './catalogue.js';

const bodyTypes = ACTIVITY_TYPES.filter((type) => type.pillar === 'body');
const idsOf = (types) => types.map((type) => type.id).sort();

test('ids never change: saved activities refer to them, so the released list only grows', () => {
  const released = readFileSync(new URL('./catalogue/released-ids.txt', import.meta.url), 'utf8');
  assert.deepEqual(idsOf(ACTIVITY_TYPES), released.trim().split(/\s+/));
});

test('there are at least 140 Body types, each with its own id and name', () => {
  assert.ok(bodyTypes.length >= 140);
  assert.equal(new Set(idsOf(ACTIVITY_TYPES)).size, ACTIVITY_TYPES.length);
  assert.equal(new Set(ACTIVITY_TYPES.map((type) => type.name)).size, ACTIVITY_TYPES.length);
});

test('every type is in a category of its pillar and has search words', () => {
  for (const type of ACTIVITY_TYPES) {
    assert.equal(CATEGORIES.find(({ id }) => id === type.category).pillar, type.pillar, type.id);
    assert.ok(type.keywords.every(Boolean), type.id);
  }
});

test('Body rates are 2, 3 or 4 XP a minute; walking and Mind sessions earn 2, running 4', () => {
  for (const type of bodyTypes) assert.ok([2, 3, 4].includes(type.xpPerMinute), type.id);
  const rates = ['walking', 'running', 'breathing', 'focus'].map((id) => activityType(id).xpPerMinute);
  assert.deepEqual(rates, [2, 4, 2, 2]);
});

test('at least 15 adapted types sit beside their counterparts and earn the same', () => {
  const adapted = bodyTypes.filter((type) => type.adapted);
  assert.ok(adapted.length >= 15);
  for (const type of adapted) {
    const { xpPerMinute, category } = activityType(type.counterpart);
    assert.deepEqual([type.xpPerMinute, type.category], [xpPerMinute, category], type.id);
  }
  assert.equal(activityType('wheelchair-tennis').counterpart, 'tennis');
  assert.equal(activityType('handcycling').counterpart, 'cycling');
});

test('walks, runs, rides and their adapted forms can be recorded by GPS', () => {
  const recordable = ACTIVITY_TYPES.filter((type) => type.gps && type.distance);
  assert.deepEqual(idsOf(recordable), ['cycling', 'handcycling', 'running', 'walking', 'wheelchair']);
});

test('an unknown id has no type', () => {
  assert.equal(activityType('levitation'), undefined);
  assert.equal(activityType('constructor'), undefined);
});
