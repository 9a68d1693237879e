// The first three on a leaderboard. Those who share a place stand equally high.
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Gradient from '../../../components/Gradient';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, gradients, layout, radius, space, tones } from '../../../theme';
import { Crown } from '../icons';
import { activeDaysText, captionOf, isTeam, ordinal, spokenRow } from '../ranks';

export const PODIUM_PLACES = 3;

const STEPS = {
  1: { height: 104, colors: gradients.gold },
  2: { height: 86, colors: [colors.disabled, colors.track] },
  3: { height: 72, colors: [tones.body.bright[0], tones.body.tint] },
};
// First in the middle, while a screen reader still hears them in rank order.
const SHIFTS = ['33.333%', '-33.333%', 0];

// A podium of people who have done nothing yet would praise the alphabet.
export const hasPodium = (rows) =>
  rows.length >= PODIUM_PLACES && rows.slice(0, PODIUM_PLACES).every((row) => row.rank && row.progress > 0);

export default function Podium({ rows, ownId, onOpen }) {
  const Place = onOpen ? Touchable : View;
  const [third, fourth] = rows.slice(PODIUM_PLACES - 1);

  function renderPlace(row, index) {
    const step = STEPS[row.rank];
    const isOwn = row.id === ownId;
    return (
      <Place
        key={row.id}
        accessible
        role={onOpen ? 'button' : 'group'}
        aria-label={spokenRow(row, isOwn)}
        style={[styles.place, { left: SHIFTS[index] }]}
        {...(onOpen && { onPress: () => onOpen(row) })}
      >
        {row.rank === 1 && <Crown size={20} color={tones.warning.ink} fill={colors.star} />}
        <Avatar name={row.name} size={row.rank === 1 ? 52 : 44} tone={isOwn ? 'spirit' : 'brand'} />
        <View>
          <Text variant="label" align="center" numberOfLines={2}>
            {isOwn && !isTeam(row) ? 'You' : row.name}
          </Text>
          <Text variant="tiny" align="center" numberOfLines={2}>
            {captionOf(row)}
          </Text>
        </View>
        <Gradient colors={step.colors} direction="down" style={[styles.step, { minHeight: step.height }]}>
          <Text variant="caption" weight="700" color={colors.text}>
            {ordinal(row.rank)}
          </Text>
          <Text variant="strong" weight="700" color={colors.heading}>
            {row.progress}%
          </Text>
          <Text variant="tiny" align="center" color={colors.text}>
            {activeDaysText(row.activeDays)}
          </Text>
        </Gradient>
      </Place>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.places}>{rows.slice(0, PODIUM_PLACES).map(renderPlace)}</View>
      {fourth?.rank === third.rank && (
        <Text variant="caption" align="center">
          {ordinal(third.rank)} place is shared with more below.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: space.lg },
  places: { flexDirection: 'row', alignItems: 'flex-end' },
  place: { ...layout.grow, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  step: { ...layout.centred, alignSelf: 'stretch', padding: space.xs, borderRadius: radius.field },
});
