import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';
import { writeNativeFile } from './native-file-system';

/* expo-image-manipulator as its native source behaves, with sharp as the bitmap library. */

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The contexts and images that still hold a native bitmap. */
export const unreleasedObjects = new Set();

let savedFileCount = 0;

function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function renderBitmap(pipeline) {
  return pipeline.raw().toBuffer({ resolveWithObject: true });
}

function openBitmap({ data, info: { width, height, channels } }) {
  return sharp(data, { raw: { width, height, channels } });
}

function createImageRef(bitmap) {
  return createSharedObject({
    width: bitmap.info.width,
    height: bitmap.info.height,
    async saveAsync({ format, compress }) {
      const pipeline = openBitmap(bitmap);
      // As on Android, a JPEG's transparent pixels become black.
      if (format === 'jpeg') pipeline.flatten().jpeg({ quality: compress * 100 });
      else pipeline.png();

      savedFileCount += 1;
      const path = `ImageManipulator/${savedFileCount}.${format}`;
      return {
        uri: writeNativeFile(Paths.cache, path, new Uint8Array(await pipeline.toBuffer())).uri,
      };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    let task = renderBitmap(sharp(Buffer.from(new File(uri).bytesSync())).autoOrient());

    function addTransformer(transformPipeline) {
      task = task.then((bitmap) => renderBitmap(transformPipeline(openBitmap(bitmap))));
      return context;
    }

    const context = createSharedObject({
      crop: ({ originX, originY, width, height }) =>
        addTransformer((pipeline) =>
          pipeline.extract({ left: originX, top: originY, width, height }),
        ),
      resize: (size) => addTransformer((pipeline) => pipeline.resize({ ...size, fit: 'fill' })),
      renderAsync: () => task.then(createImageRef),
    });
    return context;
  },
};
