// History's totals by day and by week, with what is still in the offline queue added on.
import { addDays, monthOf } from '@wellbeing/rules/days';
import { addTotals, NO_TOTALS, subtractTotals, totalsOf } from '@wellbeing/rules/totals';
import { useActivities } from '../../hooks/useActivities';
import { useQueued } from '../../hooks/useQueued';
import { useServerData } from '../../hooks/useServerData';

const totalsOn = (day, activities) => totalsOf(activities.filter((activity) => activity.day === day));

// How the queue changes each day. Only a day whose activities are all on the device can be worked out.
function usePendingChanges() {
  const { items, fetched, hasAllOf } = useActivities();
  const days = new Set(useQueued().flatMap(({ meta }) => [meta.activity?.day, meta.previous?.day]));
  return [...days]
    .filter((day) => day && hasAllOf(day))
    .map((day) => ({ day, ...subtractTotals(totalsOn(day, items), totalsOn(day, fetched)) }));
}

const sumWhere = (rows, matches, start = NO_TOTALS) =>
  rows.filter(({ day }) => matches(day)).reduce(addTotals, start);

// Stands in for a month that was never fetched, when the device has all of its activities.
function useDaysOnDevice(month) {
  const { data, fetched, hasAllOf } = useActivities();
  if (!data || !hasAllOf(`${month}-01`)) return undefined;
  const days = new Set(fetched.map(({ day }) => day));
  return [...days].map((day) => ({ day, ...totalsOn(day, fetched) }));
}

// `totals` is undefined until the month is known.
export function useMonthTotals(month) {
  const daysOnDevice = useDaysOnDevice(month);
  const days = useServerData(`/history/${month}`).data?.days ?? daysOnDevice;
  const rows = [...(days ?? []), ...usePendingChanges()];
  return {
    totals: days && sumWhere(rows, (day) => monthOf(day) === month),
    totalsOn: (wanted) => sumWhere(rows, (day) => day === wanted),
  };
}

export function useWeekTotals(lastDay) {
  const query = useServerData(`/history/weeks?to=${lastDay}`);
  const changes = usePendingChanges();
  const withChanges = ({ from, ...totals }) => ({
    from,
    ...sumWhere(changes, (day) => day >= from && day <= addDays(from, 6), totals),
  });
  return { ...query, data: query.data?.items.map(withChanges) };
}

// A Mind day may hold only an answer, which has no minutes.
export const pillarsIn = ({ bodyActivities, mindMinutes, answers, spiritEntries }) =>
  [bodyActivities > 0 && 'body', mindMinutes + answers > 0 && 'mind', spiritEntries > 0 && 'spirit'].filter(
    Boolean,
  );
