// One person or team on a leaderboard, with both of the numbers that rank it.
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { formatNumber } from '../../../data/format';
import { colors, layout, radius, space, tones } from '../../../theme';
import { activeDaysText, captionOf, isTeam } from '../ranks';
import RankFrame from './RankFrame';

const MEDALS = { 1: tones.warning, 2: tones.neutral, 3: tones.body };

export default function RankRow({ row, isOwn, name, caption = captionOf(row), onPress, style }) {
  const medal = row.progress > 0 ? MEDALS[row.rank] : undefined;
  return (
    <RankFrame
      row={row}
      isOwn={isOwn}
      caption={caption}
      onPress={onPress}
      style={[styles.row, isOwn && styles.own, style]}
    >
      <View style={[styles.rank, { backgroundColor: medal?.tint }]}>
        <Text variant="label" color={medal?.ink}>
          {row.rank ? formatNumber(row.rank) : '–'}
        </Text>
      </View>
      <View style={layout.grow}>
        <Text variant="label" color={colors.text}>
          {name ?? row.name}
          {isOwn && !name && <Text tone="brand"> ({isTeam(row) ? 'your team' : 'you'})</Text>}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <View style={styles.score}>
        <Text variant="strong" tone="brand">
          {row.progress}%
        </Text>
        <Text variant="tiny">{activeDaysText(row.activeDays)}</Text>
      </View>
    </RankFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    minHeight: 60,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  own: { backgroundColor: tones.brand.tint },
  rank: { ...layout.centred, minWidth: 32, minHeight: 32, borderRadius: radius.pill },
  score: { alignItems: 'flex-end' },
});
