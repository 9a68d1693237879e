// A console form in a dialog, which asks before it lets typed text go.
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Notice from '../../../components/Notice';
import useLeaveGuard, { confirmDiscard } from '../../../hooks/useLeaveGuard';

export default function FormDialog({ title, form, children }) {
  useLeaveGuard(form.isDirty);

  async function close() {
    if (!form.isDirty || (await confirmDiscard())) form.onClose();
  }

  const footer = (
    <>
      {form.failure ? <Notice tone="danger" message={form.failure} /> : null}
      <Button title="Save" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={close} footer={footer}>
      {children}
    </Dialog>
  );
}
