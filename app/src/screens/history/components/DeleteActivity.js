// Deletes an activity, or explains why it can't be and offers to erase just its route.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import { Trash2 } from '../../../components/icons';
import { formatNumber } from '../../../data/format';
import { useRouteEraser } from '../../../hooks/useRouteEraser';
import { deleteActivity, settleNow } from '../../../services/activities';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';

const TITLE = "This can't be deleted";

export default function DeleteActivity({ activity, onDeleting }) {
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const routeEraser = useRouteEraser(activity.id);

  async function explainFailure({ code, message }) {
    if (code !== 'negative_balance' || !activity.hasRoute) {
      await confirm({ title: TITLE, message, confirmLabel: 'OK', cancelLabel: null });
      return;
    }
    const erases = await confirm({
      title: TITLE,
      message: `${message} You can still erase its route and keep the rest.`,
      confirmLabel: 'Erase the route',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (erases) await routeEraser.erase();
  }

  async function remove() {
    const staysOut = activity.source === 'health' ? " It won't be imported again." : '';
    const isSure = await confirm({
      title: 'Delete this activity?',
      message: `Its ${formatNumber(activity.xp)} XP, its points and its challenge progress go with it.${staysOut}`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!isSure) return;
    setBusy(true);
    onDeleting(activity);
    try {
      const isApplied = await settleNow(await deleteActivity(activity));
      toast(isApplied ? 'Activity deleted' : 'Deleted on this device, and will sync');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setBusy(false);
      onDeleting(null);
      await explainFailure(error);
    }
  }

  return <Button variant="destructive" icon={Trash2} title="Delete activity" busy={busy} onPress={remove} />;
}
