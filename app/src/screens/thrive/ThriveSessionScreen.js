// One session: its agenda, notes and agreed actions.
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useSession } from '../../stores/session';
import ItemList from './components/ItemList';
import Notes from './components/Notes';
import SessionControls from './components/SessionControls';
import StatusPill from './components/StatusPill';
import { otherPersonIn, timeOf, useThriveSession } from './sessions';

export default function ThriveSessionScreen({ route }) {
  const { id } = route.params;
  const userId = useSession((session) => session.userId);
  const query = useThriveSession(id);

  function partsOf(session) {
    const other = otherPersonIn(session, userId);
    const isManager = session.managerId === userId;
    return (
      <>
        <Card flush>
          <Row
            leading={<Avatar name={other} size={44} />}
            title={other}
            hint={timeOf(session)}
            trailing={<StatusPill session={session} />}
          />
        </Card>
        <ItemList
          sessionId={id}
          field="agenda"
          title="Agenda"
          noun="agenda item"
          empty="Either of you can add what you'd like to talk about."
          items={session.agenda}
          isEditable
        />
        <Notes
          sessionId={id}
          field="sharedNotes"
          title="Shared notes"
          audience={`You and ${other} can read and edit these.`}
          clash={`${other} changed these notes while you were writing.`}
          saved={session.sharedNotes}
        />
        <ItemList
          sessionId={id}
          field="actions"
          title="Agreed actions"
          noun="action"
          empty={isManager ? 'Record what you both agree to do.' : `${other} records what you agree here.`}
          items={session.actions}
          isEditable={isManager}
        />
        <Notes
          sessionId={id}
          field="privateNotes"
          title="Private notes"
          audience="Only you can read these."
          clash="These notes were changed on another device."
          saved={session.privateNotes[userId]}
        />
        {isManager && <SessionControls session={session} />}
      </>
    );
  }

  return (
    <Screen key={id} title="Thrive session" onRefresh={query.refetch}>
      <QueryState query={query}>{partsOf}</QueryState>
    </Screen>
  );
}
