// The Challenges tab: those that the person is in, can join, has seen end, or runs.
import { MANAGING_ROLES } from '@wellbeing/rules/roles';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { Plus, Trophy } from '../../components/icons';
import Screen from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { space } from '../../theme';
import ChallengeCard from './components/ChallengeCard';
import JustEnded from './components/JustEnded';
import OrganiserCard from './components/OrganiserCard';
import PagedList from './components/PagedList';
import { useLiveList } from './hooks/useLiveData';

const FILTERS = [
  {
    value: 'joined',
    label: 'Joined',
    empty: { title: "You aren't in a challenge", message: 'Join one, and what you log counts toward it.' },
  },
  {
    value: 'available',
    label: 'Available',
    empty: { title: 'Nothing new to join', message: 'Challenges for your team or company appear here.' },
  },
  {
    value: 'ended',
    label: 'Ended',
    empty: { title: 'None has ended yet', message: 'Results are kept here after the last day.' },
  },
  {
    value: 'organised',
    label: 'Organising',
    isForOrganisers: true,
    empty: { title: "You haven't run one yet", message: 'Choose New, and start from a template.' },
  },
];

export default function ChallengesScreen({ navigation, route }) {
  const isOrganiser = MANAGING_ROLES.includes(useMe()?.role);
  const filters = FILTERS.filter(({ isForOrganisers }) => isOrganiser || !isForOrganisers);
  const filter = filters.find(({ value }) => value === route.params?.filter) ?? filters[0];
  const query = useLiveList(`/challenges?filter=${filter.value}`);
  const show = (value) => navigation.setParams({ filter: value });

  const ListedCard = filter.isForOrganisers ? OrganiserCard : ChallengeCard;
  const renderCard = ({ item }) => <ListedCard challenge={item} style={styles.card} />;

  const create = (
    <Button
      small
      icon={Plus}
      title="New"
      label="New challenge"
      onPress={() => navigation.navigate('ChallengeEditor')}
    />
  );
  const header = (
    <>
      <Heading
        variant="title"
        title="Challenges"
        subtitle="A little each day, together."
        action={isOrganiser && create}
      />
      <ChipRow label="Show" options={filters} value={filter.value} onChange={show} />
    </>
  );
  const browse = filter.value === 'joined' && {
    title: 'See what you can join',
    onPress: () => show('available'),
  };

  return (
    <Screen variant="tab" scroll={false}>
      <PagedList
        query={query}
        header={header}
        empty={<EmptyState icon={Trophy} {...filter.empty} action={browse} />}
        trail={filter.value === 'joined' && <JustEnded />}
        renderItem={renderCard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.lg },
});
