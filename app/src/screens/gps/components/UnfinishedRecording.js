// On Home: the way back to a GPS recording or a focus session that isn't finished.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import { isPaused } from '@wellbeing/rules/stopwatch';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { formatMoment } from '../../../data/format';
import { useRestored } from '../../../hooks/useRestored';
import { restoreFocus, useFocusStore } from '../../../stores/focus';
import { restoreRecording, useRecordingStore } from '../../../stores/recording';
import TypeIcon from '../../log/components/TypeIcon';

export default function UnfinishedRecording() {
  const navigation = useNavigation();
  const { recording } = useRestored(useRecordingStore, restoreRecording);
  const { session } = useRestored(useFocusStore, restoreFocus);

  return Object.entries({ GpsRecord: recording, Focus: session })
    .filter(([, unfinished]) => unfinished)
    .map(([screen, { typeId, startedAt, watch }]) => (
      <Card key={screen} flush>
        <Row
          leading={<TypeIcon typeId={typeId} />}
          title={`${activityType(typeId).name} ${isPaused(watch) ? 'is paused' : 'in progress'}`}
          hint={`Started ${formatMoment(startedAt)}. Open it to carry on or finish.`}
          onPress={() => navigation.navigate(screen)}
        />
      </Card>
    ));
}
