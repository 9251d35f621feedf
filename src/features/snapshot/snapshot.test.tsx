import { act, fireEvent, screen } from '@testing-library/react-native';
import { getThumbnailPath } from '@/db/snapshot-files';
import { readStoredLayers, resumeDraftFixture } from '../../../test/entry-steps';
import { failMethod, readJournal, storeLayerFixture } from '../../../test/fixtures';
import {
  advanceTime,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';
import {
  listRenderedSnapshotPaths,
  PHOTO_URI,
  storeSnapshotLayerFixture,
  takePhoto,
  takeSnapshot,
} from '../../../test/snapshot-steps';

const UNSETTLED_PROMISE = new Promise(() => {});

function openReflection() {
  return resumeDraftFixture({ draftStep: 'reflection' });
}

async function openReflectionWithSnapshot(services = createTestServices()) {
  const layer = storeSnapshotLayerFixture(services, { draftStep: 'reflection' });
  await renderApp(services);
  await pressControl(/Resume/);
  return { services, layer };
}

function readSnapshotPath(services) {
  return readStoredLayers(services)[0].snapshotPath;
}

/** Clears the calls that a launch records. */
function resetCacheMocks({ imagePicker, imageProcessor }) {
  imagePicker.deleteCachedPhotos.mockClear();
  imageProcessor.deleteCachedPhotos.mockClear();
}

function expectCachesCleared({ imagePicker, imageProcessor }) {
  expect(imagePicker.deleteCachedPhotos).toHaveBeenCalled();
  expect(imageProcessor.deleteCachedPhotos).toHaveBeenCalled();
}

/** Suspends the next call of `mock`. Returns the function that resumes it. */
function suspendNextCall(mock) {
  const implementation = mock.getMockImplementation();
  let resumeCall;
  mock.mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => {
      resumeCall = resolve;
    });
    return implementation(...parameters);
  });
  return () => act(async () => resumeCall());
}

