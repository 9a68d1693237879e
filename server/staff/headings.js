// Recognises a staff file's columns from the headings that HR systems and people give them.

const combinations = (starts, ends) => starts.flatMap((start) => ends.map((end) => `${start} ${end}`));

const EMAIL = [
  'email',
  'email address',
  'mail',
  'email id',
  'e-mail-adresse',
  'adresse e-mail',
  'courriel',
  'correo electrónico',
];
const MANAGER = [
  'manager',
  'line manager',
  'reporting manager',
  'direct manager',
  'supervisor',
  'reports to',
  'vorgesetzter',
  'responsable',
];
const WORK = ['work', 'business', 'company', 'corporate', 'office', 'primary work'];
const PERSON = ['employee', 'staff', 'worker', 'user'];

// Best first: a file with both "Team" and "Department" is read by its "Team".
const HEADINGS = {
  email: [
    ...combinations(WORK, EMAIL),
    ...combinations(EMAIL, WORK),
    ...EMAIL,
    ...combinations([...PERSON, 'primary'], EMAIL),
    'user principal name',
  ],
  name: [
    'display name',
    'full name',
    'name',
    ...combinations(PERSON, ['name', 'full name']).filter((name) => name !== 'user name'),
    'legal name',
    'employee',
    'worker',
    'nom',
    'nombre',
    'naam',
  ],
  firstName: [
    'preferred first name',
    'first name',
    'given name',
    'given names',
    'forename',
    'forenames',
    'legal first name',
    'employee first name',
    'first',
    'vorname',
    'prénom',
    'voornaam',
  ],
  lastName: [
    'preferred last name',
    'last name',
    'surname',
    'family name',
    'legal last name',
    'employee last name',
    'last',
    'nachname',
    'nom de famille',
    'apellido',
    'apellidos',
    'achternaam',
  ],
  team: [
    'team',
    'team name',
    'department',
    'department name',
    'dept',
    'org unit',
    'business unit',
    'division',
    'group',
    'abteilung',
    'équipe',
    'département',
    'equipo',
    'departamento',
    'afdeling',
  ],
  role: ['app role', 'user role', 'access level', 'role', 'access', 'rolle', 'rol'],
  manager: [
    ...combinations([...MANAGER, ...MANAGER.map((word) => `${word}'s`)], [...EMAIL, 'work email']),
    ...combinations(EMAIL, MANAGER),
    ...MANAGER,
  ],
};

// "E-Mail_Address " and "email address" are one heading.
const keyOf = (heading) =>
  heading
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.map((heading, rank) => [keyOf(heading), { field, rank }]),
  ),
);

// Gives { field: { index, heading, repeated } } for each field that the row names.
export function recogniseHeadings(cells) {
  const columns = {};
  cells.forEach((heading, index) => {
    const meaning = MEANINGS.get(keyOf(heading));
    if (!meaning) return;
    const best = columns[meaning.field];
    if (best?.rank === meaning.rank) best.repeated = true;
    else if (!best || meaning.rank < best.rank)
      columns[meaning.field] = { index, heading: heading.trim(), rank: meaning.rank };
  });
  return columns;
}
