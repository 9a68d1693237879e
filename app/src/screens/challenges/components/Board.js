// One view of a challenge's leaderboard: from the top, around the person, or narrowed by a search.
import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@wellbeing/rules/limits';
import { useRef, useState } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Heading from '../../../components/Heading';
import { ChevronUp, Search, Trophy } from '../../../components/icons';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { plural } from '../../../data/format';
import { useSettledText } from '../../../hooks/useSettledText';
import { useIsCramped, useIsLargeText } from '../../../hooks/useRoom';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { hasPodium, peopleText, PODIUM_PLACES } from '../ranks';
import BoardStatus from './BoardStatus';
import OwnPlace from './OwnPlace';
import PhaseNotice from './PhaseNotice';
import Podium from './Podium';
import RankingRules from './RankingRules';
import RankList from './RankList';

// Few enough to fit on a small phone with the person in the middle.
const NEIGHBOURS = { around: 'me', limit: 7 };
const LONGEST_WITHOUT_SEARCH = 10;

export default function Board({ challenge, view, viewSwitch }) {
  const navigation = useNavigation();
  const list = useRef(null);
  const [typed, setTyped] = useState('');
  const [isNearby, setNearby] = useState(false);
  const search = useSettledText(typed);
  const { id, title, phase } = challenge;
  const query = useLeaderboard(id, view, isNearby ? NEIGHBOURS : search ? { search } : {});
  const { items, me, total } = query;

  const isTeams = view === 'team';
  const openTeam = isTeams
    ? (team) => navigation.navigate('TeamMembers', { id, teamId: team.id })
    : undefined;
  // While the next rows are on their way, those shown may be from anywhere on the board.
  const isFromTop = !isNearby && !search && !query.isPlaceholderData;
  const showsPodium = !useIsLargeText() && isFromTop && hasPodium(items);
  const canSearch = !isNearby && (total > LONGEST_WITHOUT_SEARCH || typed !== '');

  function showNearby(next) {
    setNearby(next);
    setTyped('');
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const introduction = (
    <>
      <Heading
        title={title}
        subtitle={
          total > 0 && (isTeams ? `${plural(total, 'team')}. Open one to see its people.` : peopleText(total))
        }
        action={<BoardStatus phase={phase} query={query} />}
      />
      <PhaseNotice challenge={challenge} />
      {viewSwitch}
    </>
  );
  // On a small screen the neighbours need all the room.
  const showsIntroduction = !(useIsCramped() && isNearby);
  const header = (
    <>
      {showsIntroduction && introduction}
      {isNearby && (
        <Button
          small
          variant="secondary"
          icon={ChevronUp}
          title="Show from the top"
          onPress={() => showNearby(false)}
        />
      )}
      {canSearch && (
        <SearchField
          label={isTeams ? 'Search teams' : 'Search by name'}
          maxLength={LIMITS.nameCharacters}
          value={typed}
          onChangeText={setTyped}
        />
      )}
    </>
  );
  const empty = search ? (
    <EmptyState
      icon={Search}
      title={`No match for “${search}”`}
      message="Try part of the name. People taking part privately aren't listed."
    />
  ) : (
    <EmptyState
      icon={Trophy}
      title={isTeams ? 'No teams here yet' : 'Nobody here yet'}
      message="The board fills as people join."
    />
  );
  const ownPlace = (
    <OwnPlace challenge={challenge} view={view} row={me} isNearby={isNearby} onNearby={showNearby} />
  );

  return (
    <Screen title="Leaderboard" scroll={false} action={<RankingRules />} footer={query.data && ownPlace}>
      <RankList
        ref={list}
        query={query}
        rows={showsPodium ? items.slice(PODIUM_PLACES) : items}
        header={header}
        lead={
          showsPodium && (
            <Card flush>
              <Podium rows={items} ownId={me?.id} onOpen={openTeam} />
            </Card>
          )
        }
        isUpcoming={phase === 'upcoming'}
        empty={empty}
        onRequest={isNearby}
        onOpen={openTeam}
      />
    </Screen>
  );
}
