// The History tab: a month's totals, then its activities and everything before them.
import { localDay, monthOf } from '@wellbeing/rules/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { Calendar } from '../../components/icons';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { formatDate } from '../../data/format';
import { PILLAR_OPTIONS } from '../../data/pillarOptions';
import { PILLARS } from '../../data/pillars';
import { useActivities } from '../../hooks/useActivities';
import { space } from '../../theme';
import ActivityList from './components/ActivityList';
import MonthCalendar from './components/MonthCalendar';
import MonthCard from './components/MonthCard';
import ViewSwitch from './components/ViewSwitch';
import WeeklyChart from './components/WeeklyChart';
import { lastDayOf } from './months';
import { pillarsIn, useMonthTotals } from './useTotals';

const FILTERS = [{ value: null, label: 'All' }, ...PILLAR_OPTIONS.map(({ icon, ...option }) => option)];

function emptyTitle({ pillar, day, pastMonth }) {
  const subject = pillar ? `No ${PILLARS[pillar].name} activity` : 'Nothing logged';
  if (day) return `${subject} on ${formatDate(day, 'd MMMM')}`;
  return pastMonth ? `${subject} this far back` : `${subject} yet`;
}

export default function HistoryScreen({ navigation }) {
  const today = localDay(new Date());
  // Null follows the calendar, so a phone left open moves on to the new month.
  const [pastMonth, setPastMonth] = useState(null);
  const [day, setDay] = useState(null);
  const [pillar, setPillar] = useState(null);
  const [view, setView] = useState('list');
  const month = pastMonth ?? monthOf(today);
  const monthEnd = pastMonth && lastDayOf(pastMonth);
  const query = useActivities({ from: day, to: day ?? monthEnd, pillar });
  const { totals, totalsOn } = useMonthTotals(month);

  function showMonth(next) {
    setPastMonth(next < monthOf(today) ? next : null);
    setDay(null);
  }

  function showView(next) {
    setView(next);
    setDay(null);
  }

  const header = (
    <View style={styles.header}>
      <Heading variant="title" title="History" action={<ViewSwitch value={view} onChange={showView} />} />
      <MonthCard month={month} totals={totals} latestMonth={monthOf(today)} onChange={showMonth} />
      <ChipRow scroll label="Pillar" options={FILTERS} value={pillar} onChange={setPillar} />
      {view === 'calendar' && (
        <MonthCalendar
          month={month}
          today={today}
          pillarsOn={(shown) => pillarsIn(totalsOn(shown)).filter((one) => !pillar || one === pillar)}
          chosenDay={day}
          onChoose={setDay}
        />
      )}
      {view === 'chart' && <WeeklyChart lastDay={monthEnd ?? today} pillar={pillar} />}
      <QueryState query={query} />
    </View>
  );

  const empty = query.data && (
    <EmptyState
      icon={Calendar}
      title={emptyTitle({ pillar, day, pastMonth })}
      message="Even ten minutes counts."
      action={{ title: 'Log something', onPress: () => navigation.navigate('Log') }}
    />
  );

  return (
    <Screen variant="tab" scroll={false}>
      <ActivityList query={query} header={header} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
});
