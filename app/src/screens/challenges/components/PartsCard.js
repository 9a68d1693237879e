// A challenge's parts: what each asks, and for someone who joined, what is done and what is left.
import { dailyPreview } from '@wellbeing/rules/challenges/editor';
import { amountText } from '@wellbeing/rules/challenges/parts';
import { lengthInDays } from '@wellbeing/rules/challenges/schedule';
import { addDays } from '@wellbeing/rules/days';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import IconTile from '../../../components/IconTile';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { joinFacts } from '../../../data/activityText';
import { formatNumber } from '../../../data/format';
import { layout, space } from '../../../theme';
import { PACE_PILLS, partsOf } from '../wording';

function whatIsLeft({ mine }, part) {
  const left = mine.left.find((each) => each.part === part);
  if (!left) return 'Target met';
  // No days remain once it has ended.
  if (left.perDay === null) return `${amountText(part, left.amount)} short`;
  return joinFacts(left.text, left.perDay > 1 && left.perDay < left.amount && `${left.perDay} a day`);
}

export default function PartsCard({ challenge }) {
  // Before the first day there is nothing to show but what it asks.
  const mine = challenge.phase !== 'upcoming' && challenge.mine;
  const parts = partsOf(challenge);
  const pace = PACE_PILLS[mine?.pace];

  // Someone who joins late has only the days that are left.
  const isLate = challenge.phase === 'running' && challenge.daysLeft < lengthInDays(challenge);
  const startsAt = isLate ? addDays(challenge.endsAt, 1 - challenge.daysLeft) : challenge.startsAt;

  function renderGoal({ part, goal }) {
    const preview = dailyPreview({ ...challenge, startsAt }).find((each) => each.part === part);
    return (
      <View style={layout.grow}>
        <Text variant="label">{amountText(part, goal)}</Text>
        {preview && (
          <Text variant="caption">
            About {preview.text}
            {isLate && ' from today'}
          </Text>
        )}
      </View>
    );
  }

  const renderProgress = ({ part, goal, name, tone }) => (
    <View style={styles.progress}>
      <View style={layout.row}>
        <Text variant="label" style={layout.grow}>
          {name} <Text variant="caption">{`${formatNumber(mine.done[part])} of ${formatNumber(goal)}`}</Text>
        </Text>
        <Text variant="label" tone={tone}>
          {mine.parts[part]}%
        </Text>
      </View>
      <ProgressBar label={`${name} part`} percent={mine.parts[part]} tone={tone} height={6} />
      <Text variant="caption">{whatIsLeft(challenge, part)}</Text>
    </View>
  );

  return (
    <Card style={styles.card}>
      <Heading title={mine ? 'Your targets' : 'What it asks'} action={pace && <Pill {...pace} />} />
      {parts.map((each) => (
        <View key={each.part} style={layout.row}>
          <IconTile icon={each.icon} tone={each.tone} size={44} />
          {mine ? renderProgress(each) : renderGoal(each)}
        </View>
      ))}
      {parts.length > 1 && (
        <Text variant="caption">Progress is the average of these {parts.length} parts.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  progress: { ...layout.grow, gap: space.xs },
});
