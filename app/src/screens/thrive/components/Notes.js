// A session's shared or private notes. If they change during an edit, both versions are shown and neither is lost.
import { joinNotes, THRIVE_LIMITS, wouldOverwrite } from '@wellbeing/rules/thrive';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Heading from '../../../components/Heading';
import Notice from '../../../components/Notice';
import Restoring from '../../../components/Restoring';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { formatNumber } from '../../../data/format';
import { useDraft } from '../../../hooks/useDraft';
import { confirmDiscard } from '../../../hooks/useLeaveGuard';
import { toast } from '../../../stores/toast';
import { layout } from '../../../theme';
import { useSessionEdit } from '../sessions';

const TOO_LONG = `Notes can be ${formatNumber(THRIVE_LIMITS.noteCharacters)} characters at most.`;

export default function Notes({ sessionId, field, title, audience, clash, saved }) {
  const draft = useDraft(`thrive/${sessionId}/${field}`);
  const edit = useSessionEdit(sessionId);
  const [isSaving, setSaving] = useState(false);
  if (!draft.isReady) return <Restoring retry={draft.retry} />;

  // A draft that says what is saved, or what was, holds nothing of the person's own.
  const isEdited = Boolean(draft.value) && ![saved, draft.value.was].includes(draft.value.text);
  const { text, was } = isEdited ? draft.value : { text: saved, was: saved };
  const hasClash = wouldOverwrite({ text, was }, saved);
  const isTooLong = text.length > THRIVE_LIMITS.noteCharacters;
  const failure = edit.error?.code === 'edit_conflict' ? null : edit.error?.message;

  async function save() {
    setSaving(true);
    if (await edit.run({ [field]: { text, was } })) {
      draft.clear();
      toast(`${title} saved`);
    }
    setSaving(false);
  }

  async function discard() {
    if (await confirmDiscard()) draft.clear();
  }

  const proceed = hasClash
    ? { title: 'Keep both', onPress: () => draft.keep({ text: joinNotes(saved, text), was: saved }) }
    : {
        title: 'Save',
        label: `Save ${title.toLowerCase()}`,
        busy: isSaving,
        disabled: isTooLong,
        onPress: save,
      };

  return (
    <Card>
      <Heading title={title} subtitle={audience} />
      <TextField
        multiline
        hideLabel
        label={title}
        readOnly={isSaving}
        value={text}
        hint={isEdited && 'Not saved yet.'}
        error={isTooLong ? TOO_LONG : isEdited && failure}
        onChangeText={(next) => draft.keep({ text: next, was })}
      />
      {hasClash && (
        <>
          <Notice tone="warning" message={`${clash} Keep both versions, then tidy up and save.`} />
          <Field label="The saved version">
            <Text selectable variant="reading">
              {saved || 'It is now empty.'}
            </Text>
          </Field>
        </>
      )}
      {isEdited && (
        <View style={layout.wrap}>
          <Button small style={layout.grow} {...proceed} />
          <Button small variant="plain" title="Discard my changes" onPress={discard} />
        </View>
      )}
    </Card>
  );
}
