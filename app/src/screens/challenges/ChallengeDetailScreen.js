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
import OrganiserActions from './components/OrganiserActions';
import OwnResult from './components/OwnResult';
import PartsCard from './components/PartsCard';
import PhaseNotice from './components/PhaseNotice';
import TakingPart from './components/TakingPart';
import TaskList from './components/TaskList';
import { useChallenge } from './hooks/useLiveData';

function renderChallenge(challenge) {
  const { id, description, phase, mine } = challenge;
  return (
    <>
      <ChallengeHero challenge={challenge} />
      {mine && hasEnded(phase) && <OwnResult challenge={challenge} />}
      <PhaseNotice challenge={challenge} />
      {description ? <Text variant="reading">{description}</Text> : null}
      <PartsCard challenge={challenge} />
      <TaskList challenge={challenge} />
      {phase !== 'draft' && <BoardPreview challenge={challenge} />}
      {mine && phase !== 'upcoming' && <DayByDay key={id} challenge={challenge} />}
      <OrganiserActions challenge={challenge} />
      {mine && phase !== 'final' && <TakingPart challenge={challenge} />}
      {mine && <FinishMoment key={`finish-${id}`} challenge={challenge} />}
    </>
  );
}

export default function ChallengeDetailScreen({ route }) {
  const { id } = route.params;
  const query = useChallenge(id);
  const canJoin = query.data?.canJoin && !query.error?.refused;
  return (
    <Screen
      title="Challenge"
      footer={canJoin && <JoinButton challenge={query.data} />}
      onRefresh={() => refresh([`/challenges/${id}`])}
    >
      <QueryState query={query}>{renderChallenge}</QueryState>
    </Screen>
  );
}
