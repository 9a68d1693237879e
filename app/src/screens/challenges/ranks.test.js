// The words for places and for the gap to the next one.
import { whatIsLeft } from '@wellbeing/rules/challenges/schedule';
import { gapText, hasPodium, ordinal, overtakingText } from './ranks';

test('places read as in English', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 111, 1002].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 111th 1,002nd',
  );
});

test.each([
  [{ rank: 4, gap: { rank: 2, progress: 0.7, activeDays: 0 } }, '0.7% behind 2nd'],
  [{ rank: 2, gap: { rank: 1, progress: 0, activeDays: 1 } }, '1 active day behind 1st'],
  [{ rank: 2, gap: { rank: 1, progress: 0, activeDays: 0 } }, 'Just behind 1st'],
  [{ rank: 1, gap: null, progress: 10 }, 'Nobody is ahead'],
  [{ rank: 1, gap: null, progress: 0 }, 'Level with everyone'],
  [{ rank: null, gap: null, needs: 2 }, 'Needs 2 more to be ranked'],
])('%j reads "%s"', (row, text) => expect(gapText(row)).toBe(text));

test.each([
  [[1, 1, 1, 4], true],
  [[1, 2, 3, 3], true],
  [[1, 1, 1, 1], false],
  [[1, 2, null], false],
])('a podium for ranks %j: %s', (ranks, expected) => {
  expect(hasPodium(ranks.map((rank) => ({ rank, progress: 50 })))).toBe(expected);
});

test.each([
  [{ body: 40, mind: 0 }, 20, 5, '12 more Body minutes would put you ahead of 2nd place.'],
  [{ body: 98, mind: 0 }, 49, 1, '1 more Mind minute would put you ahead of 2nd place.'],
  [{ body: 0, mind: 0 }, 0, 60, null],
  [{ body: 100, mind: 5 }, 75, 25, null],
])('with %j done, at %i%% and %i behind, the advice is %j', (done, progress, behind, text) => {
  const challenge = {
    targets: { bodyMin: 100, mindMin: 10 },
    mine: { done, left: whatIsLeft({ body: 100, mind: 10 }, done, 1) },
  };
  expect(overtakingText(challenge, { progress, gap: { rank: 2, progress: behind } })).toBe(text);
});
