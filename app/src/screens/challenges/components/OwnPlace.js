// Pinned under a leaderboard: the person's own row, or their team's, or why they have none, or Join.
import { hasEnded } from '@wellbeing/rules/challenges/schedule';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { ChevronUp } from '../../../components/icons';
import Text from '../../../components/Text';
import { colors, layout, radius, space, tones } from '../../../theme';
import { LocateFixed } from '../icons';
import { gapText } from '../ranks';
import JoinButton from './JoinButton';
import RankRow from './RankRow';

function absenceOf({ mine, phase }, view) {
  if (mine?.private) return "You're taking part privately, so you're on no board.";
  if (mine)
    return view === 'team' ? "You don't count for a team in this challenge." : "You're not on this board.";
  return hasEnded(phase) ? "You didn't take part in this one." : "You aren't taking part in this one.";
}

export default function OwnPlace({ challenge, view, row, isNearby, onNearby }) {
  if (challenge.canJoin) return <JoinButton challenge={challenge} />;
  if (challenge.phase === 'upcoming') return <Text align="center">Ranks appear on the first day.</Text>;
  if (!row) return <Text align="center">{absenceOf(challenge, view)}</Text>;
  return (
    <View testID="own-place" style={styles.place}>
      <RankRow
        isOwn
        isPinned
        row={row}
        name={view === 'team' ? 'Your team' : 'You'}
        caption={gapText(row)}
        style={styles.row}
      />
      <IconButton
        icon={isNearby ? ChevronUp : LocateFixed}
        label={isNearby ? 'Back to the top' : 'Show my neighbours'}
        color={colors.brand}
        background={tones.brand.tint}
        onPress={() => onNearby(!isNearby)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...layout.row, gap: space.sm },
  row: {
    ...layout.grow,
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
