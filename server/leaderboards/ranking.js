// One challenge's people and teams in rank order, kept in order as single people change.
import { FINISHED } from '#rules/challenges/progress';
import { byScore, gapBetween, rankTeams } from '#rules/challenges/ranking';
import { nameKeyOf } from '../account/enrol.js';
import { NameIndex } from './nameIndex.js';
import { positionIn } from './sorted.js';

// With more matches than this, walking the board from the top fills a page sooner.
const LONGEST_SHORTLIST = 300;

const byText = (a, b) => (a < b ? -1 : Number(a > b));
const byName = (a, b) => byText(a.nameKey, b.nameKey) || byText(a.id, b.id);
const byPlace = (a, b) => byScore(a, b) || byName(a, b);

// `rankTeams` copies a team several times faster when it already has the fields that it fills in.
const UNRANKED = { progress: 0, activeDays: 0, needs: 0, rank: null };

function countIn(entry, sign) {
  const { team, progress, activeDays } = entry;
  if (!team) return;
  if (sign > 0) team.people.add(entry);
  else team.people.delete(entry);
  team.members = team.people.size;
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
  #teamsByName = [];
  #order = [];
  #rankByScore = new Map();
  #teamView = null;
  #names = null;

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
        people: new Set(),
        members: 0,
        progressSum: 0,
        activeDaysSum: 0,
        ...UNRANKED,
      });
    }
    return this.#teams.get(id);
  }

  #enter(person) {
    const { id, name, nameKey, progress, activeDays } = person;
    const entry = { id, name, nameKey, team: this.#teamOf(person), progress, activeDays, shown: null };
    this.#people.set(id, entry);
    this.#names?.add(entry);
    countIn(entry, 1);
    return entry;
  }

  // `people` are those of `ids` who are on the board, as they now are.
  replace(ids, people) {
    this.#teamView = null;
    this.#rankByScore.clear();
    for (const entry of this.#entriesOf([...ids])) {
      this.#order.splice(positionIn(this.#order, entry, byPlace), 1);
      this.#people.delete(entry.id);
      countIn(entry, -1);
    }
    for (const person of people) {
      const entry = this.#enter(person);
      this.#order.splice(positionIn(this.#order, entry, byPlace), 0, entry);
    }
  }

  #entriesOf = (ids) => ids.map((id) => this.#people.get(id)).filter(Boolean);

  // A few people who include everyone in the team with those words in their name, or null if there are many.
  #shortlist = (words, teamId) => {
    if (teamId) {
      const people = this.#teams.get(teamId)?.people ?? new Set();
      if (people.size <= LONGEST_SHORTLIST) return [...people];
    }
    if (words.length === 0) return null;
    const ids = this.#nameIndex().idsWith(words, LONGEST_SHORTLIST);
    return ids && this.#entriesOf(ids);
  };

  #nameIndex() {
    if (!this.#names) {
      this.#names = new NameIndex();
      for (const entry of this.#order) this.#names.add(entry);
    }
    return this.#names;
  }

  #rankedTeams() {
    if (this.#teamView) return this.#teamView;
    if (this.#teamsByName.length !== this.#teams.size)
      this.#teamsByName = [...this.#teams.values()].sort(byName);
    const entries = rankTeams(this.#teamsByName.filter((team) => team.members > 0));
    this.#teamView = { entries, positions: new Map(entries.map(({ id }, position) => [id, position])) };
    return this.#teamView;
  }

  // Most of a large board's page shares a few places.
  #rankOf(entry) {
    const score = entry.activeDays * (FINISHED + 1) + entry.progress;
    if (!this.#rankByScore.has(score))
      this.#rankByScore.set(score, positionIn(this.#order, entry, byScore) + 1);
    return this.#rankByScore.get(score);
  }

  #personRow = (entry) => ({
    rank: this.#rankOf(entry),
    id: entry.id,
    name: entry.name,
    teamName: entry.team?.name ?? null,
    progress: entry.progress,
    activeDays: entry.activeDays,
  });

  // An entry is replaced when it changes, so only its rank can outdate its text.
  #personJson = (entry) => {
    const rank = this.#rankOf(entry);
    entry.shown ??= JSON.stringify({ ...this.#personRow(entry), rank: undefined }).slice(1);
    return `{"rank":${rank},${entry.shown}`;
  };

  // A view is its entries in order, how to show one, and where a person (or their team) stands in it.
  individual = {
    entries: () => this.#order,
    rowOf: this.#personRow,
    jsonOf: this.#personJson,
    shortlist: this.#shortlist,
    positionOf: (person) => {
      const entry = this.#people.get(person.id);
      return entry ? positionIn(this.#order, entry, byPlace) : -1;
    },
  };

  team = {
    entries: () => this.#rankedTeams().entries,
    rowOf: teamRow,
    jsonOf: (team) => JSON.stringify(teamRow(team)),
    // Someone who is not on the board follows the team that they are in now.
    positionOf: (person) => {
      const entry = this.#people.get(person.id);
      const teamId = entry ? entry.team?.id : person.teamId;
      return this.#rankedTeams().positions.get(teamId) ?? -1;
    },
  };

  // The person's row, or their team's, with the gap to the next place up.
  ownRow(viewName, person) {
    const { entries, rowOf, positionOf } = this[viewName];
    const position = positionOf(person);
    if (position < 0) return null;
    const row = rowOf(entries()[position]);
    return { gap: row.rank > 1 ? gapBetween(row, rowOf(entries()[row.rank - 2])) : null, ...row };
  }
}
