// On a challenge's page: the top of its leaderboard, the person's own row, and the way to the rest.
import { useNavigation } from '@react-navigation/native';
import { Trophy } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { gapText, peopleText } from '../ranks';
import RankRow from './RankRow';

const ROWS_SHOWN = 3;

function hintOf(total) {
  if (total === undefined) return null;
  return total === 0 ? 'Nobody is on it yet' : `${peopleText(total)} on the board`;
}

export default function BoardPreview({ challenge: { id } }) {
  const navigation = useNavigation();
  const { items, me, total } = useLeaderboard(id, 'individual');
  const top = items.slice(0, ROWS_SHOWN);
  const isFurtherDown = me && !top.some((row) => row.id === me.id);

  return (
    <Section title="Leaderboard">
      {top.map((row) => (
        <RankRow key={row.id} row={row} isOwn={row.id === me?.id} />
      ))}
      {isFurtherDown && <RankRow isOwn row={me} caption={gapText(me)} />}
      <Row
        icon={Trophy}
        title="See the leaderboard"
        hint={hintOf(total)}
        onPress={() => navigation.navigate('Leaderboard', { id })}
      />
    </Section>
  );
}
