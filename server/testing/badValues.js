// Generators of values that a field's schema may let through and the code behind it may not expect.
import fc from 'fast-check';

const wholeNumbers = fc.constantFrom(
  0,
  -1,
  1,
  59,
  86_400,
  604_800,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1 - 2 ** 53,
);
const numbers = fc.oneof(wholeNumbers, fc.constantFrom(0.5, -0.5, 1e-320, 1e21, 1.7e308, -1.7e308));

const days = fc.constantFrom(
  ...['0000-01-01', '1969-12-31', '1970-01-01', '2199-12-31', '9999-12-31', '2027-02-30'],
  ...['2026-12-05', '2027-01-12', '2027-01-13', '2027-01-14', '2028-02-29'],
);
const times = fc.constantFrom('00:00:00Z', '23:59:59.9999999-14:59', '00:00:00+14:00', '11:00Z', '23:59:60Z');
const instants = fc.tuple(days, times).map((parts) => parts.join('T'));
const months = days.map((day) => day.slice(0, 7));

const words = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', '\r\nBcc: x', "'; --", '%_\\', '=1+1', '\u0301', '\uffff'),
  fc.constantFrom('__proto__', 'constructor', 'toString', 'null', 'true', '1', '1e999'),
  fc.constantFrom('journal', 'daily-question', 'breathing', 'Pacific/Kiritimati', 'Etc/GMT+12', '+01:00'),
  // The first grows eighteen-fold when it is normalised for sorting.
  fc
    .tuple(fc.constantFrom('\ufdfa', '😀', 'İ'), fc.constantFrom(60, 120, 500, 2000))
    .map(([letter, count]) => letter.repeat(count)),
  fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: 8 }).map((name) => `${name}@example.com`),
);

const misfits = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { toString: 1 }),
  numbers,
  words,
  fc.jsonValue({ maxDepth: 2 }),
);

const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

// Shaped like the cursors of real lists, so that their contents reach a query.
const cursors = (ids) =>
  fc
    .oneof(
      fc.tuple(fc.oneof(wholeNumbers, words, days), ids),
      fc.tuple(fc.oneof(wholeNumbers, days), fc.oneof(wholeNumbers, days), ids),
      fc.oneof(wholeNumbers, months),
    )
    .map(asCursor);

function fitting(name, schema, ids) {
  if (name === 'cursor') return cursors(ids);
  if (name === 'month') return months;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => fitting(name, option, ids)));
  const byFormat = { date: days, 'date-time': instants, uuid: ids };
  const byType = { string: words, number: numbers, integer: wholeNumbers, boolean: fc.boolean() };
  return byFormat[schema.format] ?? byType[schema.type] ?? misfits;
}

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const USUAL_TROUBLE = {
  string: ['', 'a\0b', 'constructor'],
  number: [-1, 0.5, 2 ** 31, 1e21],
  integer: [-1, 2 ** 31],
  date: ['1970-01-01', '2199-12-31'],
  'date-time': ['1970-01-01T00:00:00+14:00', '2199-12-31T23:59:59-14:00'],
  uuid: [NIL_ID],
  array: [[]],
};
const TROUBLING_CURSORS = [
  2 ** 53 - 1,
  [2 ** 53 - 1, NIL_ID],
  ['2027-01-13', 2 ** 53 - 1, NIL_ID],
  ['a\0b', NIL_ID],
];

// Too likely to break something to be left to chance.
export const usualTrouble = (name, { format, type }) =>
  name === 'cursor' ? TROUBLING_CURSORS.map(asCursor) : [null, ...(USUAL_TROUBLE[format ?? type] ?? [])];

// `ids` generates the ids of real records, mostly of the wrong kind.
export const badValues = (name, schema, ids) =>
  fc.oneof({ arbitrary: fitting(name, schema, ids), weight: 3 }, { arbitrary: misfits, weight: 1 });

// Cuts a file short, or writes over a piece of it.
export const fileDamage = fc
  .tuple(fc.nat(), fc.option(fc.oneof(fc.uint8Array({ minLength: 1 }), words)))
  .map(([place, junk]) => (bytes) => {
    const at = place % bytes.length;
    const rest = junk ? [Buffer.from(junk), bytes.subarray(at + junk.length)] : [];
    return Buffer.concat([bytes.subarray(0, at), ...rest]);
  });
