// Before a recording: the choice of activity and Start, or why location can't be used.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import { useState } from 'react';
import Button from '../../../components/Button';
import ChipRow from '../../../components/ChipRow';
import { Pencil, Play } from '../../../components/icons';
import Screen from '../../../components/Screen';
import { iconOf } from '../../../data/activityIcons';
import { useIsCramped } from '../../../hooks/useRoom';
import { worksInBackground } from '../../../services/location/gps';
import { startRecording } from '../../../stores/recording';
import { toast } from '../../../stores/toast';
import BuddySwitch from '../../log/components/BuddySwitch';
import LocationBlocked from './LocationBlocked';
import MapPanel from './MapPanel';
import RecordingNumbers from './RecordingNumbers';

const CHOICES = Object.entries({
  running: 'Run',
  cycling: 'Ride',
  walking: 'Walk',
  wheelchair: 'Wheelchair',
  handcycling: 'Handcycle',
}).map(([value, label]) => ({ value, label, icon: iconOf(activityType(value)) }));

const ADVICE = worksInBackground
  ? 'Your route appears here, and only you can see it. You can lock your phone once you start.'
  : 'Your route appears here, and only you can see it. Keep this page open while you record.';

export default function RecordingSetup({ suggestedTypeId, location }) {
  const navigation = useNavigation();
  const [typeId, setTypeId] = useState(activityType(suggestedTypeId)?.gps ? suggestedTypeId : 'running');
  const isCramped = useIsCramped();
  const [buddy, setBuddy] = useState(false);

  async function start() {
    // Location may have been switched off since the screen opened.
    if ((await location.ask()) !== 'granted') return;
    await startRecording({ typeId, buddy }).catch(() =>
      toast("Recording couldn't start. Try again.", { tone: 'danger' }),
    );
  }

  if (location.isBlocked) {
    const enterManually = () => navigation.replace('LogForm', { typeId });
    return (
      <Screen
        title="Record with GPS"
        footer={<Button title="Enter it manually" tone="body" icon={Pencil} onPress={enterManually} />}
      >
        <LocationBlocked location={location} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Record with GPS"
      footer={<Button title="Start" tone="body" icon={Play} busy={!location.access} onPress={start} />}
    >
      <ChipRow label="Activity" tone="body" options={CHOICES} value={typeId} onChange={setTypeId} />
      <MapPanel compact={isCramped} placeholder={ADVICE} />
      {!isCramped && <RecordingNumbers typeId={typeId} durationSec={0} distanceM={0} />}
      <BuddySwitch value={buddy} onChange={setBuddy} />
    </Screen>
  );
}
