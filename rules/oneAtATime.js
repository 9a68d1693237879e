// Makes a function that runs each task given to it after the one before has ended, well or badly.
const forget = () => {};

export function oneAtATime() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    // Holding on to the outcome would keep a large one in memory.
    last = result.then(forget, forget);
    return result;
  };
}
