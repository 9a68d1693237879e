// Draws the question that `confirm()` is asking.
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { addHost, answerQuestion, useDialogs } from '../stores/dialog';
import { space } from '../theme';
import Button from './Button';
import DialogFrame from './DialogFrame';
import Scroller from './Scroller';
import Text from './Text';

export default function ConfirmHost() {
  const id = useId();
  const question = useDialogs(({ questions, hosts }) => (hosts.at(-1) === id ? questions[0] : undefined));
  useEffect(() => addHost(id), [id]);
  if (!question) return null;

  const { title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', destructive } = question;
  const cancel = () => answerQuestion(false);
  return (
    <DialogFrame label={title} onClose={cancel}>
      <Scroller contentContainerStyle={styles.content}>
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? <Text align="center">{message}</Text> : null}
        <View style={styles.buttons}>
          <Button
            title={confirmLabel}
            tone={destructive ? 'danger' : 'brand'}
            onPress={() => answerQuestion(true)}
          />
          {cancelLabel && <Button title={cancelLabel} variant="plain" tone="neutral" onPress={cancel} />}
        </View>
      </Scroller>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.xxl, paddingBottom: space.lg },
  buttons: { gap: space.xs, marginTop: space.md },
});
