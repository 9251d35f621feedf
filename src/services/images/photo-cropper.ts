import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { getCropRegion } from '@/lib/snapshot/crop-geometry';
import type { Size } from '@/models/geometry';
import { deleteCacheDirectory } from '../files/cache';
import type { PhotoCropper } from './image-processor';

/** High, because the image is encoded again after it is straightened. */
const JPEG_QUALITY = 0.95;

/** Android turns transparent pixels black in a JPEG. The picker names its copy by the file's type. */
function selectFormat(uri: string): SaveFormat {
  return /\.(jpe?g|hei[cf])$/i.test(uri) ? SaveFormat.JPEG : SaveFormat.PNG;
}

async function measureImage(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

/** Android scales bilinearly, which drops thin lines when one step more than halves an image. */
function resizeInSteps(context: ImageManipulatorContext, sourceSize: Size, size: Size): void {
  const stepCount = Math.ceil(
    Math.log2(Math.max(sourceSize.width / size.width, sourceSize.height / size.height)),
  );
  for (let step = stepCount - 1; step >= 0; step--) {
    context.resize({ width: size.width * 2 ** step, height: size.height * 2 ** step });
  }
}

async function saveImage(context: ImageManipulatorContext, format: SaveFormat): Promise<string> {
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

export const devicePhotoCropper: PhotoCropper = {
  async cropPhoto(photoUri, photoCorners) {
    // Loading applies the EXIF orientation.
    const context = ImageManipulator.manipulate(photoUri);
    try {
      const { rectangle, size, corners } = getCropRegion(photoCorners, await measureImage(context));
      resizeInSteps(context.crop(rectangle), rectangle, size);
      const uri = await saveImage(context, selectFormat(photoUri));
      return { uri, bytes: await new File(uri).bytes(), size, corners };
    } finally {
      // Otherwise the native bitmap stays in memory until the next garbage collection.
      context.release();
    }
  },
  deleteCachedPhotos: () => deleteCacheDirectory('ImageManipulator'),
};
