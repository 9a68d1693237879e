// From a running challenge straight to logging, at the first pillar that it still needs.
import { useNavigation } from '@react-navigation/native';
import { PILLAR_PARTS } from '@wellbeing/rules/challenges/parts';
import Button from '../../../components/Button';
import { Plus } from '../../../components/icons';
import { partsOf } from '../wording';

// Once every target is met, any of them still adds an active day. A challenge of tasks alone has none.
export const pillarToLog = (challenge) =>
  [...challenge.mine.left, ...partsOf(challenge)].find(({ part }) => PILLAR_PARTS.includes(part))?.part;

export default function LogButton({ pillar }) {
  const navigation = useNavigation();
  return (
    <Button icon={Plus} title="Log an activity" onPress={() => navigation.navigate('Log', { pillar })} />
  );
}
