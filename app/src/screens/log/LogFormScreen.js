// Opens the activity form for a new entry, a repeat, an edit, or the correction of one that was refused.
import { activityType } from '@wellbeing/rules/catalogue';
import { localDay } from '@wellbeing/rules/days';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useActivity } from '../../hooks/useActivity';
import { useQueueResult } from '../../hooks/useQueueResult';
import ActivityForm from './components/ActivityForm';

const USUAL_DURATION_SEC = 30 * 60;

const newEntry = ({ typeId, durationSec, distanceM }) => ({
  id: randomUUID(),
  source: 'manual',
  typeId: activityType(typeId)?.pillar === 'body' ? typeId : 'other-workout',
  durationSec: Number(durationSec) || USUAL_DURATION_SEC,
  distanceM: Number(distanceM) || null,
  day: localDay(new Date()),
});

export default function LogFormScreen({ route: { params = {} } }) {
  const refused = useQueueResult(params.replaces)?.meta;
  const query = useActivity(params.activityId);
  // Fixed when the form opens: a save changes the queue and the cache under it.
  const [start, setStart] = useState(() => {
    if (refused) return { initial: refused.activity, saved: refused.previous, replaces: params.replaces };
    return params.activityId ? null : { initial: newEntry(params) };
  });
  if (!start && query.data) setStart({ initial: query.data, saved: query.data });

  if (start) return <ActivityForm {...start} />;
  return (
    <Screen title="Edit activity">
      <QueryState query={query} />
    </Screen>
  );
}
