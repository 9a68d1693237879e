// Typed entries that look like the same workout as an import. They have no time, so only the person can tell.
const LARGEST_DIFFERENCE = 0.2;

const differenceOf = (a, b) => Math.abs(a.durationSec - b.durationSec);

const lookAlike = (a, b) =>
  a.day === b.day &&
  a.typeId === b.typeId &&
  differenceOf(a, b) <= LARGEST_DIFFERENCE * Math.max(a.durationSec, b.durationSec);

// The `{ typed, imported }` pairs still to ask about, closest first. An import explains one entry at most, so
// an entry that was asked about keeps its import from raising the question about a second.
export function twinsToAskAbout(typedEntries, imports) {
  const candidates = typedEntries
    .flatMap((typed) =>
      imports.filter((imported) => lookAlike(typed, imported)).map((imported) => ({ typed, imported })),
    )
    .sort(
      (a, b) =>
        b.typed.twinAsked - a.typed.twinAsked ||
        differenceOf(a.typed, a.imported) - differenceOf(b.typed, b.imported),
    );

  const paired = new Set();
  const pairs = [];
  for (const { typed, imported } of candidates) {
    if (paired.has(typed.id) || paired.has(imported.id)) continue;
    paired.add(typed.id).add(imported.id);
    if (!typed.twinAsked) pairs.push({ typed, imported });
  }
  return pairs;
}
