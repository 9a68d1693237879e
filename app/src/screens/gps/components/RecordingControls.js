// Pause, Resume, Finish and Discard, with the questions that keep a recording from being lost.
import { SHORTEST_RECORDING } from '@wellbeing/rules/track';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { Flag, Pause, Play, Trash2 } from '../../../components/icons';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { confirm } from '../../../stores/dialog';
import { clearRecording, pauseRecording, resumeRecording } from '../../../stores/recording';
import { toast } from '../../../stores/toast';
import { layout } from '../../../theme';

const DISCARD_QUESTION = {
  title: 'Discard this recording?',
  message: "Its time and route won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  destructive: true,
};

const reportingFailure = (action) => () =>
  action().catch(() => toast("That didn't work. Your recording is kept, so try again.", { tone: 'danger' }));

export default function RecordingControls({ paused, isExpiring, durationSec, distanceM, location, saving }) {
  const [isAskingAboutDistance, setIsAskingAboutDistance] = useState(false);

  async function resume() {
    if ((await location.ask()) === 'granted') await resumeRecording();
  }

  async function discardAfterAsking(wording) {
    if (await confirm({ ...DISCARD_QUESTION, ...wording })) await clearRecording();
  }

  async function finish() {
    if (durationSec < SHORTEST_RECORDING.durationSec) {
      const message = 'It is under a minute long, which is too short to save.';
      return discardAfterAsking({ message, cancelLabel: 'Keep going' });
    }
    if (distanceM < SHORTEST_RECORDING.distanceM) return setIsAskingAboutDistance(true);
    return save();
  }

  async function save() {
    setIsAskingAboutDistance(false);
    await pauseRecording();
    await saving.finish();
  }

  const toggle = paused
    ? { title: 'Resume', icon: Play, onPress: reportingFailure(resume) }
    : { title: 'Pause', icon: Pause, onPress: reportingFailure(pauseRecording) };

  return (
    <>
      {saving.error && <Notice tone="danger" message={saving.error.message} />}
      {paused && !saving.isSaving && (
        <Button
          small
          title="Discard recording"
          variant="destructive"
          icon={Trash2}
          onPress={reportingFailure(discardAfterAsking)}
        />
      )}
      <View style={layout.row}>
        <Button
          {...toggle}
          tone="body"
          disabled={saving.isSaving || (paused && isExpiring)}
          style={layout.grow}
        />
        <Button
          title="Finish"
          variant="secondary"
          tone="body"
          icon={Flag}
          busy={saving.isSaving}
          style={layout.grow}
          onPress={reportingFailure(finish)}
        />
      </View>
      <Dialog
        visible={isAskingAboutDistance}
        title={DISCARD_QUESTION.title}
        onClose={() => setIsAskingAboutDistance(false)}
        footer={
          <>
            <Button title="Save the time anyway" tone="body" onPress={reportingFailure(save)} />
            <Button title="Discard" variant="destructive" onPress={reportingFailure(clearRecording)} />
          </>
        }
      >
        <Text variant="reading">
          It covers less than {SHORTEST_RECORDING.distanceM} m. If you were moving, the GPS signal may have
          been too weak to measure it.
        </Text>
      </Dialog>
    </>
  );
}
