// Works through a long list a slice at a time, so that other requests are answered in between.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { chunked } from '../chunked.js';

export const SLICE_ROWS = 500;

export async function inSlices(items, work) {
  for (const slice of chunked(items, SLICE_ROWS)) {
    await work(slice);
    await letOthersRun();
  }
}

export const forEachInSlices = (items, visit) => inSlices(items, (slice) => slice.forEach(visit));
