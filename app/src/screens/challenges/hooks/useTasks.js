// A challenge's tasks as this device knows them: the server's answers, overlaid with any still in the queue.
import { useQueue } from '../../../services/queue/items';

// `answer` is the newest one, sent or not. `problem` is the queued item that couldn't sync.
function withQueued(task, items) {
  const ofTask = items.filter(({ meta }) => meta.taskId === task.id);
  const change = ofTask.findLast(({ recordId }) => recordId === task.id);
  const problem = ofTask.find(({ state }) => state === 'refused');
  const answer = change ? (change.body ?? null) : task.response;
  return {
    ...task,
    answer,
    problem,
    isDone: Boolean(problem ? task.response : answer),
    isPending: change?.state === 'queued' && !problem,
  };
}

export function useTasks(challenge) {
  const items = useQueue((queue) => queue.items);
  return challenge?.tasks.map((task) => withQueued(task, items)) ?? [];
}

export const takesAnswers = ({ mine, phase }) => Boolean(mine) && ['running', 'provisional'].includes(phase);
