// Files as HR systems and spreadsheets save them read like a clean one, or are refused with the cause.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readStaffFile } from './readStaffFile.js';

const CLEAN =
  'email,name,team,role,manager\nzoe@example.com,Zoë Łukasz,R&D,manager,\nben@example.com,"Hale, Ben",R&D,employee,zoe@example.com\n';
const withDelimiter = (delimiter) => CLEAN.replace(/,(?! )/g, delimiter);
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

const read = async (file) => (await readStaffFile(Buffer.from(file))).rows;
const detailsIn = async (file) => (await read(file)).map((row) => ({ ...row, row: undefined }));

test('a clean file gives each person with their row number', async () => {
  assert.deepEqual((await read(CLEAN))[1], {
    row: 3,
    email: 'ben@example.com',
    displayName: 'Hale, Ben',
    team: 'R&D',
    role: 'employee',
    managerEmail: 'zoe@example.com',
    problem: undefined,
  });
});

const SAME_AS_CLEAN = {
  semicolons: withDelimiter(';'),
  "Excel's sep= line": `sep=;\r\n${withDelimiter(';')}`,
  'a byte-order mark': `\uFEFF${CLEAN}`,
  "Excel's Unicode text": utf16(withDelimiter('\t').replaceAll('\n', '\r\n')),
  'big-endian UTF-16': utf16(CLEAN).swap16(),
  'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
  'a title and blank rows': `Staff list, January\n\n,,,,\n${CLEAN.replace('\nben', '\n\n,,,,\nben')}\n\n`,
  'stray spaces': CLEAN.replace(/,(?! )/g, ' , ').replace('Zoë ', 'Zoë\u00A0 '),
  'any letter case': CLEAN.replace(/[a-z]+@[a-z.]+|email|manager|employee/g, (word) => word.toUpperCase()),
  'decomposed accents': CLEAN.normalize('NFD'),
  'repeated headings': CLEAN.replace('\nben', '\nemail,name,team,role,manager\nben'),
  'addresses copied from a mail program': CLEAN.replace(
    '\nzoe@example.com',
    '\nZoë <zoe@example.com>',
  ).replace(',zoe@', ',mailto:zoe@'),
  "an HR system's headings": CLEAN.replace(
    /.*/,
    "Work E-mail,Employee Name,Department,Access Level,Line Manager's Email",
  ),
  'the top person as their own manager': CLEAN.replace('manager,\n', 'manager,zoe@example.com\n'),
};
for (const [difference, file] of Object.entries(SAME_AS_CLEAN)) {
  test(`a file with ${difference} reads like a clean one`, async () => {
    assert.deepEqual(await detailsIn(file), await detailsIn(CLEAN));
  });
}

test('a name may be whole or in two columns', async () => {
  for (const file of [
    'Last name,First name,Email\nOkafor,Ada,a@example.com',
    'Name,Surname,Email\nAda,Okafor,a@example.com',
    'Vorname;Name;E-Mail\nAda;Okafor;a@example.com',
    'Name,First name,Email\nAda Okafor,Ada,a@example.com',
  ]) {
    assert.equal((await read(file))[0].displayName, 'Ada Okafor', file);
  }
});

test('where two columns could serve, the more exact one is read', async () => {
  const file =
    'Personal email,Email,Work email,Department,Team,Manager,Manager email\nx@example.org,y@example.org,a@example.com,Sales,North,Bo Li,bo@example.com';
  assert.deepEqual((await readStaffFile(Buffer.from(file))).headings, [
    'Work email',
    'Team',
    'Manager email',
  ]);
});

test('a bad row is numbered as in a spreadsheet, and its problem quotes the cell', async () => {
  const rows = await read(
    [
      'Staff',
      '',
      'email,name,role,manager',
      'a@example.com,"Two\nLines",,',
      'nobody,Bad Email,,',
      'c@example.com,Job Title,Accountant,',
      'd@example.com,Named Manager,,Bo Li',
      'e@example.com,Hale, Ben,employee,a@example.com',
    ].join('\n'),
  );
  const expected = [
    /^4 undefined/,
    /^5 "nobody" isn't an email/,
    /^6 "Accountant" isn't a role/,
    /^7 .*"Bo Li".* by email/,
    /^8 .*more cells/,
  ];
  assert.equal(rows.length, expected.length);
  rows.forEach(({ row, problem }, index) => assert.match(`${row} ${problem}`, expected[index]));
});

test('a quote mark that swallows later rows is a problem, never part of a name', async () => {
  const [first] = await read('email,name\na@example.com,"Ada\nb@example.com,Ben"\nc@example.com,Cy');
  assert.match(first.problem, /quote mark/);
});

const REFUSED = {
  'a Windows code page': [
    Buffer.from('email,name\na@example.com,Ada\nz@example.com,Zoë', 'latin1'),
    /Line 3 .* "CSV UTF-8"/,
  ],
  'UTF-16 without its mark': [Buffer.from(CLEAN, 'utf16le'), /"CSV UTF-8"/],
  'a workbook': [Buffer.from('PK\x03\x04rest of an .xlsx'), /workbook/],
  'an empty file': ['\n\n', /empty/],
  'a file with no headings': ['a@example.com,Ada', /No column is headed "Email"/],
  'two columns with one heading': ['Email,Name,email\n', /Two columns are headed "Email"/],
  'a quote that never closes': [
    'email,name\na@example.com,Ada\nb@example.com,"Ben\nc@example.com,Cy',
    /Row 3 .* quote mark/,
  ],
  'a row of endless separators': [`email\n${','.repeat(200_000)}`, /Row 2 is too long/],
  'more than 100,000 rows': [`email\n${'x\n'.repeat(100_001)}`, /up to 100,000 rows/],
};
for (const [kind, [file, message]] of Object.entries(REFUSED)) {
  test(`${kind} is refused with the cause`, () => assert.rejects(read(file), message));
}
