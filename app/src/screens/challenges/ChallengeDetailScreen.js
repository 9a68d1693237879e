// One challenge: where the person stands in it, its tasks and its board, and joining or running it.
import { hasEnded } from '@wellbeing/rules/challenges/schedule';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { refresh } from '../../services/cache';
import BoardPreview from './components/BoardPreview';
import ChallengeHero from './components/ChallengeHero';
import DayByDay from './components/DayByDay';
import FinishMoment from './components/FinishMoment';
import JoinButton from './components/JoinButton';
import LogButton, { pillarToLog } from './components/LogButton';
import OrganiserActions from './components/OrganiserActions';
import PartsCard from './components/PartsCard';
import PhaseNotice from './components/PhaseNotice';
import Standing from './components/Standing';
import TakingPart from './components/TakingPart';
import TaskList from './components/TaskList';
import { useChallenge } from './hooks/useLiveData';

function renderChallenge(challenge) {
  const { id, description, phase, mine } = challenge;
  const isUnderWay = mine && phase !== 'upcoming';
  const board = phase !== 'draft' && <BoardPreview challenge={challenge} />;
  const organising = <OrganiserActions challenge={challenge} />;
  // What someone came for goes first: the results once it is over, and the tools if they only run it.
  return (
    <>
      <ChallengeHero challenge={challenge} />
      <PhaseNotice challenge={challenge} />
      {isUnderWay && !mine.private && <Standing challenge={challenge} />}
      {hasEnded(phase) && board}
      {description ? <Text variant="reading">{description}</Text> : null}
      {!mine && organising}
      <PartsCard challenge={challenge} />
      <TaskList challenge={challenge} />
      {!hasEnded(phase) && board}
      {isUnderWay && <DayByDay key={id} challenge={challenge} />}
      {mine && organising}
      {mine && phase !== 'final' && <TakingPart challenge={challenge} />}
      {mine && <FinishMoment key={`finish-${id}`} challenge={challenge} />}
    </>
  );
}

function mainActionOf(challenge) {
  if (challenge.canJoin) return <JoinButton challenge={challenge} />;
  const pillar = challenge.mine && challenge.phase === 'running' && pillarToLog(challenge);
  return pillar && <LogButton pillar={pillar} />;
}

export default function ChallengeDetailScreen({ route }) {
  const { id } = route.params;
  const query = useChallenge(id);
  return (
    <Screen
      title="Challenge"
      footer={query.data && !query.error?.refused && mainActionOf(query.data)}
      onRefresh={() => refresh([`/challenges/${id}`])}
    >
      <QueryState query={query}>{renderChallenge}</QueryState>
    </Screen>
  );
}
