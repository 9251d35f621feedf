import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createStores } from '@/store/create-stores';
import { createSnapshotWriter } from '@/store/snapshot-writer';
import { readJournal, storeLayerFixture } from './fixtures';
import { advanceTime, pressControl } from './render-app';

export const PHOTO_URI = 'file:///cache/ImagePicker/photo.jpg';

/** Like `storeLayerFixture`, with a snapshot and its thumbnail. Call this before `renderApp`. */
export function storeSnapshotLayerFixture(services, fields = {}) {
  const { id } = storeLayerFixture(services, fields);
  const images = { snapshot: strToU8(`snapshot ${id}`), thumbnail: strToU8(`thumbnail ${id}`) };
  createSnapshotWriter(services, createStores(services)).setSnapshot(id, images);
  return readJournal(services).readLayer(id);
}

/** Opens the camera from Reflection or Edit. A picked photo opens the Crop screen. */
export async function takePhoto(services, result = { status: 'picked', uri: PHOTO_URI }) {
  services.imagePicker.takePhoto.mockResolvedValueOnce(result);
  await pressControl(/^(Take|Retake) snapshot$/);
  await pressControl('Take a photo');
  await advanceTime();
}

/** Adds or retakes a snapshot from Reflection or Edit, and returns to that screen. */
export async function takeSnapshot(services) {
  await takePhoto(services);
  await pressControl('Use snapshot');
}

/** Returns the file paths of the snapshots and thumbnails drawn in `container`, from the bottom up. */
export function listRenderedSnapshotPaths(container = screen) {
  return container
    .queryAllByTestId('snapshot', { includeHiddenElements: true })
    .map((image) => image.props.source[0].uri.replace('file:///documents/', ''));
}
