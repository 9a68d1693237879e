// Invites, deactivates or reactivates one person.
import { View } from 'react-native';
import Button from '../../../components/Button';
import { Mail } from '../../../components/icons';
import { confirm } from '../../../stores/dialog';
import { layout } from '../../../theme';

export default function AccountActions({ person, form: { send, busy } }) {
  const path = `/users/${person.id}`;
  const invite = () => send({ method: 'POST', path: `${path}/invitation` }, 'Invitation sent');
  const reactivate = () => send({ method: 'PATCH', path, body: { active: true } }, 'Reactivated');

  async function deactivate() {
    const isSure = await confirm({
      title: `Deactivate ${person.displayName}?`,
      message:
        'They are signed out and taken off running leaderboards, and their pending redemptions are rejected. Their history is kept, and you can reactivate them.',
      confirmLabel: 'Deactivate',
      destructive: true,
    });
    if (isSure) await send({ method: 'PATCH', path, body: { active: false } }, 'Deactivated');
  }

  return (
    <View style={layout.wrap}>
      {person.active && !person.hasSignedIn && (
        <Button
          small
          variant="secondary"
          icon={Mail}
          title={person.status === 'invited' ? 'Invite again' : 'Send invitation'}
          disabled={busy}
          onPress={invite}
        />
      )}
      {person.active ? (
        <Button small variant="destructive" title="Deactivate" disabled={busy} onPress={deactivate} />
      ) : (
        <Button small variant="secondary" title="Reactivate" disabled={busy} onPress={reactivate} />
      )}
    </View>
  );
}
