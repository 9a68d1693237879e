// Where a session stands.
import { localDay } from '@wellbeing/rules/days';
import { StyleSheet } from 'react-native';
import Pill from '../../../components/Pill';
import { toDate } from '../../../data/format';

function statusOf({ status, scheduledAt }) {
  if (status === 'done') return { label: 'Completed', tone: 'success' };
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'neutral' };
  const isOverdue = localDay(toDate(scheduledAt)) < localDay(new Date());
  return isOverdue ? { label: 'Still open', tone: 'warning' } : { label: 'Scheduled', tone: 'brand' };
}

export default function StatusPill({ session }) {
  return <Pill {...statusOf(session)} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
