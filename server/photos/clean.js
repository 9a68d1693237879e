// Turns an upload into an upright JPEG of modest size with no metadata, or refuses it.
import sharp from 'sharp';
import { LIMITS } from '#rules/limits';
import { oneAtATime } from '#rules/oneAtATime';
import { refusal } from '../errors.js';

const LONGEST_SIDE = 1600;
const MOST_WAITING = 10;

// Only photographs reach a decoder: an SVG or PDF could make it do far more than read pixels.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);
sharp.concurrency(1);

function notAnImage() {
  throw refusal('not_an_image');
}

async function reencode(bytes) {
  if (bytes.length === 0) notAnImage();
  // Cameras write small faults that every viewer forgives, so only real errors count.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(notAnImage);
  if (width * height > LIMITS.photoPixels) {
    throw refusal(
      'too_large',
      `That photo is too large: the limit is ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(notAnImage);
}

const inTurn = oneAtATime();
let waiting = 0;

// One at a time, since a decoded photo is many times the size of its file.
export async function cleanPhoto(bytes) {
  if (waiting >= MOST_WAITING) throw refusal('busy', undefined, { retryAfterSec: 2 });
  waiting += 1;
  return inTurn(() => reencode(bytes)).finally(() => (waiting -= 1));
}
