// The state of the activity form: its fields, their problems, the XP preview, and saving once.
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@wellbeing/rules/limits';
import { BODY_MINUTES_CAP } from '@wellbeing/rules/xp';
import { useRef, useState } from 'react';
import { formatMinutes } from '../../data/format';
import { useActivitiesOn } from '../../hooks/useActivities';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { useUnits } from '../../hooks/useUnits';
import { editActivity, saveActivity, settleNow } from '../../services/activities';
import { discardItem } from '../../services/queue';
import { confirm } from '../../stores/dialog';
import { toast } from '../../stores/toast';
import { changesFrom, fieldsOf, gainOf, holdsTypedText, readForm, typedMinutesWith } from './entryForm';

const confirmLongDay = (minutes) =>
  confirm({
    title: 'Are you sure?',
    message: `That makes ${formatMinutes(minutes)} of typed activity on one day. XP stops after ${formatMinutes(BODY_MINUTES_CAP)}, though every minute counts toward challenges.`,
    confirmLabel: 'Yes, save it',
    cancelLabel: 'Change it',
  });

// `initial` fills the fields. `saved` is the activity being edited, and `replaces` the key of a refused try.
export function useEntryForm({ initial, saved, replaces }) {
  const navigation = useNavigation();
  const units = useUnits();
  const [edits, setEdits] = useState({});
  const [status, setStatus] = useState({});
  const isSaving = useRef(false);
  const allowLeaving = useLeaveGuard(saved ? Object.keys(edits).length > 0 : holdsTypedText(edits));

  const fields = { ...fieldsOf(initial, units), ...edits };
  const sameDay = useActivitiesOn(fields.day);
  const read = () =>
    readForm(fields, {
      original: saved ?? initial,
      isSaved: Boolean(saved),
      units,
      sameDay,
      now: new Date(),
    });
  const { activity, problems } = read();

  async function saveNew({ id, typeId, startedAt, durationSec, distanceM, buddy }) {
    const distance = distanceM && { distanceM };
    const key = await saveActivity({
      id,
      typeId,
      startedAt,
      durationSec,
      ...distance,
      buddy,
      source: 'manual',
    });
    allowLeaving();
    navigation.replace('Summary', { key });
  }

  async function saveChanges(edited) {
    const changes = changesFrom(saved, edited);
    if (Object.keys(changes).length > 0) {
      const isApplied = await settleNow(await editActivity(saved, changes, { replaces }));
      toast(isApplied ? 'Changes saved' : 'Changes saved on this device, and will sync');
    } else if (replaces) {
      await discardItem(replaces);
    }
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function needsSecondThoughts(entry) {
    const minutes = typedMinutesWith(entry, sameDay);
    const isLonger = entry.day !== saved?.day || entry.durationSec > saved.durationSec;
    return isLonger && minutes > LIMITS.typedMinutesBeforeAsking && !(await confirmLongDay(minutes));
  }

  async function submit() {
    // State would change too late to stop the second tap of a double tap.
    if (isSaving.current) return;
    const latest = read();
    if (Object.keys(latest.problems).length > 0) return setStatus({ tried: true });
    isSaving.current = true;
    setStatus({ tried: true, busy: true });
    let failure;
    try {
      if (!(await needsSecondThoughts(latest.activity)))
        return await (saved ? saveChanges : saveNew)(latest.activity);
    } catch (error) {
      failure = error.message;
    }
    isSaving.current = false;
    setStatus({ tried: true, failure });
  }

  return {
    fields,
    change: (field) => (value) => setEdits((earlier) => ({ ...earlier, [field]: value })),
    activity,
    isValid: (field) => !problems[field],
    // Half-typed text isn't wrong yet, so problems show only after a try at saving.
    errors: status.tried ? problems : {},
    gain: problems.durationSec || problems.startedAt ? null : gainOf(activity, sameDay),
    busy: status.busy,
    failure: status.failure,
    submit,
  };
}
