import { screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { storeLayerWithSnapshot } from '../../../../test/backup-fixtures';
import {
  dragHandle,
  getAnimatedPathData,
  openCanvas,
  performGesture,
  resumeCanvas,
} from '../../../../test/canvas-steps';
import { storeLayerFixture } from '../../../../test/fixtures';
import { adjustSlider, pressControl, relaunchApp } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/services/test-services';

const IDENTITY = { tx: 0, ty: 0, scale: 1, rotation: 0 };
const UUID = '00000000-0000-4000-8000-000000000000';
const SNAPSHOT_PATH = `snapshots/${UUID}/${UUID}.jpg`;
const PINCH_AND_TWIST = [
  { from: { x: 100, y: 200 }, to: { x: 110, y: 140 } },
  { from: { x: 200, y: 200 }, to: { x: 230, y: 210 } },
];

function openAddedLayer(previousFields = {}, draftFields = {}, services = createTestServices()) {
  const { pageId } = storeLayerFixture(services, previousFields);
  return openCanvas({ pageId, ...draftFields }, services);
}

/** Returns the distance between each two paths' starts, relative to the largest of them. */
function getRelativeDistances(pathDataList) {
  // A dot's arc starts at its leftmost point on the screen, which depends on the rotation.
  const starts = pathDataList
    .filter((pathData) => !pathData.includes('A'))
    .map((pathData) => pathData.match(/-?[\d.]+/g).map(Number));
  const distances = starts.flatMap(([x1, y1]) =>
    starts.map(([x2, y2]) => Math.hypot(x2 - x1, y2 - y1)),
  );
  return distances.map((distance) => distance / Math.max(...distances));
}

function getStackPathData() {
  const stack = screen.getByRole('img', { name: 'Page preview, 2 layers shown' });
  return within(stack)
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props.d);
}

it('stacks two layers as they were lined up, when the lower one has its own alignTransform', async () => {
  await openAddedLayer({
    alignTransform: { tx: 0.1, ty: -0.2, scale: 0.8, rotation: 0.6 },
    guideState: { transform: { tx: -0.1, ty: 0.05, scale: 1.2, rotation: 1, mirrored: true } },
  });
  await performGesture(PINCH_AND_TWIST);
  await dragHandle('Reference point 1', { x: 30, y: 40 });
  await pressControl('Finish aligning');
  const canvasPathData = [...getAnimatedPathData('previous-guide-path'), ...getAnimatedPathData()];

  await pressControl('Done');
  await pressControl('Save');

  expect(getRelativeDistances(getStackPathData())).toEqual(
    getRelativeDistances(canvasPathData).map((distance) => expect.closeTo(distance, 3)),
  );
});

it('moves the previous layer, and not the guide, while aligning', async () => {
  const { readRecords } = await openAddedLayer();

  await performGesture(PINCH_AND_TWIST);

  expect(readRecords()).toMatchObject({
    layer: { alignTransform: { scale: expect.closeTo(0.72), rotation: expect.closeTo(-0.53) } },
    guideParams: { transform: IDENTITY },
  });
});

it('does not move the previous layer while reference points are set', async () => {
  const { readRecords } = await openAddedLayer();

  await pressControl('Set points');
  await dragHandle('Reference point 1', { x: 30, y: 40 });
  await performGesture(PINCH_AND_TWIST);

  expect(readRecords().layer.alignTransform).toEqual(IDENTITY);
});

it('moves the previous layer by button', async () => {
  const { readRecords } = await openAddedLayer();

  await pressControl('Fine-tune');
  await pressControl('Move right');

  expect(readRecords().layer.alignTransform.tx).toBeCloseTo(-0.005, 6);
});

it('detects the sheet again and resets the alignment on Auto align', async () => {
  const { services, readRecords } = await openAddedLayer({}, { mode: 'live' });
  await performGesture(PINCH_AND_TWIST);

  await pressControl('Auto align');

  expect(services.camera.getResetCount()).toBe(1);
  expect(readRecords().layer.alignTransform).toEqual(IDENTITY);
});

it('reopens from More with the saved alignment after a relaunch', async () => {
  const { services } = await openAddedLayer();
  adjustSlider('Previous layer rotation', 3);

  await relaunchApp(services);
  await resumeCanvas();
  await pressControl('More');
  await pressControl('Align previous layer');

  expect(
    screen.getByRole('adjustable', { name: 'Previous layer rotation' }),
  ).toHaveAccessibilityValue({
    text: '15°',
  });
});

it('shows the previous layer’s snapshot instead of its guide', async () => {
  const services = createTestServices();
  const { pageId } = storeLayerWithSnapshot(services);

  await openCanvas({ pageId }, services);

  expect(
    within(screen.getByRole('img', { name: 'Previous layer' })).getByTestId('snapshot'),
  ).toBeOnTheScreen();
  expect(getAnimatedPathData('previous-guide-path')).toEqual([]);
});

it('moves the previous layer’s snapshot with the finger', async () => {
  const services = createTestServices();
  const { pageId } = storeLayerWithSnapshot(services);
  await openCanvas({ pageId }, services);

  await performGesture([{ from: { x: 150, y: 200 }, to: { x: 180, y: 160 } }]);

  // The paper is 265.86 × 376 points, and the snapshot starts at its centre.
  const { transform } = screen.getByTestId('previous-snapshot').props.jestAnimatedStyle.value;
  expect(transform.slice(0, 2)).toEqual([
    { translateX: expect.closeTo(132.93 + 30) },
    { translateY: expect.closeTo(188 - 40) },
  ]);
});

it('shows the previous layer’s guide when its snapshot file is missing', async () => {
  await openAddedLayer({ snapshotPath: SNAPSHOT_PATH });

  expect(getAnimatedPathData('previous-guide-path')).not.toEqual([]);
});

it('offers no alignment on a page’s first layer', async () => {
  await openCanvas();

  await pressControl('More');

  expect(screen.queryByRole('button', { name: 'Align previous layer' })).not.toBeOnTheScreen();
});
