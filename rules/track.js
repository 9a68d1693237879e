// Turns GPS fixes ({ lat, lng, t, acc }) into the lines that were travelled and their length.
import { wasRunningAt } from './stopwatch.js';

const WORST_ACCURACY_M = 50;
export const SHORTEST_RECORDING = { durationSec: 60, distanceM: 50 };

const TOP_SPEED_ON_FOOT_KMH = 50;
const TOP_SPEED_ON_WHEELS_KMH = 120;
const WHEELED_TYPES = ['cycling', 'handcycling', 'wheelchair'];
const SMALLEST_MOVE_M = 2;
const JUMPS_TO_BELIEVE = 5;
const OUTLINE_POINTS = 1000;
const EARTH_RADIUS_M = 6_371_009;

export const radians = (degrees) => (degrees * Math.PI) / 180;

function metresBetween(a, b) {
  const northward = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastward = Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  const haversine = northward + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

const kmhBetween = (a, b) => (metresBetween(a, b) / (b.t - a.t)) * 3600;

// iOS marks an invalid fix with a negative accuracy.
export const isAccurate = ({ acc }) => acc >= 0 && acc <= WORST_ACCURACY_M;

// Phones deliver fixes late, out of order and more than once.
const inOrder = (fixes) =>
  [...fixes].sort((a, b) => a.t - b.t).filter((fix, index, sorted) => fix.t !== sorted[index - 1]?.t);

// Splits fixes, given in order of time, wherever a pause began between two of them.
function splitAtPauses(fixes, pauses) {
  const pauseStarts = pauses.map((pause) => pause.from).sort((a, b) => a - b);
  const stretches = [[]];
  let pausesPassed = 0;
  for (const fix of fixes) {
    while (pauseStarts[pausesPassed] < fix.t) {
      pausesPassed += 1;
      stretches.push([]);
    }
    stretches.at(-1).push(fix);
  }
  return stretches.filter((stretch) => stretch.length > 0);
}

// Drops fixes that could only be reached too fast. When several such fixes agree with each other, it was
// the earlier position that was wrong, so they start a new line and the jump itself adds nothing.
function withoutJumps([first, ...rest], topSpeedKmh) {
  const follows = (line, fix) => line.length > 0 && kmhBetween(line.at(-1), fix) <= topSpeedKmh;
  const lines = [[first]];
  let doubted = [];
  for (const fix of rest) {
    if (follows(lines.at(-1), fix)) {
      lines.at(-1).push(fix);
      doubted = [];
    } else {
      doubted = follows(doubted, fix) ? [...doubted, fix] : [fix];
    }
    if (doubted.length === JUMPS_TO_BELIEVE) {
      lines.push(doubted);
      doubted = [];
    }
  }
  return lines;
}

// A phone that stands still reports positions that wander, the more so the worse its accuracy.
// The last fix is kept, so that a line ends where the person stopped.
function withoutJitter([first, ...rest]) {
  const line = [first];
  for (const fix of rest) {
    const hasMoved = metresBetween(line.at(-1), fix) >= Math.max(SMALLEST_MOVE_M, fix.acc / 2);
    if (hasMoved || fix === rest.at(-1)) line.push(fix);
  }
  return line;
}

const lengthOf = (line) =>
  line.slice(1).reduce((sum, fix, index) => sum + metresBetween(line[index], fix), 0);

export function measureTrack({ typeId, watch, fixes }) {
  const topSpeedKmh = WHEELED_TYPES.includes(typeId) ? TOP_SPEED_ON_WHEELS_KMH : TOP_SPEED_ON_FOOT_KMH;
  const usable = inOrder(fixes.filter((fix) => isAccurate(fix) && wasRunningAt(watch, fix.t)));
  const lines = splitAtPauses(usable, watch.pauses)
    .flatMap((stretch) => withoutJumps(stretch, topSpeedKmh))
    .map(withoutJitter)
    .filter((line) => line.length > 1);
  return { lines, distanceM: Math.round(lines.reduce((sum, line) => sum + lengthOf(line), 0)) };
}

// A saved route's stretches, with few enough points to be quick to send and to draw.
export function outlineOf(points, pauses) {
  const stride = Math.ceil(points.length / OUTLINE_POINTS);
  return splitAtPauses(points, pauses).map((line) =>
    line.filter((_, index) => index % stride === 0 || index === line.length - 1),
  );
}
