// Joining two versions of a note loses no line of either.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { joinNotes } from './thrive.js';

test('a shared beginning is kept once', () => {
  assert.equal(joinNotes('Workload\nHire', 'Workload\nHoliday'), 'Workload\nHire\nHoliday');
  assert.equal(joinNotes('Workload\nHire', 'Workload'), 'Workload\nHire');
  assert.equal(joinNotes('', 'Holiday'), 'Holiday');
});

test('every line of both versions survives, repeats included', () => {
  const lines = fc.array(fc.constantFrom('yes', 'no', 'later'), { maxLength: 6 });
  const count = (list, line) => list.filter((other) => other === line).length;
  fc.assert(
    fc.property(lines, lines, (theirs, mine) => {
      const joined = joinNotes(theirs.join('\n'), mine.join('\n')).split('\n');
      return [theirs, mine].every((own) => own.every((line) => count(joined, line) >= count(own, line)));
    }),
    { seed: 1 },
  );
});
