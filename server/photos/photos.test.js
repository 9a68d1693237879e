// Uploading and fetching photos.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '#rules/days';
import { LIMITS } from '#rules/limits';
import {
  addChallenge,
  addWalker,
  picture,
  refusalOf,
  tryUpload,
  uploadPhoto,
} from '../testing/challenges.js';
import { serverFor } from '../testing/testServer.js';
import { dropAbandoned } from './store.js';

test('a photo is stored upright and smaller, without its location or any other metadata', async (t) => {
  const { admin, stranger } = await serverFor(t);
  const sideways = await picture(4000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);

  const path = `/photos/${(await tryUpload(admin, sideways)).body.id}`;
  const { headers, body } = await admin.try.get(path);
  const { width, height, exif, xmp, orientation } = await sharp(body).metadata();
  assert.deepEqual([headers['content-type'], width, height], ['image/jpeg', 800, 1600]);
  assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
  assert.equal(await refusalOf(stranger.try.get(path)), '401 signed_out');
});

test('the bytes decide what is a photo, whatever the content type says', async (t) => {
  const { admin } = await serverFor(t);
  for (const format of ['png', 'webp']) {
    assert.equal((await tryUpload(admin, await picture().toFormat(format).toBuffer())).status, 200);
  }
  const whole = await picture(800, 800).jpeg().toBuffer();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'hello', drawing, whole.subarray(0, whole.length / 2)]) {
    assert.equal(await refusalOf(tryUpload(admin, Buffer.from(bytes))), '400 not_an_image');
  }
});

test('a photo past a limit is refused, naming the limit', async (t) => {
  const { admin } = await serverFor(t);
  const heavy = await tryUpload(admin, Buffer.alloc(LIMITS.photoBytes + 1));
  assert.deepEqual([heavy.status, heavy.body.message.includes('10 MB')], [413, true]);

  // A JPEG's frame header gives its height and width, here 8,000 each.
  const vast = await picture().jpeg().toBuffer();
  vast.write('1f401f40', vast.indexOf('ffc0', 0, 'hex') + 5, 'hex');
  const { status, body } = await tryUpload(admin, vast);
  assert.deepEqual([status, body.message.includes('60 megapixels')], [413, true]);
});

test("an upload can be retried under its own id, but can't take someone else's", async (t) => {
  const { admin, addPerson } = await serverFor(t);
  const id = randomUUID();
  const send = async (person) => tryUpload(person, await picture().jpeg().toBuffer(), `?id=${id}`);
  assert.deepEqual([(await send(admin)).body, (await send(admin)).body], [{ id }, { id }]);
  assert.equal(await refusalOf(send(await addPerson())), '409 already_exists');
});

test('photos that answer nothing do not pile up', async (t) => {
  const server = await serverFor(t);
  const challenge = await addChallenge(server.admin, { tasks: [{ prompt: 'Show us', answerKind: 'photo' }] });
  const me = await addWalker(server, challenge, 0);
  const photoId = await uploadPhoto(me);
  await me.post(`/tasks/${challenge.tasks[0].id}/response`, { photoId });
  const stored = () => server.database.db.selectFrom('photos').select('id').execute();

  for (let count = 0; count < 52; count += 1) await uploadPhoto(me);
  await dropAbandoned(server);
  assert.equal((await stored()).length, 51);
  server.clock.advance(41 * DAY_MS);
  await dropAbandoned(server);
  assert.deepEqual(await stored(), [{ id: photoId }]);
});
