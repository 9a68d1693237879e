// On a challenge's page: the top of its leaderboard, the person's own row, and the way to the rest.
import { useNavigation } from '@react-navigation/native';
import { hasEnded } from '@wellbeing/rules/challenges/schedule';
import { Trophy, Users } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useIsLargeText } from '../../../hooks/useRoom';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { gapText, hasPlace, hasPodium, peopleText, PODIUM_PLACES } from '../ranks';
import Podium from './Podium';
import RankRow from './RankRow';

function hintOf(total) {
  if (total === undefined) return null;
  return total === 0 ? 'Nobody is on it yet' : `${peopleText(total)} on the board`;
}

export default function BoardPreview({ challenge: { id, phase } }) {
  const navigation = useNavigation();
  const { items, me, total } = useLeaderboard(id, 'individual');
  const showsPodium = !useIsLargeText() && hasEnded(phase) && hasPodium(items);
  const isUpcoming = phase === 'upcoming';
  const top = items.slice(0, PODIUM_PLACES).filter(hasPlace);
  const isFurtherDown = me && hasPlace(me) && !top.some((row) => row.id === me.id);

  return (
    <Section title="Leaderboard">
      {showsPodium ? (
        <Podium rows={items} ownId={me?.id} />
      ) : (
        top.map((row) => <RankRow key={row.id} row={row} isOwn={row.id === me?.id} />)
      )}
      {isFurtherDown && <RankRow isOwn row={me} caption={gapText(me)} />}
      <Row
        icon={isUpcoming ? Users : Trophy}
        title={isUpcoming ? "See who's in" : 'See the leaderboard'}
        hint={hintOf(total)}
        onPress={() => navigation.navigate('Leaderboard', { id })}
      />
    </Section>
  );
}
