// Says what a challenge's phase means, where that isn't plain from its dates.
import { useNavigation } from '@react-navigation/native';
import { Clock, Pencil } from '../../../components/icons';
import Notice from '../../../components/Notice';
import { formatMoment } from '../../../data/format';

export default function PhaseNotice({ challenge: { id, phase, finalAt, canManage } }) {
  const navigation = useNavigation();
  if (phase === 'provisional') {
    const message = `Watches and offline phones can still catch up. Results become final ${formatMoment(finalAt)}.`;
    return <Notice tone="warning" icon={Clock} message={message} />;
  }
  if (phase !== 'draft') return null;
  const edit = { title: 'Edit and publish', onPress: () => navigation.navigate('ChallengeEditor', { id }) };
  return <Notice icon={Pencil} message="Nobody can join until it is published." action={canManage && edit} />;
}
