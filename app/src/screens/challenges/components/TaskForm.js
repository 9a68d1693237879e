// Answering a task, changing the answer or undoing it. All of it works offline.
import { useNavigation } from '@react-navigation/native';
import { ANSWER_KINDS, answerProblems } from '@wellbeing/rules/challenges/tasks';
import { LIMITS } from '@wellbeing/rules/limits';
import { useState } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import { Eye } from '../../../components/icons';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import { useOnline } from '../../../hooks/useOnline';
import { answerTask, undoTask } from '../../../services/taskAnswers';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';
import PhotoField from './PhotoField';
import TaskProblem from './TaskProblem';

const UNDO_QUESTION = {
  title: 'Undo this task?',
  message: 'Your answer is erased, and the task no longer counts.',
  confirmLabel: 'Undo',
  destructive: true,
};

function readersOf({ organiserName, mine }) {
  const reader = organiserName ? `${organiserName}, who runs this challenge,` : "Your organisation's admins";
  return `${reader} can see your answer${mine.private ? ', without your name' : ' and your name'}. Other colleagues can't.`;
}

export default function TaskForm({ challenge, task }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  // Only what was touched is held here, so the rest follows the saved answer as fresher copies arrive.
  const [edits, setEdits] = useState({});
  const [hasTried, setTried] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const saved = {
    text: task.answer?.text ?? '',
    photo: task.answer?.photoId ? { id: task.answer.photoId } : null,
  };
  const { text, photo } = { ...saved, ...edits };
  const allowLeaving = useLeaveGuard(
    text !== saved.text || Boolean(photo?.file) || photo?.id !== saved.photo?.id,
  );

  const { takesText, takesPhoto } = ANSWER_KINDS[task.answerKind];
  const problems = answerProblems(task.answerKind, { text, photoId: photo?.id ?? photo?.file.uri });
  const edit = (field) => (value) => setEdits((current) => ({ ...current, [field]: value }));

  async function finish(queueChange, doneMessage) {
    setSaving(true);
    try {
      await queueChange();
      allowLeaving();
      toast(isOnline ? doneMessage : 'Saved on this device. It will sync when you are back online.');
      navigation.popTo('ChallengeDetail', { id: challenge.id });
    } catch (error) {
      toast(error.message, { tone: 'danger' });
      setSaving(false);
    }
  }

  function save() {
    setTried(true);
    if (Object.keys(problems).length === 0) finish(() => answerTask(task, { text, photo }), 'Answer saved');
  }

  async function undo() {
    if (await confirm(UNDO_QUESTION)) await finish(() => undoTask(task), 'Task undone');
  }

  return (
    <Screen
      title="Task"
      footer={<Button title={task.answer ? 'Save changes' : 'Mark as done'} busy={isSaving} onPress={save} />}
    >
      <Heading title={task.prompt} subtitle={challenge.title} />
      <TaskProblem task={task} />
      <Notice icon={Eye} message={readersOf(challenge)} />
      {(takesText || takesPhoto) && (
        <Card>
          {takesText && (
            <TextField
              multiline
              label="Your answer"
              hint={takesPhoto && 'Words, a photo, or both'}
              limit={LIMITS.taskAnswerCharacters}
              value={text}
              error={hasTried && problems.text}
              onChangeText={edit('text')}
            />
          )}
          {takesPhoto && (
            <PhotoField value={photo} error={hasTried && problems.photoId} onChange={edit('photo')} />
          )}
        </Card>
      )}
      {task.answer && (
        <Button variant="destructive" title="Undo this task" disabled={isSaving} onPress={undo} />
      )}
    </Screen>
  );
}
