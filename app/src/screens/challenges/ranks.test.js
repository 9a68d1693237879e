// The words for places and for the gap to the next one.
import { gapText, ordinal } from './ranks';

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
