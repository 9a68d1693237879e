// A session's agenda or actions, changed an item at a time.
import { THRIVE_LIMITS } from '@wellbeing/rules/thrive';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import IconButton from '../../../components/IconButton';
import { Plus, X } from '../../../components/icons';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { useDraft } from '../../../hooks/useDraft';
import { confirm } from '../../../stores/dialog';
import { colors, layout, space } from '../../../theme';
import { useSessionEdit } from '../sessions';

const TOO_LONG = `Keep it to ${THRIVE_LIMITS.itemCharacters} characters.`;

export default function ItemList({ sessionId, field, title, noun, empty, items, isEditable }) {
  const draft = useDraft(`thrive/${sessionId}/${field}`);
  const edit = useSessionEdit(sessionId);
  const [isAdding, setAdding] = useState(false);
  const typed = draft.value ?? '';
  const item = typed.trim();
  const isTooLong = item.length > THRIVE_LIMITS.itemCharacters;

  async function add() {
    if (!item || isTooLong || isAdding) return;
    setAdding(true);
    if (await edit.run({ [field]: { add: [item] } })) draft.clear();
    setAdding(false);
  }

  async function remove(text) {
    const question = { title: `Remove this ${noun} for both of you?`, message: text, confirmLabel: 'Remove' };
    if (await confirm({ ...question, destructive: true })) await edit.run({ [field]: { remove: [text] } });
  }

  return (
    <Card>
      <Heading title={title} subtitle={items.length === 0 && empty} />
      {items.length > 0 && (
        <View role="list" aria-label={title} style={styles.list}>
          {items.map((text, index) => (
            <View key={text} role="listitem" style={layout.row}>
              <Text variant="label" tone="brand">
                {index + 1}
              </Text>
              <Text variant="reading" style={layout.grow}>
                {text}
              </Text>
              {isEditable && (
                <IconButton
                  icon={X}
                  color={colors.hint}
                  label={`Remove ${text}`}
                  onPress={() => remove(text)}
                />
              )}
            </View>
          ))}
        </View>
      )}
      {isEditable && (
        <TextField
          hideLabel
          label={`New ${noun}`}
          placeholder={`Add an ${noun}`}
          returnKeyType="done"
          submitBehavior="submit"
          readOnly={isAdding}
          value={typed}
          error={isTooLong ? TOO_LONG : edit.error?.message}
          boxStyle={styles.box}
          trailing={
            <IconButton
              icon={Plus}
              color={colors.brand}
              label={`Add ${noun}`}
              disabled={!item || isAdding}
              onPress={add}
            />
          }
          onChangeText={draft.keep}
          onSubmitEditing={add}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  box: { paddingRight: 0 },
});
