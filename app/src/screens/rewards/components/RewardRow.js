// One reward, with the button that redeems it or the reason why it can't be had yet.
import { obstacleTo } from '@wellbeing/rules/rewards';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { joinFacts } from '../../../data/activityText';
import { formatNumber, plural } from '../../../data/format';
import { useRedeem } from '../useRedeem';

export default function RewardRow({ reward, points, onRedeemed }) {
  const { title, cost, stock } = reward;
  const { redeem, busy } = useRedeem(reward, onRedeemed);
  const obstacle = obstacleTo(reward, points);
  const reason = obstacle === 'out_of_stock' ? 'None left' : `${formatNumber(cost - points)} to go`;

  return (
    <Row
      title={title}
      hint={joinFacts(plural(cost, 'point'), stock > 0 && `${formatNumber(stock)} left`)}
      trailing={
        obstacle && !busy ? (
          <Pill label={reason} style={styles.reason} />
        ) : (
          <Button
            small
            variant="secondary"
            title="Redeem"
            label={`Redeem ${title}`}
            busy={busy}
            onPress={redeem}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  reason: { alignSelf: 'center' },
});
