// Records a run, ride or walk. Leaving the screen leaves the recording running; Home leads back to it.
import Restoring from '../../components/Restoring';
import Screen from '../../components/Screen';
import { useFinish } from '../../hooks/useFinish';
import { useRestored } from '../../hooks/useRestored';
import { saveRecording } from '../../services/tracks';
import { clearRecording, restoreRecording, useRecordingStore } from '../../stores/recording';
import LiveRecording from './components/LiveRecording';
import RecordingSetup from './components/RecordingSetup';
import useLocationAccess from './useLocationAccess';

async function saveAndClear() {
  const key = await saveRecording(useRecordingStore.getState());
  await clearRecording();
  return key;
}

export default function GpsRecordScreen({ route }) {
  const { isReady, retry, recording, fixes } = useRestored(useRecordingStore, restoreRecording);
  const location = useLocationAccess();
  const saving = useFinish(saveAndClear);

  if (recording) {
    return <LiveRecording recording={recording} fixes={fixes} location={location} saving={saving} />;
  }
  if (isReady && !saving.isSaving) {
    return <RecordingSetup suggestedTypeId={route.params?.typeId} location={location} />;
  }
  return (
    <Screen title="Record with GPS">
      <Restoring retry={retry} />
    </Screen>
  );
}
