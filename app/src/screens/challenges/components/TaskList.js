// A challenge's tasks. A plain one is ticked here; one that takes an answer opens its own screen.
import { useNavigation } from '@react-navigation/native';
import { ANSWER_KINDS } from '@wellbeing/rules/challenges/tasks';
import { CircleAlert, CircleCheck } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { joinFacts } from '../../../data/activityText';
import { answerTask, undoTask } from '../../../services/taskAnswers';
import { toast } from '../../../stores/toast';
import { colors } from '../../../theme';
import { takesAnswers, useTasks } from '../hooks/useTasks';
import { Circle } from '../icons';

const MARK_SIZE = 26;

function markOf({ problem, isDone }) {
  if (problem) return <CircleAlert size={MARK_SIZE} color={colors.danger} />;
  if (isDone) return <CircleCheck size={MARK_SIZE} color={colors.success} />;
  return <Circle size={MARK_SIZE} strokeWidth={1.5} color={colors.fieldBorder} />;
}

function hintOf({ problem, isDone, isPending, answerKind }) {
  if (problem) return "Couldn't sync. Open it to try again.";
  const toDo =
    answerKind === 'tick'
      ? 'Tick when done'
      : `Answer with ${ANSWER_KINDS[answerKind].label.toLowerCase().replace('photo', 'a photo')}`;
  return joinFacts(isDone ? 'Done' : toDo, isPending && 'Pending');
}

function footnoteOf({ phase, mine, canJoin }) {
  if (canJoin) return 'Join to do these.';
  if (mine && phase === 'upcoming') return 'Tasks open on the first day.';
  return mine && !mine.private && 'The organiser can see which of these you have done.';
}

const toggle = (task) =>
  (task.isDone ? undoTask(task) : answerTask(task)).catch(({ message }) =>
    toast(message, { tone: 'danger' }),
  );

export default function TaskList({ challenge }) {
  const navigation = useNavigation();
  const tasks = useTasks(challenge);
  if (tasks.length === 0) return null;

  function controlOf(task) {
    const isOpen = takesAnswers(challenge);
    if (task.answerKind === 'tick' && !task.problem) {
      return (
        isOpen && {
          role: 'checkbox',
          'aria-checked': task.isDone,
          trailing: false,
          onPress: () => toggle(task),
        }
      );
    }
    return (
      (isOpen || task.answer) && {
        onPress: () => navigation.navigate('Task', { id: challenge.id, taskId: task.id }),
      }
    );
  }

  return (
    <Section title="Tasks" footnote={footnoteOf(challenge)}>
      {tasks.map((task) => (
        <Row
          key={task.id}
          leading={markOf(task)}
          title={task.prompt}
          hint={hintOf(task)}
          {...controlOf(task)}
        />
      ))}
    </Section>
  );
}
