// Builds the entries of the activity catalogue from the short rows in this folder.

// XP a minute by effort: below 5 METs, from 5 to below 7, and from 7.
export const LIGHT = 2;
export const MODERATE = 3;
export const VIGOROUS = 4;

// A type takes a distance when it has a way to read its pace.
export const PER_KM = { pace: 'perKm' };
export const SPEED = { pace: 'speed' };
export const PER_100_M = { pace: 'per100m' };
export const PER_500_M = { pace: 'per500m' };

export const type = (id, name, icon, xpPerMinute, keywords, { pace = null, gps = false } = {}) => ({
  id,
  name,
  icon,
  xpPerMinute,
  keywords: keywords.split(', '),
  gps,
  distance: pace !== null,
  pace,
  adapted: false,
});

// An adapted type has no rate of its own: it earns what its counterpart earns.
export const adapted = (id, name, icon, counterpart, keywords, options) => ({
  ...type(id, name, icon, null, keywords, options),
  adapted: true,
  counterpart,
});

export function category({ id, name, icon, pillar = 'body' }, rows) {
  const rateOf = (typeId) => rows.find((row) => row.id === typeId).xpPerMinute;
  const types = rows.map((row) => ({
    ...row,
    pillar,
    category: id,
    xpPerMinute: row.adapted ? rateOf(row.counterpart) : row.xpPerMinute,
  }));
  return { id, name, icon, pillar, types };
}
