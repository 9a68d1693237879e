// One ladder: the highest badge earned, its date, and how far it is to the next.
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatDate, formatNumber } from '../../../data/format';
import { radius, space } from '../../../theme';
import { LOOKS } from '../looks';

function distanceTo(next, reached) {
  if (!next) return 'Every tier earned';
  if (next.ladder === 'level') return `Level ${reached}, next at ${next.threshold}`;
  return `${formatNumber(reached)} of ${next.description}`;
}

export default function LadderTile({ ladder, tiers, reached, isNew, onPress }) {
  const { name, icon, tone } = LOOKS[ladder];
  const best = tiers.findLast((badge) => badge.earnedAt);
  const next = tiers.find((badge) => !badge.earnedAt);
  const percent = next ? (reached * 100) / next.threshold : 100;

  return (
    <Card style={styles.tile} onPress={onPress}>
      <IconTile round icon={icon} tone={tone} size={40} />
      <View style={styles.words}>
        <Text variant="caption" weight="600" tone={tone}>
          {best ? `${name} · tier ${best.tier} of ${tiers.length}` : name}
        </Text>
        <Text variant="strong">{best?.name ?? 'None yet'}</Text>
        <Text variant="caption">{best ? formatDate(best.earnedAt) : `Next: ${next.name}`}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={name} tone={tone} height={6} percent={percent} />
      </View>
      <Text variant="caption">{distanceTo(next, reached)}</Text>
      {isNew && <Pill label="New" tone="warning" style={styles.corner} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm, padding: space.lg, borderRadius: radius.tile },
  words: { gap: 2 },
  corner: { position: 'absolute', top: space.lg, right: space.lg },
});
