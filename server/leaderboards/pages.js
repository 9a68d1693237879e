// A page of a leaderboard, as the bytes of its JSON less the closing brace, so that the caller's own fields can follow.
import { z } from 'zod';
import { nameKeyOf } from '../account/enrol.js';
import { readCursor, toPage } from '../http/paging.js';

export const USUAL_ROWS = 50;
const position = z.int().min(0);

function startOf(view, { cursor, around, limit }, me) {
  const middle = around ? view.positionOf(me) : 0;
  return readCursor(cursor, position) ?? Math.max(0, middle - Math.floor(limit / 2));
}

// Up to one more than the limit, which shows that there is another page.
function positionsFor(view, query, me) {
  const entries = view.entries();
  const start = startOf(view, query, me);
  const words = nameKeyOf(query.search ?? '').match(/\S+/g) ?? [];
  const teamId = query.view === 'individual' && query.teamId;
  const matches = (entry) =>
    (!teamId || entry.team?.id === teamId) && words.every((word) => entry.nameKey.includes(word));

  const few = view.shortlist?.(words, teamId);
  if (few) {
    const positions = few.filter(matches).map(view.positionOf);
    return positions.filter((at) => at >= start).sort((a, b) => a - b);
  }
  const positions = [];
  for (let at = start; at < entries.length && positions.length <= query.limit; at += 1) {
    if (matches(entries[at])) positions.push(at);
  }
  return positions;
}

function build(view, query, me) {
  const entries = view.entries();
  const { items, next } = toPage(positionsFor(view, query, me), query.limit, {
    keyOf: (at) => at + 1,
    present: (at) => view.jsonOf(entries[at]),
  });
  return Buffer.from(`{"items":[${items.join()}],"next":${JSON.stringify(next)},"total":${entries.length}`);
}

// Nearly every request is for the first page, which is the same for everyone until the board changes.
export function openPage({ ranking, firstPages }, query, me) {
  const { view, cursor, around, search, teamId, limit } = query;
  if (cursor || around || search || teamId || limit !== USUAL_ROWS) return build(ranking[view], query, me);
  if (!firstPages.has(view)) firstPages.set(view, build(ranking[view], query, me));
  return firstPages.get(view);
}
