// Whether a leaderboard is live, a copy from a moment ago, provisional or final.
import { hasEnded } from '@wellbeing/rules/challenges/schedule';
import { Clock, Flag, Zap } from '../../../components/icons';
import Pill from '../../../components/Pill';
import { formatTime } from '../../../data/format';
import { useIsLive } from '../../../services/live/socket';

export default function BoardStatus({ phase, query }) {
  const isLive = useIsLive();
  if (hasEnded(phase)) {
    return phase === 'final' ? (
      <Pill icon={Flag} tone="brand" label="Final" />
    ) : (
      <Pill icon={Clock} tone="warning" label="Provisional" />
    );
  }
  if (isLive && !query.error) return <Pill icon={Zap} tone="success" label="Live" />;
  return query.dataUpdatedAt ? (
    <Pill icon={Clock} label={`As of ${formatTime(query.dataUpdatedAt)}`} />
  ) : null;
}
