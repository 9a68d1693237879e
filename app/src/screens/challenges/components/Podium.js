// The first three on a leaderboard. Those who share a place stand equally high.
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Text from '../../../components/Text';
import { colors, layout, radius, space, tones } from '../../../theme';
import { Crown } from '../icons';
import { activeDaysText, captionOf, isTeam, ordinal, PODIUM_PLACES } from '../ranks';
import RankFrame from './RankFrame';

const STEPS = {
  1: { height: 116, hue: colors.star, tint: tones.warning.tint },
  2: { height: 94, hue: colors.disabled, tint: tones.neutral.tint },
  3: { height: 76, hue: tones.body.bright[0], tint: tones.body.tint },
};
// First in the middle, while a screen reader still hears them in rank order.
const SHIFTS = ['33.333%', '-33.333%', 0];

export default function Podium({ rows, ownId, onOpen }) {
  const [third, fourth] = rows.slice(PODIUM_PLACES - 1);

  function renderPlace(row, index) {
    const step = STEPS[row.rank];
    const isOwn = row.id === ownId;
    return (
      <RankFrame
        key={row.id}
        row={row}
        isOwn={isOwn}
        onPress={onOpen && (() => onOpen(row))}
        style={[styles.place, { left: SHIFTS[index] }]}
      >
        {row.rank === 1 && <Crown size={20} color={tones.warning.ink} fill={colors.star} />}
        <Avatar name={row.name} size={row.rank === 1 ? 52 : 44} tone={isOwn ? 'spirit' : 'brand'} />
        <View style={styles.name}>
          <Text variant="label" align="center" numberOfLines={3}>
            {isOwn && !isTeam(row) ? 'You' : row.name}
          </Text>
          <Text variant="tiny" align="center" numberOfLines={2}>
            {captionOf(row)}
          </Text>
        </View>
        <View
          style={[
            styles.step,
            { minHeight: step.height, borderTopColor: step.hue, backgroundColor: step.tint },
          ]}
        >
          <Text variant="caption" weight="700" color={colors.text}>
            {ordinal(row.rank)}
          </Text>
          <Text variant="strong" weight="700" color={colors.heading}>
            {row.progress}%
          </Text>
          <Text variant="tiny" align="center" color={colors.text}>
            {activeDaysText(row.activeDays)}
          </Text>
        </View>
      </RankFrame>
    );
  }

  return (
    <View style={styles.podium}>
      <View style={styles.places}>{rows.slice(0, PODIUM_PLACES).map(renderPlace)}</View>
      {fourth?.rank === third.rank && (
        <Text variant="caption" align="center">
          {ordinal(third.rank)} place is shared with more below.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { gap: space.md, padding: space.md, paddingTop: space.lg },
  places: { flexDirection: 'row', alignItems: 'flex-end' },
  place: { ...layout.grow, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  name: { alignSelf: 'stretch' },
  step: {
    ...layout.centred,
    alignSelf: 'stretch',
    padding: space.xs,
    borderTopWidth: 4,
    borderRadius: radius.notice,
  },
});
