// Stands in for expo-image-manipulator, really resizing and encoding the files of the file system's fake.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { files } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

const imageOf = (pipeline) => ({
  release() {},
  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    const { data, info } = await pipeline
      .toFormat(format, { quality: Math.round(compress * 100) })
      .toBuffer({ resolveWithObject: true });
    const uri = `file:///cache/ImageManipulator/${randomUUID()}`;
    files.set(uri, data);
    return { uri, width: info.width, height: info.height };
  },
});

function manipulate(uri) {
  let size = {};
  return {
    release() {},
    resize(next) {
      size = next;
      return this;
    },
    async renderAsync() {
      const pipeline = sharp(files.get(uri)).autoOrient();
      // Like the library, it finds out here that a file is no image.
      await pipeline.metadata();
      return imageOf(pipeline.resize({ ...size, fit: 'fill' }));
    },
  };
}

export const ImageManipulator = { manipulate };
