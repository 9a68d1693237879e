// Hermes keeps the UTC offset that it started with, while Intl and so the server follow the phone's time zone.
// After a journey the app would then date activities by the zone that was left. Only a reload renews it.
import { useIsFocused } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { useIsInFront } from '../hooks/useIsInFront';
import { deviceTimezone } from '../services/timezone';
import { useRecordingStore } from '../stores/recording';

const zoneAtLaunch = deviceTimezone();

// For the tabs: while they are in front, no form is open whose text a reload would lose.
export default function useReloadAfterTravel() {
  const isInFront = useIsInFront();
  const isFocused = useIsFocused();
  const isRecording = useRecordingStore(({ recording }) => Boolean(recording));

  useEffect(() => {
    if (isInFront && isFocused && !isRecording && deviceTimezone() !== zoneAtLaunch) reloadAppAsync();
  }, [isInFront, isFocused, isRecording]);
}
