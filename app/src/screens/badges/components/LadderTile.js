// One ladder: the highest badge earned, its date, and how far it is to the next.
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { joinFacts } from '../../../data/activityText';
import { formatDate, formatNumber } from '../../../data/format';
import { layout, radius, space } from '../../../theme';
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
  const rung = best ? `${name} · tier ${best.tier} of ${tiers.length}` : name;
  const title = best?.name ?? 'None yet';
  const detail = best ? formatDate(best.earnedAt) : `First up: ${next.name}`;
  const distance = distanceTo(next, reached);

  return (
    <Card
      label={joinFacts(rung, isNew && 'New', title, detail, distance)}
      style={styles.tile}
      onPress={onPress}
    >
      <View style={styles.top}>
        <IconTile round icon={icon} tone={tone} size={40} />
        {isNew && <Pill label="New" tone="warning" />}
      </View>
      <View style={styles.words}>
        <Text variant="caption" weight="600" tone={tone}>
          {rung}
        </Text>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar
          label={name}
          tone={tone}
          height={6}
          percent={next ? (reached * 100) / next.threshold : 100}
        />
      </View>
      <Text variant="caption" style={styles.distance}>
        {distance}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm, padding: space.lg, borderRadius: radius.tile },
  top: { ...layout.row, justifyContent: 'space-between' },
  words: { gap: 2 },
  distance: { flexGrow: 1 },
});
