// The journal's writing page: three gratitudes and a reflection.
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import Notice from '../../../components/Notice';
import Restoring from '../../../components/Restoring';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { formatDate } from '../../../data/format';
import { confirmDiscard } from '../../../hooks/useLeaveGuard';
import { layout, space } from '../../../theme';
import DayChooser from '../../log/components/DayChooser';
import { useEntryWriting } from '../useEntryWriting';
import DeleteEntry from './DeleteEntry';

const PROMPTS = ['Something that went well', 'Someone who helped', 'A small pleasure'];

export default function EntryForm({ entry, refused, onDeleting }) {
  const { draft, fields, choosesDate, problems, busy, error, change, save } = useEntryWriting(entry, refused);

  if (!draft.isReady) {
    return (
      <Screen variant="flow" close title="Journal">
        <Restoring retry={draft.retry} />
      </Screen>
    );
  }

  const setGratitude = (index, text) =>
    change({ gratitudes: fields.gratitudes.map((old, at) => (at === index ? text : old)) });

  async function discardDraft() {
    if (await confirmDiscard({ title: 'Discard this draft?' })) draft.clear();
  }

  // Beside the button, since the fields may be scrolled out of view.
  const failure = error?.message ?? problems.reflection ?? problems.date;
  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      <Button variant="flow" title="Save entry" busy={busy} onPress={save} />
    </>
  );

  return (
    <Screen variant="flow" close title="Journal" footer={footer} contentStyle={styles.content}>
      <Heading
        variant="title"
        align="center"
        title={entry ? formatDate(entry.date, 'EEEE d MMMM') : 'What are you grateful for?'}
        subtitle={entry ? 'Only you can read this.' : 'One line is enough. Only you can read it.'}
      />
      {refused && <Notice tone="danger" title="This couldn't sync" message={refused.error.message} />}
      <Card>
        {fields.gratitudes.map((text, index) => (
          <TextField
            key={index}
            label={`Gratitude ${index + 1}`}
            placeholder={PROMPTS[index]}
            multiline
            compact
            value={text}
            onChangeText={(next) => setGratitude(index, next)}
          />
        ))}
      </Card>
      <Card>
        <TextField
          multiline
          label="Reflection"
          placeholder="What's on your mind?"
          value={fields.reflection}
          onChangeText={(reflection) => change({ reflection })}
        />
        {choosesDate && (
          <DayChooser value={fields.date} error={problems.date} onChange={(date) => change({ date })} />
        )}
      </Card>
      {draft.value && (
        <View style={layout.row}>
          <Text variant="caption" tone={draft.isKept ? undefined : 'danger'} style={layout.grow}>
            {draft.isKept ? 'Your draft is kept on this device.' : "This device couldn't keep a draft."}
          </Text>
          <Button small variant="plain" title="Discard draft" onPress={discardDraft} />
        </View>
      )}
      {entry && !refused && <DeleteEntry entry={entry} draft={draft} onDeleting={onDeleting} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
});
