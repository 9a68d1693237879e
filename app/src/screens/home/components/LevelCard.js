// Level, XP toward the next one, points and streak. XP that hasn't reached the server shows as pending.
import { levelProgress, xpForLevel } from '@wellbeing/rules/xp';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import { Clock, Flame, Star, Zap } from '../../../components/icons';
import IconTile from '../../../components/IconTile';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatNumber, plural } from '../../../data/format';
import { usePendingXp } from '../../../hooks/usePendingXp';
import { useIsLargeText } from '../../../hooks/useRoom';
import { layout, radius } from '../../../theme';
import Tally from './Tally';

export default function LevelCard({ me }) {
  const pendingXp = usePendingXp();
  const isLarge = useIsLargeText();
  const { level, fraction, xpToNext } = levelProgress(me.xp);
  const levelSpan = xpForLevel(level + 1) - xpForLevel(level);

  return (
    <Card style={styles.card}>
      <View style={styles.ends}>
        <View style={layout.row}>
          {!isLarge && <IconTile icon={Zap} size={40} />}
          <Text variant="section">{`Level ${level}`}</Text>
        </View>
        <Text variant="number" tone="brand">
          {formatNumber(me.xp)}
          <Text variant="label" tone="brand" style={styles.unit}>
            {' XP'}
          </Text>
        </Text>
      </View>
      <ProgressBar
        label={`Progress to level ${level + 1}`}
        percent={fraction * 100}
        pendingPercent={(pendingXp / levelSpan) * 100}
      />
      <View style={styles.ends}>
        <Text variant="caption">{`${formatNumber(xpToNext)} XP to level ${level + 1}`}</Text>
        {pendingXp !== 0 && (
          <Pill
            icon={Clock}
            tone="warning"
            label={`${pendingXp > 0 ? '+' : '−'}${formatNumber(Math.abs(pendingXp))} XP pending`}
          />
        )}
      </View>
      <View style={styles.tallies}>
        <Tally icon={Star} tone="brand" text={plural(me.points, 'point')} />
        <Tally icon={Flame} tone="body" text={me.streak > 0 ? `${me.streak}-day streak` : 'No streak yet'} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.large },
  ends: { ...layout.wrap, justifyContent: 'space-between' },
  unit: { letterSpacing: 0 },
  tallies: { ...layout.wrap, alignItems: 'stretch' },
});
