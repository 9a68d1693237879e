// Tells someone typing an entry that a watch or the GPS has logged the same kind of activity on that day.
import Notice from '../../../components/Notice';
import { amountOf, joinFacts } from '../../../data/activityText';
import { useActivitiesOn } from '../../../hooks/useActivities';
import { useUnits } from '../../../hooks/useUnits';
import { sourceOf } from '../../history/sources';

export default function AlreadyRecorded({ typeId, day }) {
  const units = useUnits();
  const recorded = useActivitiesOn(day).find((other) => other.typeId === typeId && other.source !== 'manual');
  if (!recorded) return null;

  return (
    <Notice
      tone="warning"
      title="One is already logged for this day"
      message={`${joinFacts(amountOf(recorded, units), sourceOf(recorded))}. Save only if this was another.`}
    />
  );
}
