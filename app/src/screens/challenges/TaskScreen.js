// One task: a form while it can be answered, and otherwise the answer that was given.
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { CircleAlert, Lock } from '../../components/icons';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import AnswerCard from './components/AnswerCard';
import TaskForm from './components/TaskForm';
import TaskProblem from './components/TaskProblem';
import { useChallenge } from './hooks/useLiveData';
import { takesAnswers, useTasks } from './hooks/useTasks';

function whyClosed({ phase, mine }) {
  if (phase === 'final') return 'The results are final, so answers can no longer change.';
  return mine ? 'Tasks open on the first day.' : 'Only those who have joined can answer.';
}

export default function TaskScreen({ route }) {
  const query = useChallenge(route.params.id);
  const challenge = query.data;
  const task = useTasks(challenge).find(({ id }) => id === route.params.taskId);
  if (task && takesAnswers(challenge)) return <TaskForm key={task.id} challenge={challenge} task={task} />;

  const renderClosed = () =>
    task ? (
      <>
        <Heading title={task.prompt} subtitle={challenge.title} />
        <Notice icon={Lock} message={whyClosed(challenge)} />
        <TaskProblem task={task} />
        {(task.answer?.text || task.answer?.photoId) && (
          <AnswerCard answer={task.answer} photoLabel="Your photo" />
        )}
      </>
    ) : (
      <EmptyState
        icon={CircleAlert}
        title="This task has gone"
        message="Go back to see the challenge's tasks."
      />
    );

  return (
    <Screen title="Task">
      <QueryState query={query}>{renderClosed}</QueryState>
    </Screen>
  );
}
