// Offers to mail everyone who hasn't been invited, and shows how the sending goes.
import { useState } from 'react';
import { Mail } from '../../../components/icons';
import Notice from '../../../components/Notice';
import { formatNumber, plural } from '../../../data/format';
import { refresh } from '../../../services/cache';
import { api } from '../../../services/http';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';
import { useAdminData } from '../hooks/useAdminData';
import { STAFF_PATHS } from '../staffPaths';

const BATCH_TIMEOUT_MS = 120_000;
const ADDRESSES_SHOWN = 5;

export default function Invitations() {
  const uninvited = useAdminData('/organisation').data?.counts.uninvited;
  const [sentSoFar, setSentSoFar] = useState(null);
  const [failure, setFailure] = useState(null);
  const isSending = sentSoFar !== null;

  async function sendBatches() {
    const refused = [];
    let sent = 0;
    let cursor;
    do {
      setSentSoFar(sent);
      const batch = await api.post('/invitations', { cursor }, { timeoutMs: BATCH_TIMEOUT_MS });
      sent += batch.sent;
      refused.push(...batch.refused);
      cursor = batch.next;
    } while (cursor);
    if (sent > 0) toast(`${plural(sent, 'invitation')} sent`);
    if (refused.length > 0) {
      const examples = refused.slice(0, ADDRESSES_SHOWN).join(', ');
      setFailure(
        `Your mail server refused ${plural(refused.length, 'address', 'addresses')}. Check the spelling of ${examples}.`,
      );
    }
  }

  async function send() {
    const isSure = await confirm({
      title: `Send ${plural(uninvited, 'invitation')}?`,
      message:
        'Each person gets one mail that tells them how to sign in. Keep this page open until all are sent.',
      confirmLabel: 'Send',
    });
    if (!isSure) return;
    setFailure(null);
    await sendBatches().catch((error) => setFailure(error.message));
    await refresh(STAFF_PATHS);
    setSentSoFar(null);
  }

  if (!uninvited) return null;
  return (
    <>
      <Notice
        icon={Mail}
        message={
          isSending
            ? `Sending invitations: ${formatNumber(sentSoFar)} so far.`
            : `${plural(uninvited, "person hasn't", "people haven't")} been invited yet.`
        }
        action={{ title: 'Send invitations', busy: isSending, onPress: send }}
      />
      {failure && <Notice tone="danger" title="Not all were sent" message={failure} />}
    </>
  );
}
