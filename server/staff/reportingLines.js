// Checks the managers that a staff file names, wherever in the file they are, in time linear in its rows.
import { quoted } from './rows.js';
import { forEachInSlices } from './slices.js';

export const changesManager = (row, people) =>
  row.managerEmail !== undefined && row.managerEmail !== people.get(row.email)?.managerEmail;

// A newcomer who is skipped can't be anyone's manager, so the problem passes down to their reports.
async function flagMissingManagers(rows, rowOf, people) {
  const reportsOf = new Map();
  const skippedNewcomers = [];
  const skip = (row, problem) => {
    row.problem ??= problem;
    if (!people.has(row.email) && rowOf.get(row.email) === row) skippedNewcomers.push(row);
  };

  await forEachInSlices(rows, (row) => {
    if (row.problem) return skip(row);
    if (!changesManager(row, people)) return;
    const { managerEmail } = row;
    const manager = people.get(managerEmail);
    if (manager) {
      if (!manager.active) skip(row, `The manager, ${quoted(managerEmail)}, is deactivated.`);
    } else if (!rowOf.has(managerEmail)) {
      skip(row, `The manager, ${quoted(managerEmail)}, is neither in this file nor in your organisation.`);
    } else {
      if (!reportsOf.has(managerEmail)) reportsOf.set(managerEmail, []);
      reportsOf.get(managerEmail).push(row);
    }
  });

  for (const manager of skippedNewcomers) {
    for (const report of reportsOf.get(manager.email) ?? []) {
      skip(report, `Their manager, on row ${manager.row}, has to be fixed first.`);
    }
  }
}

// How many managers are above each row's person once the file is applied: Infinity in or under a loop.
async function depthsOf(rows, rowOf, people) {
  const managerOf = (email) => {
    const row = rowOf.get(email);
    return (row && !row.problem && row.managerEmail) || people.get(email)?.managerEmail;
  };
  const depths = new Map();
  await forEachInSlices(rows, (row) => {
    const chain = [];
    let email = row.email;
    for (; email && !depths.has(email); email = managerOf(email)) {
      depths.set(email, Infinity);
      chain.push(email);
    }
    let depth = email ? depths.get(email) : -1;
    while (chain.length > 0) depths.set(chain.pop(), ++depth);
  });
  return depths;
}

// Gives the sound rows, managers before their reports, and sets `problem` on the rest.
// Applied in that order, the rows never form a loop, even half way through.
export async function orderByReportingLine(rows, rowOf, people) {
  await flagMissingManagers(rows, rowOf, people);
  const depths = await depthsOf(rows, rowOf, people);
  for (const row of rows) {
    row.depth = depths.get(row.email);
    if (row.depth === Infinity && changesManager(row, people)) {
      row.problem ??= "Their line of managers goes round in a loop. Clear one manager's cell to break it.";
    }
  }
  return rows.filter((row) => !row.problem).sort((a, b) => a.depth - b.depth || 0);
}
