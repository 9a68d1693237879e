// One challenge's people and teams in rank order, kept in order as single people change.
import { byScore, gapBetween, rankTeams } from '#rules/challenges/ranking';
import { nameKeyOf } from '../account/enrol.js';

const byText = (a, b) => (a < b ? -1 : Number(a > b));
const byName = (a, b) => byText(a.nameKey, b.nameKey) || byText(a.id, b.id);
const byPlace = (a, b) => byScore(a, b) || byName(a, b);

// The first position whose item is not ahead of `item`.
function positionIn(sorted, item, compare) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function countIn({ team, progress, activeDays }, sign) {
  if (!team) return;
  team.members += sign;
  team.progressSum += sign * progress;
  team.activeDaysSum += sign * activeDays;
}

const teamRow = ({ rank, id, name, progress, activeDays, members, needs }) => ({
  rank,
  id,
  name,
  progress,
  activeDays,
  members,
  needs,
});

export class Ranking {
  #people = new Map();
  #teams = new Map();
  #order = [];
  #teamView = null;

  // Takes lists of people, each `{ id, name, nameKey, teamId, teamName, progress, activeDays }`.
  static async of(batches) {
    const ranking = new Ranking();
    for await (const people of batches) people.forEach((person) => ranking.#enter(person));
    ranking.#order = [...ranking.#people.values()].sort(byPlace);
    return ranking;
  }

  get size() {
    return this.#people.size;
  }

  #teamOf({ teamId: id, teamName: name }) {
    if (name === null) return null;
    if (!this.#teams.has(id)) {
      this.#teams.set(id, {
        id,
        name,
        nameKey: nameKeyOf(name),
        members: 0,
        progressSum: 0,
        activeDaysSum: 0,
      });
    }
    return this.#teams.get(id);
  }

  #enter(person) {
    const { id, name, nameKey, progress, activeDays } = person;
    const entry = { id, name, nameKey, team: this.#teamOf(person), progress, activeDays };
    this.#people.set(id, entry);
    countIn(entry, 1);
    return entry;
  }

  remove(id) {
    const entry = this.#people.get(id);
    if (!entry) return;
    this.#order.splice(positionIn(this.#order, entry, byPlace), 1);
    this.#people.delete(id);
    countIn(entry, -1);
    this.#teamView = null;
  }

  add(person) {
    const entry = this.#enter(person);
    this.#order.splice(positionIn(this.#order, entry, byPlace), 0, entry);
    this.#teamView = null;
  }

  #personRow = (entry) => ({
    rank: positionIn(this.#order, entry, byScore) + 1,
    id: entry.id,
    name: entry.name,
    teamName: entry.team?.name ?? null,
    progress: entry.progress,
    activeDays: entry.activeDays,
  });

  // A view is its entries in order, how to show one, and where a person (or their team) stands in it.
  individual = {
    entries: () => this.#order,
    rowOf: this.#personRow,
    positionOf: (person) => {
      const entry = this.#people.get(person.id);
      return entry ? positionIn(this.#order, entry, byPlace) : -1;
    },
  };

  team = {
    entries: () => {
      this.#teamView ??= rankTeams([...this.#teams.values()].filter((team) => team.members > 0).sort(byName));
      return this.#teamView;
    },
    rowOf: teamRow,
    // Someone who is not on the board follows the team that they are in now.
    positionOf: (person) => {
      const entry = this.#people.get(person.id);
      const teamId = entry ? entry.team?.id : person.teamId;
      return teamId ? this.team.entries().findIndex((team) => team.id === teamId) : -1;
    },
  };

  // The person's row, or their team's, with the gap to the next place up.
  ownRow(viewName, person) {
    const { entries, rowOf, positionOf } = this[viewName];
    const position = positionOf(person);
    if (position < 0) return null;
    const row = rowOf(entries()[position]);
    return { ...row, gap: row.rank > 1 ? gapBetween(row, rowOf(entries()[row.rank - 2])) : null };
  }
}
