// After the last day: how the challenge went for the person.
import { FINISHED } from '@wellbeing/rules/challenges/progress';
import { Flag, Trophy } from '../../../components/icons';
import Notice from '../../../components/Notice';
import { joinFacts } from '../../../data/activityText';
import { formatNumber } from '../../../data/format';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { activeDaysText, ordinal } from '../ranks';

export default function OwnResult({ challenge: { id, phase, mine } }) {
  const { me, total } = useLeaderboard(id, 'individual');
  const hasFinished = mine.progress === FINISHED;
  const place = me && `${ordinal(me.rank)} of ${formatNumber(total)}${phase === 'final' ? '' : ' so far'}`;
  return (
    <Notice
      tone={hasFinished ? 'success' : 'brand'}
      icon={hasFinished ? Trophy : Flag}
      title={hasFinished ? 'You met every target' : `You reached ${mine.progress}%`}
      message={joinFacts(place, activeDaysText(mine.activeDays))}
    />
  );
}
