// One challenge as the person who runs it sees it: how many joined and finished, not their own progress.
import { View } from 'react-native';
import { Flag, Users } from '../../../components/icons';
import Pill from '../../../components/Pill';
import { formatNumber } from '../../../data/format';
import { layout } from '../../../theme';
import { useSummary } from '../hooks/useLiveData';
import CardFrame from './CardFrame';
import ChallengeCard from './ChallengeCard';

export default function OrganiserCard({ challenge, style }) {
  const { id, phase, canManage } = challenge;
  const hasCounts = canManage && phase !== 'draft';
  const counts = useSummary(hasCounts ? id : null).data;
  if (!hasCounts) return <ChallengeCard challenge={{ ...challenge, mine: null }} style={style} />;

  const count = (name) => `${counts ? formatNumber(counts[name]) : '–'} ${name}`;
  return (
    <CardFrame challenge={challenge} style={style}>
      <View style={layout.wrap}>
        <Pill icon={Users} tone="brand" label={count('joined')} />
        {phase !== 'upcoming' && <Pill icon={Flag} tone="success" label={count('finished')} />}
      </View>
    </CardFrame>
  );
}
