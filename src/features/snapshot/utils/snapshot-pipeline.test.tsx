/**
 * The phone's image code runs unchanged, on Skia's WebAssembly build.
 *
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 */

import '@shopify/react-native-skia/jestSetup';
import { Skia } from '@shopify/react-native-skia';
import { Paths } from 'expo-file-system';
import sharp from 'sharp';
import { WHOLE_IMAGE_CORNERS } from '@/lib/snapshot/crop-geometry';
import { extractColors } from '@/lib/snapshot/extract-colors';
import { devicePhotoCropper } from '@/services/images/photo-cropper';
import { createSkiaRenderer } from '@/services/images/skia-renderer';
import { unreleasedObjects } from '../../../../test/services/image-manipulator-mock';
import {
  listNativeFiles,
  resetFileSystem,
  writeNativeFile,
} from '../../../../test/services/native-file-system';
import { A_SERIES_ASPECT, createSheetPhoto, measureMarkError } from '../../../../test/sheet-photo';
import { getPhotoCorners, rotateCorners } from './crop-selection';
import { createSnapshotImages, loadPhoto } from './snapshot-pipeline';

jest.mock('expo-image-manipulator', () =>
  require('../../../../test/services/image-manipulator-mock'),
);

const imageProcessor = { ...devicePhotoCropper, ...createSkiaRenderer(Skia) };

beforeEach(resetFileSystem);

/** Accepts the corners that the Crop screen starts with, after `turnCount` presses of Rotate. */
async function processPhoto(content, { fileName = 'photo.jpg', turnCount = 0 } = {}) {
  const { uri } = writeNativeFile(Paths.cache, `ImagePicker/${fileName}`, new Uint8Array(content));
  const photo = await loadPhoto(imageProcessor, uri);
  const corners = rotateCorners(photo.sheetCorners ?? WHOLE_IMAGE_CORNERS, turnCount);
  return createSnapshotImages(
    imageProcessor,
    photo,
    getPhotoCorners({ turnCount, corners }),
    A_SERIES_ASPECT,
  );
}

function createBlankImage(width, height, background = '#808080') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function readMetadata(bytes) {
  return sharp(Buffer.from(bytes)).metadata();
}

describe('straightens to within 1% of the sheet width', () => {
  it.each([
    ['a sheet seen from above', { tilt: 0, roll: 0 }],
    ['a sheet tilted by 17°', { tilt: 0.3, roll: -0.2 }],
    ['a sheet tilted by 40°', { tilt: 0.7, roll: 0.05 }],
    ['a photo from a wider lens', { focalLengthRatio: 0.67 }],
    ['a 48-megapixel photo', { width: 6000, height: 8000, orientation: 6 }],
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => [
      `EXIF orientation ${orientation}`,
      { orientation, width: 600, height: 800 },
    ]),
  ])('%s', async (_name, options) => {
    const { snapshot } = await processPhoto(await createSheetPhoto(options));

    expect(await measureMarkError(snapshot)).toBeLessThan(0.01);
  });

  it('a square sheet on an A-series page', async () => {
    const { snapshot } = await processPhoto(await createSheetPhoto({ sheetAspect: 1, tilt: 0.3 }));

    expect(await measureMarkError(snapshot, 1)).toBeLessThan(0.01);
  });

  it.each([1, 2, 3])('a photo turned by %d × 90°', async (turnCount) => {
    const uprightPhoto = await createSheetPhoto({ width: 600, height: 800 });
    const photo = await sharp(uprightPhoto)
      .rotate(-90 * turnCount)
      .toBuffer();

    const { snapshot } = await processPhoto(photo, { turnCount });

    expect(await measureMarkError(snapshot)).toBeLessThan(0.01);
  });
});

it.each([
  ['a panorama', 16_000, 2000, { width: 2048, height: 256 }],
  ['a strip one pixel high', 5000, 1, { width: 2048, height: 1 }],
  ['a tiny image', 3, 2, { width: 3, height: 2 }],
  ['a single pixel', 1, 1, { width: 1, height: 1 }],
])('stores %s as a JPEG in its own proportions', async (_name, width, height, expectedSize) => {
  const { snapshot } = await processPhoto(await createBlankImage(width, height).jpeg().toBuffer());

  expect(await readMetadata(snapshot)).toMatchObject({ format: 'jpeg', ...expectedSize });
});

it('draws a transparent PNG on white', async () => {
  const png = await createBlankImage(40, 30, '#00000000').png().toBuffer();

  const { snapshot } = await processPhoto(png, { fileName: 'photo.png' });

  const { channels } = await sharp(Buffer.from(snapshot)).stats();
  expect(channels.map((channel) => channel.min)).toEqual([255, 255, 255]);
});

it('rejects a picked file that is not an image', async () => {
  await expect(processPhoto(Buffer.from('not an image'))).rejects.toThrow('unsupported');
});

it('rejects a stored snapshot that is not an image', async () => {
  await expect(imageProcessor.resizeImage(Uint8Array.of(1, 2, 3), 400)).rejects.toThrow('3 bytes');
});

describe('for a photo of a sheet', () => {
  let images;

  beforeEach(async () => {
    images = await processPhoto(await createSheetPhoto({ width: 600, height: 800 }));
  });

  it('stores no EXIF data', async () => {
    expect((await readMetadata(images.snapshot)).exif).toBeUndefined();
  });

  it('creates a thumbnail 400 px long', async () => {
    expect(await readMetadata(images.thumbnail)).toMatchObject({ width: 283, height: 400 });
  });

  it('finds one colour for each of its five marks', async () => {
    const frame = await imageProcessor.readPixels(images.snapshot, 240, 'nearest');

    expect(extractColors(frame)).toHaveLength(5);
  });

  it('releases every native bitmap', () => {
    expect(unreleasedObjects.size).toBe(0);
  });

  it('deletes its own cached copies on request', () => {
    imageProcessor.deleteCachedPhotos();

    expect(listNativeFiles(Paths.cache)).toEqual(['ImagePicker/photo.jpg']);
  });
});
