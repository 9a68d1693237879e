// A recording under way: the map, the numbers and the controls.
import { activityType } from '@wellbeing/rules/catalogue';
import { DAY_MS } from '@wellbeing/rules/days';
import { LIMITS } from '@wellbeing/rules/limits';
import { activeMs, isPaused } from '@wellbeing/rules/stopwatch';
import { isAccurate, measureTrack } from '@wellbeing/rules/track';
import { useMemo } from 'react';
import KeepAwake from '../../../components/KeepAwake';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { useIsInFront } from '../../../hooks/useIsInFront';
import { useNow } from '../../../hooks/useNow';
import { useIsCramped } from '../../../hooks/useRoom';
import { worksInBackground } from '../../../services/location/gps';
import { setBuddy } from '../../../stores/recording';
import BuddySwitch from '../../log/components/BuddySwitch';
import signalStatus from '../signalStatus';
import LiveMap from './LiveMap';
import LocationBlocked from './LocationBlocked';
import MapPanel from './MapPanel';
import RecordingControls from './RecordingControls';
import RecordingNumbers from './RecordingNumbers';

// Any later, and the recording could span more days than the server accepts.
const RESUMABLE_DAYS = LIMITS.recordingSpanDays - 1;

export default function LiveRecording({ recording, fixes, location, saving }) {
  const { typeId, watch } = recording;
  const paused = isPaused(watch);
  const isInFront = useIsInFront();
  const isCramped = useIsCramped();
  const now = useNow(!paused && isInFront);
  const durationSec = Math.floor(activeMs(watch, now) / 1000);
  const isExpiring = now - watch.startedAt > RESUMABLE_DAYS * DAY_MS;

  // The clock ticks more often than fixes come, and a long route is slow to measure and to draw.
  const { distanceM, map } = useMemo(() => {
    // In a pocket that work would drain the battery, and the map would give up waiting for its tiles.
    if (!isInFront) return { distanceM: 0 };
    const track = measureTrack({ typeId, watch, fixes });
    const position = fixes.findLast(isAccurate);
    const lines = track.lines.length > 0 ? track.lines : [[position]];
    return { distanceM: track.distanceM, map: position && <LiveMap lines={lines} /> };
  }, [typeId, watch, fixes, isInFront]);

  return (
    <Screen
      title={activityType(typeId).name}
      footer={
        <RecordingControls
          paused={paused}
          isExpiring={isExpiring}
          durationSec={durationSec}
          distanceM={distanceM}
          location={location}
          saving={saving}
        />
      }
    >
      {!worksInBackground && !paused && <KeepAwake />}
      {paused && isExpiring && (
        <Notice title="Too old to resume" message="Finish to save what was recorded." />
      )}
      {recording.wasInterrupted && !isExpiring && (
        <Notice
          title="Recording was interrupted"
          message="Everything up to then is kept. Resume it, or finish to save it."
        />
      )}
      {location.isBlocked ? (
        <LocationBlocked location={location} />
      ) : (
        <MapPanel
          compact={isCramped}
          placeholder="The signal is best outdoors, under open sky."
          status={signalStatus(watch, fixes.at(-1), now)}
        >
          {map}
        </MapPanel>
      )}
      <RecordingNumbers typeId={typeId} durationSec={durationSec} distanceM={distanceM} />
      <BuddySwitch value={recording.buddy} onChange={setBuddy} />
    </Screen>
  );
}
