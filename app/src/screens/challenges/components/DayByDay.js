// A person's progress at the end of each day, a week at a time, with what each day added.
import { useNavigation } from '@react-navigation/native';
import { lengthInDays } from '@wellbeing/rules/challenges/schedule';
import { addDays, daysBetween, localDay } from '@wellbeing/rules/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BarChart from '../../../components/BarChart';
import IconButton from '../../../components/IconButton';
import { ChevronLeft, ChevronRight, List } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { formatDate, formatDay } from '../../../data/format';
import { layout, space } from '../../../theme';
import { useLiveData } from '../hooks/useLiveData';
import { additionsText } from '../wording';

const WEEK = 7;

const daysOfWeek = ({ startsAt, endsAt }, week) =>
  Array.from({ length: WEEK }, (_, index) => addDays(startsAt, week * WEEK + index)).filter(
    (day) => day <= endsAt,
  );

export default function DayByDay({ challenge }) {
  const navigation = useNavigation();
  const { id, startsAt } = challenge;
  const history = useLiveData(`/challenges/${id}/days`).data?.items;
  const [weeksBack, setWeeksBack] = useState(0);

  const today = localDay(new Date());
  const weeks = Math.ceil(lengthInDays(challenge) / WEEK);
  const latestWeek = Math.min(weeks - 1, Math.floor(Math.max(0, daysBetween(startsAt, today)) / WEEK));
  const week = latestWeek - weeksBack;
  const days = daysOfWeek(challenge, week);
  const progressAt = (day) =>
    day > today ? 0 : (history.findLast((each) => each.day <= day)?.progress ?? 0);
  const additions = history?.filter(({ day }) => days.includes(day)).reverse();

  return (
    <Section title="Day by day">
      {history && (
        <View style={styles.week}>
          {weeks > 1 && (
            <View style={layout.row}>
              <IconButton
                icon={ChevronLeft}
                label="Earlier week"
                disabled={week === 0}
                onPress={() => setWeeksBack(weeksBack + 1)}
              />
              <Text variant="label" align="center" style={layout.grow}>
                Week {week + 1} of {weeks}
              </Text>
              <IconButton
                icon={ChevronRight}
                label="Later week"
                disabled={weeksBack === 0}
                onPress={() => setWeeksBack(weeksBack - 1)}
              />
            </View>
          )}
          <Text variant="caption" align="center">
            Your overall progress as each day ended
          </Text>
          <BarChart
            label="Progress"
            bars={days.map((day) => ({ label: formatDate(day, 'EEE'), value: progressAt(day) }))}
            format={(percent) => `${percent}%`}
            height={72}
          />
          {additions.length === 0 && <Text align="center">Nothing counted on these days.</Text>}
          {additions.map(({ day, added }) => (
            <View key={day} style={styles.day}>
              <Text variant="caption" weight="600">
                {formatDay(day)}
              </Text>
              <Text variant="caption" align="right" style={layout.grow}>
                {additionsText(added)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Row
        icon={List}
        title="What counted"
        hint="Each activity, with the reason"
        onPress={() => navigation.navigate('WhatCounted', { id })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.md, padding: space.lg },
  day: { ...layout.row, alignItems: 'flex-start' },
});
