// The editor's form. Whatever goes wrong, what was typed stays.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { Lock } from '../../../components/icons';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import useLeaveGuard, { confirmDiscard } from '../../../hooks/useLeaveGuard';
import { toast } from '../../../stores/toast';
import { layout } from '../../../theme';
import { useEditor } from '../hooks/useEditor';
import EditorBasics from './EditorBasics';
import EditorTargets from './EditorTargets';
import EditorTasks from './EditorTasks';

function withTaskNumber([field, message]) {
  const [list, index] = field.split('.');
  return list === 'tasks' && index ? `Task ${Number(index) + 1}: ${message}` : message;
}

// The field at fault may be scrolled out of sight, so the first problem is repeated by the buttons.
function summaryOf({ problems, refusal }) {
  const messages = Object.entries(problems).map(withTaskNumber);
  if (messages.length > 1) return `${messages[0]} (${messages.length - 1} more to fix)`;
  return messages[0] ?? refusal?.message;
}

export default function EditorForm({ title, start, saved, onRestart }) {
  const navigation = useNavigation();
  const editor = useEditor(start, saved);
  const allowLeaving = useLeaveGuard(editor.isDirty);
  const isPublished = Boolean(saved) && saved.phase !== 'draft';
  const summary = summaryOf(editor);

  async function restart() {
    if (!editor.isDirty || (await confirmDiscard())) onRestart();
  }

  async function save(status, doneMessage) {
    if (editor.savingAs) return;
    const challenge = await editor.save(status);
    if (!challenge) return;
    allowLeaving();
    toast(doneMessage);
    if (saved) navigation.popTo('ChallengeDetail', { id: challenge.id });
    else navigation.replace('ChallengeDetail', { id: challenge.id });
  }

  const saving = (status, doneMessage) => ({
    busy: editor.savingAs === status,
    style: layout.grow,
    onPress: () => save(status, doneMessage),
  });

  const undo = editor.undoLockedChanges && { title: 'Undo those changes', onPress: editor.undoLockedChanges };
  const footer = (
    <>
      {summary && <Notice tone="danger" title="Not saved" message={summary} action={undo} />}
      <View style={layout.row}>
        {isPublished ? (
          <Button title="Save changes" {...saving('active', 'Changes saved')} />
        ) : (
          <>
            <Button variant="secondary" title="Save draft" {...saving('draft', 'Draft saved')} />
            <Button title="Publish" {...saving('active', 'Challenge published')} />
          </>
        )}
      </View>
    </>
  );

  return (
    <Screen title={title} footer={footer} onBack={onRestart ? restart : undefined}>
      {editor.isLocked && (
        <Notice
          icon={Lock}
          title="Under way"
          message="People have joined, so only the title, the description and a later last day can change."
        />
      )}
      <EditorBasics {...editor} />
      <EditorTargets {...editor} />
      <EditorTasks {...editor} />
    </Screen>
  );
}
