// Gives a session a new date and time.
import Button from '../../../components/Button';
import DateField from '../../../components/DateField';
import Dialog from '../../../components/Dialog';
import Notice from '../../../components/Notice';
import TimeField from '../../../components/TimeField';
import { toast } from '../../../stores/toast';
import { useSessionEdit } from '../sessions';
import { useSessionTime } from '../useSessionTime';

export default function MoveDialog({ session, onClose }) {
  const when = useSessionTime(session.scheduledAt);
  const edit = useSessionEdit(session.id);

  async function move() {
    const scheduledAt = when.read();
    if (!scheduledAt || !(await edit.run({ scheduledAt }))) return;
    onClose();
    toast('Session moved');
  }

  return (
    <Dialog
      title="Change the time"
      onClose={onClose}
      footer={<Button title="Move session" busy={edit.busy} onPress={move} />}
    >
      <DateField {...when.dateField} />
      <TimeField {...when.timeField} />
      {edit.error && <Notice tone="danger" message={edit.error.message} />}
    </Dialog>
  );
}
