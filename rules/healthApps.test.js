// Naming the app that a workout came from.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appName } from './healthApps.js';

test('a well-known app has one name on both platforms', () => {
  assert.equal(appName('com.garmin.android.apps.connectmobile'), 'Garmin Connect');
  assert.equal(appName('com.garmin.connect.mobile'), 'Garmin Connect');
  assert.equal(appName('com.apple.Health'), 'Apple Health');
});

test('an identifier matches whole parts only', () => {
  assert.equal(appName('com.stravaganza'), 'Stravaganza');
});

test('an unknown package is named from its telling words', () => {
  assert.equal(appName('com.hillside.android.trail_log'), 'Hillside Trail Log');
  assert.equal(appName('io.stride.stride'), 'Stride');
});

test('a name is left as it is', () => {
  assert.equal(appName('Seven Minute Workout'), 'Seven Minute Workout');
});

test('with nothing to go on, it is another app', () => {
  for (const origin of [null, undefined, '', 'com.android.app']) assert.equal(appName(origin), 'another app');
});
