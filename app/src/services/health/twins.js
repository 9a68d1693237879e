// Asks, once for each, whether a typed entry is the same workout as an import.
import { activityType } from '@wellbeing/rules/catalogue';
import { appName } from '@wellbeing/rules/healthApps';
import { formatDay, formatDuration } from '../../data/format';
import { confirm } from '../../stores/dialog';
import { deleteActivity } from '../activities';
import { api } from '../http';
import { queueChoice } from './uploads';

const questionAbout = ({ typed, imported }, place) => ({
  title: `You also typed this one${place}`,
  message:
    `${activityType(typed.typeId).name} · ${formatDay(typed.day)}\n` +
    `You typed ${formatDuration(typed.durationSec)}, and ${appName(imported.origin)} recorded ` +
    `${formatDuration(imported.durationSec)}. If they are the same workout, remove the typed one so that it counts once.`,
  confirmLabel: 'Remove the typed one',
  cancelLabel: 'Keep both',
});

// `isWanted()` turns false when the person who was being asked has signed out.
export async function askAboutTwins(isWanted) {
  const { items } = await api.get('/imports/twins');
  for (const [index, twin] of items.entries()) {
    if (!isWanted()) return;
    const remove = await confirm(
      questionAbout(twin, items.length > 1 ? ` (${index + 1} of ${items.length})` : ''),
    );
    if (!isWanted()) return;
    await queueChoice({
      label: 'Your answer about a typed workout',
      method: 'POST',
      path: `/imports/twins/${twin.typed.id}/asked`,
    });
    if (remove) await deleteActivity(twin.typed);
  }
}
