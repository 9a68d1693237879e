// A manager schedules a one-to-one with a direct report.
import { addDays, localDay } from '@wellbeing/rules/days';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipRow from '../../components/ChipRow';
import DateField from '../../components/DateField';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import { Users } from '../../components/icons';
import LoadMore from '../../components/LoadMore';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TimeField from '../../components/TimeField';
import { usePagedData } from '../../hooks/usePagedData';
import { useServerAction } from '../../hooks/useServerAction';
import { SESSION_LISTS, SESSIONS } from './sessions';
import { useSessionTime } from './useSessionTime';

export default function ThriveScheduleScreen({ navigation }) {
  const reports = usePagedData('/direct-reports', { persist: false, staleTime: 0 });
  const when = useSessionTime(`${addDays(localDay(new Date()), 1)}T10:00`);
  const [chosenId, setChosenId] = useState(null);
  const [hasTried, setTried] = useState(false);
  const scheduler = useServerAction((body) => ({ method: 'POST', path: SESSIONS, body }), {
    refresh: [SESSION_LISTS],
  });
  const people = reports.items.map(({ id, displayName }) => ({ value: id, label: displayName }));
  const employeeId = people.length === 1 ? people[0].value : chosenId;

  async function schedule() {
    setTried(true);
    const scheduledAt = when.read();
    if (!scheduledAt || !employeeId) return;
    const { ok, reply } = await scheduler.run({ employeeId, scheduledAt });
    if (ok && navigation.isFocused()) navigation.replace('ThriveSession', { id: reply.id });
  }

  const footer = (
    <>
      {scheduler.error && <Notice tone="danger" message={scheduler.error.message} />}
      <Button title="Schedule" busy={scheduler.busy} onPress={schedule} />
    </>
  );
  const form = (
    <>
      <Card>
        <Field label="With" error={hasTried && !employeeId && 'Choose who the session is with.'}>
          <ChipRow label="With" options={people} value={employeeId} onChange={setChosenId} />
          <LoadMore query={reports} />
        </Field>
      </Card>
      <Card>
        <DateField {...when.dateField} />
        <TimeField {...when.timeField} />
      </Card>
      <Text variant="caption">
        It appears in their Thrive sessions, where you can both add to the agenda.
      </Text>
    </>
  );
  const nobody = (
    <EmptyState
      icon={Users}
      title="Nobody reports to you yet"
      message="An admin sets each person's manager in the admin console."
    />
  );

  return (
    <Screen title="Schedule a session" footer={people.length > 0 && footer}>
      <QueryState query={reports}>{() => (people.length > 0 ? form : nobody)}</QueryState>
    </Screen>
  );
}
