// One challenge in a list: the person's progress once they have joined, and its targets until then.
import { useNavigation } from '@react-navigation/native';
import { amountText } from '@wellbeing/rules/challenges/parts';
import { View } from 'react-native';
import Card from '../../../components/Card';
import { Trophy } from '../../../components/icons';
import IconTile from '../../../components/IconTile';
import Pill from '../../../components/Pill';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { joinFacts } from '../../../data/activityText';
import { formatDayRange, plural } from '../../../data/format';
import { layout } from '../../../theme';
import { audienceOf, PACE_PILLS, partsOf, timingOf } from '../wording';

function whatIsLeft([first, ...others]) {
  return others.length > 0 ? `${first.text}, and ${plural(others.length, 'other part')}` : first?.text;
}

export default function ChallengeCard({ challenge, style }) {
  const navigation = useNavigation();
  const { id, title, phase, mine, startsAt, endsAt } = challenge;
  const parts = partsOf(challenge);
  const { icon, tone } = parts.length > 2 ? { icon: Trophy, tone: 'brand' } : parts[0];
  const pace = PACE_PILLS[mine?.pace];
  const nextStep = phase === 'running' && mine && whatIsLeft(mine.left);

  return (
    <Card style={style} onPress={() => navigation.navigate('ChallengeDetail', { id })}>
      <View style={layout.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={layout.grow}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{joinFacts(timingOf(challenge), audienceOf(challenge))}</Text>
        </View>
        {mine && (
          <Text variant="section" role="none" tone={tone}>
            {mine.progress}%
          </Text>
        )}
      </View>
      {mine ? (
        <>
          <View aria-hidden>
            <ProgressBar label={title} percent={mine.progress} tone={tone} />
          </View>
          <View style={layout.row}>
            <Text variant="caption" style={layout.grow}>
              {nextStep || formatDayRange(startsAt, endsAt)}
            </Text>
            {pace && <Pill {...pace} />}
          </View>
        </>
      ) : (
        <View style={layout.wrap}>
          {parts.map((each) => (
            <Pill
              key={each.part}
              tone={each.tone}
              icon={each.icon}
              label={amountText(each.part, each.goal)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
