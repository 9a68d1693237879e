// Saves a finished GPS recording through the offline queue: the activity, then the route that waits for it.
import { activityType } from '@wellbeing/rules/catalogue';
import { instantAt, offsetOf } from '@wellbeing/rules/days';
import { activeMs, ranUntil } from '@wellbeing/rules/stopwatch';
import { measureTrack } from '@wellbeing/rules/track';
import { saveActivity } from './activities';
import { enqueue } from './queue';

export async function saveRecording({ recording, fixes }) {
  const { id, typeId, buddy, startedAt, watch } = recording;
  const now = Date.now();
  const { lines, distanceM } = measureTrack({ typeId, watch, fixes });
  const key = await saveActivity({
    id,
    typeId,
    buddy,
    startedAt,
    endedAt: instantAt(ranUntil(watch, now), offsetOf(startedAt)),
    durationSec: Math.floor(activeMs(watch, now) / 1000),
    distanceM,
    source: 'gps',
  });
  if (lines.length > 0) {
    const pauses = watch.pauses.filter((pause) => pause.to !== undefined);
    await enqueue({
      kind: 'route',
      label: `Route of ${activityType(typeId).name}`,
      method: 'POST',
      // The queue keeps a reply in AsyncStorage, which a whole route could overflow.
      path: '/routes?outlineOnly=true',
      file: { json: { activityId: id, points: lines.flat(), pauses } },
      dependsOn: key,
      refresh: ['/activities', '/routes'],
      meta: { activityId: id },
    });
  }
  return key;
}
