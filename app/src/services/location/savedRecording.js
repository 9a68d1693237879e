// A person's unfinished recording on the device: a small description, and its fixes apart from it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseFixes, readFixes } from './fixLog';

const keyOf = (userId) => `recording/${userId}`;

export async function readRecording(userId) {
  const recording = JSON.parse(await AsyncStorage.getItem(keyOf(userId)));
  return { recording, fixes: recording ? await readFixes(recording.id) : [] };
}

export const writeRecording = (userId, recording) =>
  AsyncStorage.setItem(keyOf(userId), JSON.stringify(recording));

export async function eraseRecording(userId, recording) {
  await AsyncStorage.removeItem(keyOf(userId));
  await eraseFixes(recording.id);
}
