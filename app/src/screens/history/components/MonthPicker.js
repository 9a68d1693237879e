// Jumps to any month up to the latest.
import { twoDigits } from '@wellbeing/rules/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import Dialog from '../../../components/Dialog';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import { ChevronLeft, ChevronRight } from '../../../components/icons';
import Text from '../../../components/Text';
import { formatDate } from '../../../data/format';
import { layout } from '../../../theme';

const yearOf = (month) => Number(month.slice(0, 4));
const monthsOf = (year) => Array.from({ length: 12 }, (_, index) => `${year}-${twoDigits(index + 1)}`);

export default function MonthPicker({ value, latest, onChange, onClose }) {
  const [year, setYear] = useState(yearOf(value));

  function choose(month) {
    onChange(month);
    onClose();
  }

  return (
    <Dialog title="Choose a month" onClose={onClose}>
      <View style={layout.row}>
        <IconButton icon={ChevronLeft} label="Previous year" onPress={() => setYear(year - 1)} />
        <Text variant="strong" align="center" aria-live="polite" style={layout.grow}>
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next year"
          disabled={year === yearOf(latest)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <Grid columns={3}>
        {monthsOf(year).map((month) => (
          <View key={month} style={month > latest && styles.future}>
            <Chip
              role="radio"
              label={formatDate(month, 'MMM')}
              selected={month === value}
              disabled={month > latest}
              onPress={() => choose(month)}
            />
          </View>
        ))}
      </Grid>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  future: { opacity: 0.35 },
});
