// The CSV writer, judged by what a reader gets back.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { toCsv } from './spreadsheets.js';

const readBack = (name) => parse(toCsv({ name: 'Name' }, [{ name }]), { bom: true })[1][0];

test('writes the chosen columns under their headings, with a mark for Excel', () => {
  const rows = [
    { name: 'Zoë', change: -2, secret: 'not a column' },
    { name: 'Li', change: null },
  ];
  assert.equal(toCsv({ name: 'Name', change: 'Change' }, rows), '\uFEFFName,Change\r\nZoë,-2\r\nLi,\r\n');
});

test('a table with no rows still has its headings', () => {
  assert.equal(toCsv({ name: 'Name' }, []), '\uFEFFName\r\n');
});

test('commas, quotes and line breaks stay inside their cell', () => {
  for (const name of ['Okafor, Ada', 'Robert "Bob" Hale', 'Two\nlines']) {
    assert.equal(readBack(name), name);
  }
  assert.match(toCsv({ name: 'Name' }, [{ name: 'Two\nlines' }]), /"Two\nlines"/);
});

test('text never becomes a formula', () => {
  for (const name of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1']) {
    assert.equal(readBack(name), `'${name}`);
  }
  assert.equal(readBack(' =1+1'), " '=1+1");
  assert.equal(readBack('Sales;=1+1'), "Sales;'=1+1");
});
