// The form's date: today, yesterday, or an earlier day from the platform's picker.
import { addDays, localDay } from '@wellbeing/rules/days';
import { LIMITS } from '@wellbeing/rules/limits';
import { useState } from 'react';
import DateField from '../../../components/DateField';
import Field from '../../../components/Field';
import SegmentedControl from '../../../components/SegmentedControl';

const EARLIER = 'earlier';

export default function DayChooser({ value, error, onChange }) {
  const today = localDay(new Date());
  const yesterday = addDays(today, -1);
  const oldest = addDays(today, -LIMITS.typedDaysBackOffered);
  const [askedForPicker, setAskedForPicker] = useState(false);
  const showsPicker = askedForPicker || (value !== today && value !== yesterday);

  function choose(choice) {
    if (choice === EARLIER && showsPicker) return;
    setAskedForPicker(choice === EARLIER);
    onChange(choice === EARLIER ? addDays(today, -2) : choice);
  }

  return (
    <Field label="When">
      <SegmentedControl
        label="When"
        options={[
          { value: today, label: 'Today' },
          { value: yesterday, label: 'Yesterday' },
          { value: EARLIER, label: 'Earlier' },
        ]}
        value={showsPicker ? EARLIER : value}
        onChange={choose}
      />
      {showsPicker && (
        <DateField
          label="Date"
          value={value}
          // An old entry that is being edited keeps its date in range.
          min={value && value < oldest ? value : oldest}
          max={today}
          error={error}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
