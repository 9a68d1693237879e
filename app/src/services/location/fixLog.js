// A recording's fixes, appended to a file as they arrive: hours of them would overflow AsyncStorage.
import { File, Paths } from 'expo-file-system';

const fileOf = (recordingId) => new File(Paths.document, `recording-${recordingId}.jsonl`);

// Each batch starts its own line, so one that was cut short when the app was killed spoils no other.
export async function appendFixes(recordingId, fixes) {
  fileOf(recordingId).write(`\n${JSON.stringify(fixes)}`, { append: true });
}

export async function readFixes(recordingId) {
  const file = fileOf(recordingId);
  if (!file.exists) return [];
  const wholeLines = (await file.text()).split('\n').filter((line) => line.endsWith(']'));
  return wholeLines.flatMap((line) => JSON.parse(line));
}

export async function eraseFixes(recordingId) {
  const file = fileOf(recordingId);
  if (file.exists) file.delete();
}
