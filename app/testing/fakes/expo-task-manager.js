// Stands in for expo-task-manager. Definitions are made as the app loads, so they last from test to test.
const executors = new Map();

export function defineTask(taskName, executor) {
  executors.set(taskName, executor);
}

export const isTaskDefined = (taskName) => executors.has(taskName);

// For the fakes of libraries that start tasks.
export const runTask = (taskName, { data, error = null }) =>
  executors.get(taskName)({ data, error, executionInfo: { taskName } });
