// What only the session's manager can do: complete, move, cancel or reopen it.
import { useState } from 'react';
import Button from '../../../components/Button';
import { Calendar, Check } from '../../../components/icons';
import Notice from '../../../components/Notice';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';
import { useSessionEdit } from '../sessions';
import MoveDialog from './MoveDialog';

const ANNOUNCEMENTS = {
  done: 'Session completed',
  cancelled: 'Session cancelled',
  scheduled: 'Session reopened',
};

export default function SessionControls({ session }) {
  const edit = useSessionEdit(session.id);
  const [isMoving, setMoving] = useState(false);

  async function setStatus(status) {
    if (await edit.run({ status })) toast(ANNOUNCEMENTS[status]);
  }

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this session?',
      message: 'It moves to Past for both of you, with its agenda and notes.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isSure) await setStatus('cancelled');
  }

  return (
    <>
      {edit.error && <Notice tone="danger" message={edit.error.message} />}
      {session.status === 'scheduled' ? (
        <>
          <Button icon={Check} title="Mark complete" busy={edit.busy} onPress={() => setStatus('done')} />
          <Button
            variant="secondary"
            icon={Calendar}
            title="Change the time"
            onPress={() => setMoving(true)}
          />
          <Button variant="destructive" title="Cancel session" onPress={cancel} />
        </>
      ) : (
        <Button
          variant="plain"
          title="Reopen session"
          busy={edit.busy}
          onPress={() => setStatus('scheduled')}
        />
      )}
      {isMoving && <MoveDialog session={session} onClose={() => setMoving(false)} />}
    </>
  );
}
