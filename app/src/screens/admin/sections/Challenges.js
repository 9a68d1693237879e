// The organisation's challenges, which are created and run in the same screens that managers use.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import { Plus, Trophy } from '../../../components/icons';
import { formatDayRange } from '../../../data/format';
import { audienceOf, timingOf } from '../../challenges/wording';
import PagedRecords from '../components/PagedRecords';
import SectionHeading from '../components/SectionHeading';
import { useAdminList } from '../hooks/useAdminData';

const COLUMNS = [
  { title: 'Challenge', flex: 2.5, cell: (challenge) => challenge.title },
  { title: 'For', flex: 1.5, cell: audienceOf },
  { title: 'Dates', flex: 2, cell: (challenge) => formatDayRange(challenge.startsAt, challenge.endsAt) },
  { title: 'Status', flex: 1.6, cell: timingOf },
];
const EMPTY = {
  icon: Trophy,
  title: 'No challenges yet',
  message: 'Create one for the whole company or for a team.',
};

export default function Challenges({ title }) {
  const navigation = useNavigation();
  const list = useAdminList('/challenges?filter=organised');
  return (
    <>
      <SectionHeading title={title} about="Open one to see its leaderboard or edit it.">
        <Button
          small
          icon={Plus}
          title="New challenge"
          onPress={() => navigation.navigate('ChallengeEditor')}
        />
      </SectionHeading>
      <PagedRecords
        label={title}
        list={list}
        columns={COLUMNS}
        empty={EMPTY}
        onOpen={({ id }) => navigation.navigate('ChallengeDetail', { id })}
      />
    </>
  );
}
