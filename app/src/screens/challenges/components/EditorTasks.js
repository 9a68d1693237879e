// The editor's tasks, each a prompt and the kind of answer that it takes.
import { ANSWER_KINDS } from '@wellbeing/rules/challenges/tasks';
import { LIMITS } from '@wellbeing/rules/limits';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Heading from '../../../components/Heading';
import IconButton from '../../../components/IconButton';
import { Plus, Trash2 } from '../../../components/icons';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { confirmDiscard } from '../../../hooks/useLeaveGuard';
import { colors, space } from '../../../theme';
import { taskValues } from '../editorForm';
import FixedField from './FixedField';

const KINDS = Object.entries(ANSWER_KINDS).map(([value, { label }]) => ({ value, label }));

export default function EditorTasks({ values: { tasks }, problems, change, isLocked }) {
  if (isLocked && tasks.length === 0) return null;

  const add = () => change({ tasks: [...tasks, taskValues({ prompt: '', answerKind: 'tick' })] });
  const edit = (task, fields) =>
    change({ tasks: tasks.map((each) => (each === task ? { ...task, ...fields } : each)) });

  async function remove(task) {
    const question = { title: 'Remove this task?', message: task.prompt, confirmLabel: 'Remove' };
    if (task.prompt.trim() && !(await confirmDiscard(question))) return;
    change({ tasks: tasks.filter((each) => each !== task) });
  }

  function renderTask(task, index) {
    const number = index + 1;
    if (isLocked) return <FixedField key={task.key} label={`Task ${number}`} value={task.prompt} />;
    return (
      <View key={task.key} style={styles.task}>
        <TextField
          multiline
          label={`Task ${number}`}
          placeholder="Something to do or to answer"
          value={task.prompt}
          error={problems[`tasks.${index}.prompt`]}
          boxStyle={styles.box}
          trailing={<IconButton icon={Trash2} label={`Remove task ${number}`} onPress={() => remove(task)} />}
          onChangeText={(prompt) => edit(task, { prompt })}
        />
        <SegmentedControl
          label={`Answer to task ${number}`}
          options={KINDS}
          value={task.answerKind}
          onChange={(answerKind) => edit(task, { answerKind })}
        />
      </View>
    );
  }

  return (
    <Card>
      <Heading title="Tasks" subtitle="Together they make one part. The organiser reads the answers." />
      {problems.tasks && <Field error={problems.tasks} />}
      {tasks.map(renderTask)}
      {!isLocked && tasks.length < LIMITS.tasksPerChallenge && (
        <Button small variant="secondary" icon={Plus} title="Add a task" onPress={add} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  task: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  box: { alignItems: 'flex-start', paddingRight: space.xs },
});
