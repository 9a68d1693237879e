// The person's upcoming and past one-to-ones.
import { MANAGING_ROLES } from '@wellbeing/rules/roles';
import { useState } from 'react';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { MessageCircle, Plus } from '../../components/icons';
import LoadMore from '../../components/LoadMore';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { useMe } from '../../hooks/useMe';
import { usePagedData } from '../../hooks/usePagedData';
import { useSession } from '../../stores/session';
import StatusPill from './components/StatusPill';
import { otherPersonIn, SESSION_LISTS, timeOf } from './sessions';

const FILTERS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function emptyWording(filter, canSchedule) {
  if (filter === 'past')
    return { title: 'No past sessions', message: 'Their notes and actions will be kept here.' };
  return {
    title: 'Nothing scheduled',
    message: canSchedule
      ? 'Schedule a one-to-one with someone who reports to you.'
      : 'When your manager schedules a one-to-one, you can prepare for it here.',
  };
}

export default function ThriveScreen({ navigation }) {
  const userId = useSession((session) => session.userId);
  const canSchedule = MANAGING_ROLES.includes(useMe()?.role);
  const [filter, setFilter] = useState('upcoming');
  const list = usePagedData(`${SESSION_LISTS}filter=${filter}`, { staleTime: 0 });

  function rowOf(session) {
    const name = otherPersonIn(session, userId);
    return (
      <Row
        key={session.id}
        leading={<Avatar name={name} size={44} />}
        title={name}
        hint={timeOf(session)}
        trailing={filter === 'past' ? <StatusPill session={session} /> : undefined}
        onPress={() => navigation.navigate('ThriveSession', { id: session.id })}
      />
    );
  }

  const schedule = (
    <Button icon={Plus} title="Schedule a session" onPress={() => navigation.navigate('ThriveSchedule')} />
  );
  return (
    <Screen title="Thrive sessions" onRefresh={list.refetch} footer={canSchedule && schedule}>
      <SegmentedControl label="Sessions" options={FILTERS} value={filter} onChange={setFilter} />
      <QueryState query={list}>
        {() =>
          list.items.length > 0 ? (
            <Section footnote="Only the two people in a session can see it.">{list.items.map(rowOf)}</Section>
          ) : (
            <EmptyState icon={MessageCircle} {...emptyWording(filter, canSchedule)} />
          )
        }
      </QueryState>
      <LoadMore query={list} />
    </Screen>
  );
}
