// Says when the app is offline, the server is out of reach, or changes are pending or couldn't sync.
import { useNavigation } from '@react-navigation/native';
import { CloudOff, RefreshCw } from '../../../components/icons';
import Notice from '../../../components/Notice';
import { plural } from '../../../data/format';
import { useSyncProblems } from '../../../hooks/useSyncProblems';
import { useSyncState } from '../../../hooks/useSyncState';
import { tryAgain } from '../../../services/connection';

const RETRY = { title: 'Try again', onPress: () => tryAgain() };

function noticeFor({ online, reachable, unreadable, pending, delayed }) {
  const waiting = `${plural(pending, 'change')} pending`;
  const reassurance = pending > 0 ? `${waiting}, safe on this device.` : 'Anything you log will sync later.';
  if (unreadable) {
    const message = "This device's storage isn't answering. Nothing has been deleted.";
    return { tone: 'danger', title: "Can't read your saved changes", message, action: RETRY };
  }
  if (!online) return { tone: 'warning', icon: CloudOff, title: "You're offline", message: reassurance };
  if (!reachable) {
    return {
      tone: 'warning',
      icon: CloudOff,
      title: "Can't reach the server",
      message: reassurance,
      action: RETRY,
    };
  }
  if (delayed) return { icon: RefreshCw, title: waiting, action: { ...RETRY, title: 'Sync now' } };
  return null;
}

export default function SyncStatus() {
  const navigation = useNavigation();
  const notice = noticeFor(useSyncState());
  const problems = useSyncProblems();
  return (
    <>
      {notice && <Notice {...notice} />}
      {problems.length > 0 && (
        <Notice
          tone="danger"
          title={`${plural(problems.length, 'change')} couldn't sync`}
          message={problems.length === 1 ? problems[0].item.error.message : 'They are kept on this device.'}
          action={{ title: 'Review', onPress: () => navigation.navigate('SyncProblems') }}
        />
      )}
    </>
  );
}
