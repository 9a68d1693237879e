// One of the person's redemptions, and where its points are.
import { StyleSheet } from 'react-native';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { joinFacts } from '../../../data/activityText';
import { formatDay, plural } from '../../../data/format';

const STATUSES = {
  pending: { label: 'Pending', tone: 'warning', points: 'held' },
  approved: { label: 'Approved', tone: 'brand', points: 'spent' },
  fulfilled: { label: 'Fulfilled', tone: 'success', points: 'spent' },
  rejected: { label: 'Rejected', tone: 'neutral', points: 'returned' },
};

export default function RedemptionRow({ redemption: { rewardTitle, cost, status, createdAt } }) {
  const { label, tone, points } = STATUSES[status];
  return (
    <Row
      title={rewardTitle}
      hint={joinFacts(formatDay(createdAt), `${plural(cost, 'point')} ${points}`)}
      trailing={<Pill label={label} tone={tone} style={styles.status} />}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center' },
});
