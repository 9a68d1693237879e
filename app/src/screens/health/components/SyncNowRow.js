// The "Sync now" row: when the last sync was, or how far this one has got.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RefreshCw } from '../../../components/icons';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import { formatMoment, formatNumber, plural } from '../../../data/format';
import { useQueued } from '../../../hooks/useQueued';
import { useSyncState } from '../../../hooks/useSyncState';
import { tryAgain } from '../../../services/connection';
import { syncNow } from '../../../services/health/sync';
import { IMPORT } from '../../../services/health/uploads';
import { useHealthSync } from '../../../stores/healthSync';
import { colors, space } from '../../../theme';

// Shorter runs are over before a bar could be read.
const FEWEST_FOR_A_BAR = 20;

function statusOf({ progress, reading, lastSyncAt, unsent, isConnected }) {
  if (progress) return `Reading ${formatNumber(progress.done + 1)} of ${plural(progress.total, 'workout')}…`;
  if (reading) return 'Looking for workouts…';
  if (unsent > 0) {
    return isConnected
      ? `Sending ${plural(unsent, 'workout')}…`
      : `${plural(unsent, 'workout')} waiting for a connection`;
  }
  return lastSyncAt ? `Last synced ${formatMoment(lastSyncAt)}` : 'Not synced yet';
}

export default function SyncNowRow() {
  const { reading, progress, lastSyncAt } = useHealthSync();
  const { online, reachable } = useSyncState();
  const isConnected = online && reachable;
  const unsent = useQueued(IMPORT).reduce((count, { body }) => count + body.workouts.length, 0);
  const isWorking = reading || (unsent > 0 && isConnected);
  const status = statusOf({ progress, reading, lastSyncAt, unsent, isConnected });

  return (
    <View>
      <Row
        icon={RefreshCw}
        title="Sync now"
        hint={status}
        aria-busy={isWorking}
        trailing={isWorking && <ActivityIndicator aria-hidden color={colors.brand} />}
        onPress={() => {
          tryAgain();
          syncNow();
        }}
      />
      {progress?.total >= FEWEST_FOR_A_BAR && (
        <View style={styles.bar}>
          <ProgressBar label="Sync progress" height={4} percent={(100 * progress.done) / progress.total} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
