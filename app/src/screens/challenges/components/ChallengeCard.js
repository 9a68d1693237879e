// One challenge in a list: the person's progress once they have joined, and its targets until then.
import { amountText } from '@wellbeing/rules/challenges/parts';
import { StyleSheet, View } from 'react-native';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatDayRange, plural } from '../../../data/format';
import { layout } from '../../../theme';
import { lookOf, PACE_PILLS, partsOf } from '../wording';
import CardFrame from './CardFrame';

function whatIsLeft([first, ...others]) {
  return others.length > 0 ? `${first.text}, and ${plural(others.length, 'other part')}` : first?.text;
}

const renderTarget = ({ part, goal, tone, icon }) => (
  <Pill key={part} tone={tone} icon={icon} label={amountText(part, goal)} />
);

export default function ChallengeCard({ challenge, style }) {
  const { title, phase, mine, startsAt, endsAt } = challenge;
  if (!mine || phase === 'upcoming') {
    return (
      <CardFrame challenge={challenge} style={style}>
        <View style={layout.wrap}>{partsOf(challenge).map(renderTarget)}</View>
      </CardFrame>
    );
  }

  const { tone } = lookOf(challenge);
  const pace = PACE_PILLS[mine.pace];
  const nextStep = phase === 'running' && whatIsLeft(mine.left);
  return (
    <CardFrame challenge={challenge} style={style}>
      <View style={layout.row}>
        <View aria-hidden style={layout.grow}>
          <ProgressBar label={title} percent={mine.progress} tone={tone} />
        </View>
        <Text variant="strong" tone={tone}>
          {mine.progress}%
        </Text>
      </View>
      <View style={layout.wrap}>
        <Text variant="caption" style={styles.next}>
          {nextStep || formatDayRange(startsAt, endsAt)}
        </Text>
        {pace && <Pill {...pace} style={styles.pace} />}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  // Wide enough for a few words a line. Beside less room than that, the pill goes below.
  next: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  pace: { alignSelf: 'center' },
});
