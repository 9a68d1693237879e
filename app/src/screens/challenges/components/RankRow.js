// One person or team on a leaderboard, with both of the numbers that rank it.
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatNumber } from '../../../data/format';
import { colors, layout, radius, space, tones } from '../../../theme';
import { useIsLargeText } from '../../../hooks/useRoom';
import { activeDaysText, captionOf, hasPlace, ownMark } from '../ranks';
import RankFrame from './RankFrame';

const MEDALS = { 1: tones.warning, 2: tones.neutral, 3: tones.body };
const LARGEST_COMPACT_SCALE = 1.3;

// A row that `isPinned` over the list stays short, so that it leaves the list room.
export default function RankRow({ row, isOwn, isPinned, name, caption = captionOf(row), onPress, style }) {
  const isStacked = useIsLargeText() && !isPinned;
  const medal = row.progress > 0 ? MEDALS[row.rank] : undefined;
  const scaling = isPinned && { maxFontSizeMultiplier: LARGEST_COMPACT_SCALE };
  return (
    <RankFrame
      row={row}
      isOwn={isOwn}
      caption={caption}
      onPress={onPress}
      style={[styles.row, isOwn && styles.own, style]}
    >
      <View style={[styles.rank, { backgroundColor: medal?.tint }]}>
        <Text variant="label" color={medal?.ink} maxFontSizeMultiplier={LARGEST_COMPACT_SCALE}>
          {hasPlace(row) ? formatNumber(row.rank) : '–'}
        </Text>
      </View>
      <View style={styles.entry}>
        <View style={!isStacked && styles.sideBySide}>
          <View style={!isStacked && layout.grow}>
            <Text variant="label" color={colors.text} {...scaling}>
              {name ?? row.name}
              {isOwn && !name && <Text tone="brand"> ({ownMark(row)})</Text>}
            </Text>
            {caption ? (
              <Text variant="caption" {...scaling}>
                {caption}
              </Text>
            ) : null}
          </View>
          <View style={isStacked ? layout.wrap : styles.score}>
            <Text variant="strong" tone="brand" {...scaling}>
              {row.progress}%
            </Text>
            <Text variant="tiny" {...scaling}>
              {activeDaysText(row.activeDays)}
            </Text>
          </View>
        </View>
        {!isPinned && (
          <View aria-hidden>
            <ProgressBar label={row.name} percent={row.progress} height={4} />
          </View>
        )}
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
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  own: { backgroundColor: tones.brand.tint },
  rank: { ...layout.centred, minWidth: 32, minHeight: 32, borderRadius: radius.pill },
  entry: { ...layout.grow, gap: space.xs },
  sideBySide: { ...layout.row, gap: space.sm },
  score: { alignItems: 'flex-end' },
});
