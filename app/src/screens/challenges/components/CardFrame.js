// What every challenge's card has: its icon, name, timing and audience, and the way to its page.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Text from '../../../components/Text';
import { joinFacts } from '../../../data/activityText';
import { layout } from '../../../theme';
import { audienceOf, lookOf, timingOf } from '../wording';

export default function CardFrame({ challenge, style, children }) {
  const navigation = useNavigation();
  const { icon, tone } = lookOf(challenge);
  return (
    <Card style={style} onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}>
      <View style={layout.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={layout.grow}>
          <Text variant="strong">{challenge.title}</Text>
          <Text variant="caption">{joinFacts(timingOf(challenge), audienceOf(challenge))}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
