// One change that couldn't sync: what it was, why, and what can be done about it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Pencil, RefreshCw, Trash2 } from '../../../components/icons';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { formatMoment } from '../../../data/format';
import { discardItem, retryItem } from '../../../services/queue';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';
import { layout, space } from '../../../theme';

const reportFailure = () => toast("This device couldn't save that. Try again.", { tone: 'danger' });

export default function ProblemCard({ item, waiting }) {
  const navigation = useNavigation();
  const { key, label, savedAt, error, meta } = item;
  const waitingLabels = waiting.map((other) => other.label).join(', ');
  const reasons = new Set([error.message, ...Object.values(error.fields ?? {})]);
  // Otherwise the server may have it after all, and would take a corrected copy for a repeat.
  const isUnsaved = error.refused || error.code === 'too_large';

  async function discard() {
    const what = waitingLabels ? `${label}, ${waitingLabels}` : label;
    const confirmed = await confirm({
      title: 'Discard this change?',
      message: `${what} will be removed from this device and never sent.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (confirmed) await discardItem(key).catch(reportFailure);
  }

  return (
    <Card>
      <View>
        <Text variant="strong">{label}</Text>
        {savedAt && <Text variant="caption">Saved {formatMoment(savedAt)}</Text>}
      </View>
      {meta.detail ? <Text selectable>{meta.detail}</Text> : null}
      <Notice tone="danger" message={[...reasons].join('\n')} />
      {waitingLabels ? <Text variant="caption">Waiting for this: {waitingLabels}</Text> : null}
      <View style={styles.actions}>
        {meta.edit && isUnsaved && (
          <Button
            small
            variant="secondary"
            icon={Pencil}
            title="Edit"
            label={`Edit ${label}`}
            onPress={() => navigation.navigate(meta.edit.screen, { ...meta.edit.params, replaces: key })}
          />
        )}
        {item.path && (
          <Button
            small
            variant="secondary"
            icon={RefreshCw}
            title="Retry"
            label={`Retry ${label}`}
            onPress={() => retryItem(key).catch(reportFailure)}
          />
        )}
        <Button
          small
          variant="destructive"
          icon={Trash2}
          title="Discard"
          label={`Discard ${label}`}
          onPress={discard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { ...layout.wrap, gap: space.sm },
});
