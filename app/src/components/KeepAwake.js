// Keeps the screen on for as long as it is mounted.
import { useKeepAwake } from 'expo-keep-awake';

export default function KeepAwake() {
  // Releasing rejects where the lock was never granted, as in a browser that is saving power.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
