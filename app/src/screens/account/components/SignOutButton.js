// Signs out after asking, with a warning when something hasn't reached the server.
import { useState } from 'react';
import Button from '../../../components/Button';
import { LogOut } from '../../../components/icons';
import { plural } from '../../../data/format';
import { useUnsentCount } from '../../../hooks/useUnsentCount';
import { confirm } from '../../../stores/dialog';
import { signOut } from '../../../stores/session';

function question(unsent) {
  if (unsent === 0) {
    return {
      title: 'Sign out?',
      message: "You'll need a new emailed code to sign back in.",
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${plural(unsent, "item hasn't", "items haven't")} synced`,
    message: "What hasn't synced stays on this device, and won't count until you sign in here again.",
    confirmLabel: 'Sign out anyway',
  };
}

export default function SignOutButton() {
  const unsent = useUnsentCount();
  const [busy, setBusy] = useState(false);

  async function askThenSignOut() {
    if (!(await confirm({ ...question(unsent), cancelLabel: 'Stay signed in', destructive: true }))) return;
    setBusy(true);
    await signOut();
  }

  return <Button variant="destructive" icon={LogOut} title="Sign out" busy={busy} onPress={askThenSignOut} />;
}
