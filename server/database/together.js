// Lets the calls made in one turn of the event loop share one trip to the database.

// `fetchAll(inputs)` starts after the last of those calls, and gives one result, or a promise of it, for each.
export function together(fetchAll) {
  let gathering = null;

  function gather() {
    const inputs = [];
    const results = new Promise(setImmediate).then(() => {
      gathering = null;
      return fetchAll(inputs);
    });
    return { inputs, results };
  }

  return (input) => {
    gathering ??= gather();
    const position = gathering.inputs.push(input) - 1;
    return gathering.results.then((results) => results[position]);
  };
}
