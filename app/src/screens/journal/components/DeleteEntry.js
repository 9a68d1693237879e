// Deletes a journal entry or, when its points are already spent, offers to erase just its words.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import { Trash2 } from '../../../components/icons';
import { useServerAction } from '../../../hooks/useServerAction';
import { settleNow } from '../../../services/activities';
import { deleteEntry, JOURNAL } from '../../../services/journal';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';

const askFirst = (question) => confirm({ cancelLabel: 'Keep it', destructive: true, ...question });

export default function DeleteEntry({ entry, draft, onDeleting }) {
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const eraser = useServerAction(() => ({ method: 'DELETE', path: `${JOURNAL}/${entry.id}/text` }), {
    refresh: [JOURNAL],
  });

  function leave(message) {
    draft.allowLeaving();
    draft.clear();
    toast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function offerErasing(reason) {
    const erases = await askFirst({
      title: "This can't be deleted",
      message: `${reason} You can still erase its words for good.`,
      confirmLabel: 'Erase the words',
    });
    if (!erases) return;
    const { ok, error } = await eraser.run();
    if (ok) leave('Words erased');
    else toast(error.message, { tone: 'danger' });
  }

  async function remove() {
    const isSure = await askFirst({
      title: 'Delete this entry?',
      message: 'Its words go for good, with any XP and points that it earned.',
      confirmLabel: 'Delete',
    });
    if (!isSure) return;
    setBusy(true);
    onDeleting(entry);
    try {
      const isApplied = await settleNow(await deleteEntry(entry));
      leave(isApplied ? 'Entry deleted' : 'Deleted on this device, and will sync');
    } catch (error) {
      setBusy(false);
      onDeleting(null);
      if (error.code === 'negative_balance') await offerErasing(error.message);
      else toast(error.message, { tone: 'danger' });
    }
  }

  return (
    <Button
      variant="destructive"
      icon={Trash2}
      title="Delete entry"
      busy={busy || eraser.busy}
      onPress={remove}
    />
  );
}
