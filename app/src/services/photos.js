// Takes or chooses a photo, and makes it one that the server accepts.
import { LIMITS } from '@wellbeing/rules/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
// The server keeps no more than this, so shrinking to it loses nothing.
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.85;

export class CameraRefused extends Error {}

// The picker may not know a photo's size or dimensions, and then it is compressed to be sure.
const isAccepted = ({ mimeType, fileSize, width, height }) =>
  ACCEPTED_TYPES.includes(mimeType) &&
  fileSize <= LIMITS.photoBytes &&
  width > 0 &&
  width * height <= LIMITS.photoPixels;

async function compress({ uri, width, height }) {
  const side = Math.min(LONGEST_SIDE, Math.max(width, height) || LONGEST_SIDE);
  const context = ImageManipulator.manipulate(uri).resize(
    height > width ? { height: side } : { width: side },
  );
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: saved.uri, contentType: 'image/jpeg' };
}

async function pickWith(launch) {
  const { canceled, assets } = await launch({ mediaTypes: ['images'] });
  if (canceled) return null;
  const [asset] = assets;
  return isAccepted(asset) ? { uri: asset.uri, contentType: asset.mimeType } : compress(asset);
}

// Both give `{ uri, contentType }`, or null if the person changed their mind. The library needs no permission.
export const choosePhoto = () => pickWith(launchImageLibraryAsync);

export async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraRefused();
  return pickWith(launchCameraAsync);
}