describe('adding a snapshot', () => {
  it('shows the snapshot on the saved page', async () => {
    const services = await openReflection();

    await takeSnapshot(services);
    await pressControl('Save');

    expect(listRenderedSnapshotPaths()).toContain(readSnapshotPath(services));
  });

  it('stores a rotated photo sideways', async () => {
    const services = await openReflection();
    await takePhoto(services);

    await pressControl('Rotate');
    await pressControl('Use snapshot');

    const [, , size] = services.imageProcessor.straightenImage.mock.lastCall;
    expect(size).toEqual({ width: 2048, height: 1536 });
  });

  it('processes the photo once after a double tap', async () => {
    const services = await openReflection();
    await takePhoto(services);
    const button = screen.getByRole('button', { name: 'Use snapshot' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(services.imageProcessor.straightenImage).toHaveBeenCalledTimes(1);
  });

  it('stores nothing when the user goes back during processing', async () => {
    const services = await openReflection();
    await takePhoto(services);
    const resumeCrop = suspendNextCall(services.imageProcessor.cropPhoto);
    await pressControl('Use snapshot');

    await pressControl('Back');
    await resumeCrop();

    expect(readSnapshotPath(services)).toBeUndefined();
  });

  it('stores a suggested colour once the user selects it', async () => {
    const services = createTestServices();
    const data = Uint8Array.of(200, 40, 40, 255);
    services.imageProcessor.readPixels.mockResolvedValue({ width: 1, height: 1, data });
    await openReflectionWithSnapshot(services);

    await pressControl('#C82828', 'checkbox');

    expect(readStoredLayers(services)[0].colors).toEqual(['#c82828']);
  });
});

describe('removing a snapshot', () => {
  it('deletes its files after confirmation', async () => {
    const { services } = await openReflectionWithSnapshot();

    await pressControl('Remove snapshot');
    await pressControl('Remove');

    expect(services.fileStore.listDirectory('snapshots')).toEqual([]);
  });

  it('changes nothing after Cancel', async () => {
    const { services, layer } = await openReflectionWithSnapshot();

    await pressControl('Remove snapshot');
    await pressControl('Cancel');

    expect(readSnapshotPath(services)).toBe(layer.snapshotPath);
  });
});

describe('cached copies', () => {
  it.each(['Use snapshot', 'Back'])('are deleted after %s', async (buttonName) => {
    const services = await openReflection();
    await takePhoto(services);
    resetCacheMocks(services);

    await pressControl(buttonName);

    expectCachesCleared(services);
  });

  it('are deleted when a photo finishes loading after Back', async () => {
    const services = await openReflection();
    const resumeCrop = suspendNextCall(services.imageProcessor.cropPhoto);
    await takePhoto(services);
    await pressControl('Back');
    resetCacheMocks(services);

    await resumeCrop();

    expect(services.imageProcessor.deleteCachedPhotos).toHaveBeenCalled();
  });

  it('are deleted after a cancellation', async () => {
    const services = await openReflection();
    resetCacheMocks(services);

    await takePhoto(services, { status: 'cancelled' });

    expect(services.imagePicker.deleteCachedPhotos).toHaveBeenCalled();
  });

  it('are deleted at launch', async () => {
    expectCachesCleared(await renderApp());
  });
});

describe('failures', () => {
  it.each([
    ['denied', /needs the camera/],
    ['blocked', /Camera access is off/],
    ['tooLarge', /over 110 megapixels/],
  ])('explains the status %s', async (status, message) => {
    await takePhoto(await openReflection(), { status });

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('explains a photo library error', async () => {
    const services = await openReflection();
    services.imagePicker.pickPhoto.mockRejectedValue(new Error('Failed to write a file'));

    await pressControl('Take snapshot');
    await pressControl('Choose a photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
  });

  it.each([
    [1_000_000_000, /not a picture/],
    [0, /out of space/],
  ])('names the cause of a failed load with %d free bytes', async (freeByteCount, message) => {
    const services = await openReflection();
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockReturnValue(freeByteCount);
    failMethod(services.imageProcessor, 'cropPhoto');

    await takePhoto(services);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('stores the photo on a retry after a full disk', async () => {
    const services = await openReflection();
    await takePhoto(services);
    const failure = failMethod(services.fileStore, 'writeFile');
    await pressControl('Use snapshot');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);

    failure.mockRestore();
    await pressControl('Use snapshot');

    expect(services.fileStore.readText(readSnapshotPath(services))).toBe('snapshot');
  });

  it('deletes the previous snapshot once a failed draft write is retried', async () => {
    const { services, layer } = await openReflectionWithSnapshot();
    const failure = failMethod(services.keyValueStore, 'set');
    await takeSnapshot(services);

    failure.mockRestore();
    await pressControl('Retry');

    expect(services.fileStore.hasFile(layer.snapshotPath)).toBe(false);
  });
});

describe('a photo taken while the app was killed', () => {
  async function killAppInCamera(services) {
    await takePhoto(services, UNSETTLED_PROMISE);
    services.imagePicker.getPendingPhotoUri.mockResolvedValueOnce(PHOTO_URI);
  }

  it('reaches the Reflection that requested it', async () => {
    const services = await openReflection();
    const [{ id }] = readStoredLayers(services);
    enterText('One sentence', 'Wider loops');
    await killAppInCamera(services);
    storeLayerFixture(services, { draftStep: 'reflection' });

    await relaunchApp(services);
    await pressControl('Use snapshot');

    const { snapshotPath } = readJournal(services).readLayer(id);
    expect(screen.getByLabelText('One sentence')).toHaveDisplayValue('Wider loops');
    expect(listRenderedSnapshotPaths()).toContain(getThumbnailPath(snapshotPath));
  });

  it('reaches the Edit screen that requested it', async () => {
    const services = await openReflection();
    await pressControl('Save');
    await pressControl('Edit');
    await killAppInCamera(services);

    await relaunchApp(services);
    await pressControl('Use snapshot');

    expect(screen.getByRole('button', { name: 'Retake snapshot' })).toBeOnTheScreen();
  });

  it('is read only once the app is active', async () => {
    const services = await openReflection();
    await killAppInCamera(services);
    await act(async () => services.appState.setStatus('background'));
    await relaunchApp(services);
    expect(services.imagePicker.getPendingPhotoUri).not.toHaveBeenCalled();

    await act(async () => services.appState.setStatus('active'));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Use snapshot' })).toBeOnTheScreen();
  });

  it('is reported when it cannot be read', async () => {
    const services = await openReflection();
    await takePhoto(services, UNSETTLED_PROMISE);
    failMethod(services.imagePicker, 'getPendingPhotoUri');

    await relaunchApp(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be brought back/);
  });
});
