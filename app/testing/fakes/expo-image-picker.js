// Stands in for expo-image-picker on a phone. A test sets what the person picks, and whether they allow the camera.
import { randomUUID } from 'node:crypto';
import { files } from './expo-file-system';

// `photo` is `{ bytes, width, height, mimeType }`, or null for someone who cancels.
export const picker = { photo: null, allowsCamera: true };
let mayUseCamera = false;

export function resetFake() {
  Object.assign(picker, { photo: null, allowsCamera: true });
  mayUseCamera = false;
}

export async function requestCameraPermissionsAsync() {
  mayUseCamera = picker.allowsCamera;
  return {
    granted: mayUseCamera,
    status: mayUseCamera ? 'granted' : 'denied',
    canAskAgain: mayUseCamera,
    expires: 'never',
  };
}

export async function launchImageLibraryAsync() {
  if (!picker.photo) return { canceled: true, assets: null };
  const { bytes, ...facts } = picker.photo;
  const uri = `file:///cache/ImagePicker/${randomUUID()}`;
  files.set(uri, bytes);
  return { canceled: false, assets: [{ uri, type: 'image', fileSize: bytes.length, ...facts }] };
}

export async function launchCameraAsync() {
  if (!mayUseCamera) throw new Error('Missing camera or camera roll permission');
  return launchImageLibraryAsync();
}
