// History's totals by day and by week, with what is still in the offline queue added on.
import { addDays, monthOf } from '@wellbeing/rules/days';
import { addTotals, NO_TOTALS, subtractTotals, totalsOf } from '@wellbeing/rules/totals';
import { useActivities } from '../../hooks/useActivities';
import { useQueued } from '../../hooks/useQueued';
import { useServerData } from '../../hooks/useServerData';

// How the queue changes each day. Only a day whose activities are all on the device can be worked out.
function usePendingChanges() {
  const { items, fetched, hasAllOf } = useActivities();
  const days = new Set(useQueued().flatMap(({ meta }) => [meta.activity?.day, meta.previous?.day]));
  const totalsOn = (day, activities) => totalsOf(activities.filter((activity) => activity.day === day));
  return [...days]
    .filter((day) => day && hasAllOf(day))
    .map((day) => ({ day, ...subtractTotals(totalsOn(day, items), totalsOn(day, fetched)) }));
}

const sumWhere = (rows, matches, start = NO_TOTALS) =>
  rows.filter(({ day }) => matches(day)).reduce(addTotals, start);

// `totals` is undefined until the month has been fetched.
export function useMonthTotals(month) {
  const { data } = useServerData(`/history/${month}`);
  const rows = [...(data?.days ?? []), ...usePendingChanges()];
  return {
    totals: data && sumWhere(rows, (day) => monthOf(day) === month),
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
