// A session's date and time as form fields, in this device's time zone.
import { localDay, localInstant } from '@wellbeing/rules/days';
import { schedulableDays, scheduleProblems } from '@wellbeing/rules/thrive';
import { useState } from 'react';
import { formatTime, toDate } from '../../data/format';

// `read()` gives the instant, or null after putting the problem beside its field.
export function useSessionTime(initial) {
  const [day, setDay] = useState(() => localDay(toDate(initial)));
  const [time, setTime] = useState(() => formatTime(initial));
  const [hasTried, setTried] = useState(false);
  const today = localDay(new Date());
  const dayProblem = scheduleProblems(day, today).scheduledAt;
  const timeProblem = time ? undefined : 'Choose a time.';

  function read() {
    setTried(true);
    return dayProblem || timeProblem ? null : localInstant(toDate(`${day}T${time}`));
  }

  return {
    read,
    dateField: {
      label: 'Date',
      value: day,
      onChange: setDay,
      error: hasTried && dayProblem,
      ...schedulableDays(today),
    },
    timeField: { label: 'Time', value: time, onChange: setTime, error: hasTried && timeProblem },
  };
}
