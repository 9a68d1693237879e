// Minutes a week over the eight weeks up to a day. Spirit has no minutes, so it shows entries.
import { monthOf } from '@wellbeing/rules/days';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import QueryState from '../../../components/QueryState';
import Text from '../../../components/Text';
import { formatDate, formatNumber } from '../../../data/format';
import { useWeekTotals } from '../useTotals';

const MEASURES = {
  all: { title: 'Minutes a week', valueOf: (week) => week.bodyMinutes + week.mindMinutes },
  body: { title: 'Body minutes a week', valueOf: (week) => week.bodyMinutes },
  mind: { title: 'Mind minutes a week', valueOf: (week) => week.mindMinutes },
  spirit: { title: 'Spirit entries a week', valueOf: (week) => week.spiritEntries },
};

export default function WeeklyChart({ lastDay, pillar }) {
  const { title, valueOf } = MEASURES[pillar ?? 'all'];
  const query = useWeekTotals(lastDay);

  // A week is named by its Monday, with the month wherever that changes.
  function barOf(week, index, weeks) {
    const startsMonth = index === 0 || monthOf(weeks[index - 1].from) !== monthOf(week.from);
    return { label: formatDate(week.from, startsMonth ? 'd MMM' : 'd'), value: valueOf(week) };
  }

  if (!query.data) return <QueryState query={query} />;
  return (
    <Card>
      <Text variant="section">{title}</Text>
      <BarChart label={title} bars={query.data.map(barOf)} format={formatNumber} tone={pillar ?? 'brand'} />
      <Text variant="caption">Weeks start on Monday.</Text>
    </Card>
  );
}
