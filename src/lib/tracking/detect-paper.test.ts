import { createRandom } from '@/lib/random';
import { DESK_NAMES } from '../../../test/scenes/desks';
import { createGrayFrame, createRectangleFrame } from '../../../test/scenes/plain-frames';
import { renderScene } from '../../../test/scenes/render-scene';
import { createScene, getExpectedCorners } from '../../../test/scenes/scene';
import { SEQUENCE_FACTORIES } from '../../../test/scenes/sequences';
import {
  createDrawingBoardStill,
  createOccludedStill,
  createStackStill,
} from '../../../test/scenes/stills';
import { getMaxCornerDistance } from './corners';
import { detectPaper } from './detect-paper';

async function measureErrorPx(scene) {
  const corners = detectPaper(await renderScene(scene));
  return corners ? getMaxCornerDistance(corners, getExpectedCorners(scene)) : Infinity;
}

function roundCorners(corners) {
  return corners.map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

it('returns the corners clockwise from the top left', () => {
  const frame = createRectangleFrame({ left: 50, top: 60, right: 190, bottom: 260 });

  expect(roundCorners(detectPaper(frame))).toEqual([
    [50, 60],
    [190, 60],
    [190, 260],
    [50, 260],
  ]);
});

it('returns the corners of a large photo in its own pixels', () => {
  const frame = createRectangleFrame(
    { left: 201, top: 100, right: 800, bottom: 551 },
    { width: 960, height: 720 },
  );

  expect(roundCorners(detectPaper(frame))).toEqual([
    [201, 100],
    [800, 100],
    [800, 551],
    [201, 551],
  ]);
});

it.each(DESK_NAMES)('finds white paper on the %s desk within 1 px', async (deskName) => {
  expect(await measureErrorPx(createScene(createRandom(1), { deskName }))).toBeLessThan(1);
});

it.each(['toned', 'black'])('finds %s paper within 1 px', async (paper) => {
  expect(await measureErrorPx(createScene(createRandom(2), { paper }))).toBeLessThan(1);
});

it('finds a corner under a hand within 2 px', async () => {
  expect(await measureErrorPx(createOccludedStill(createRandom(3)))).toBeLessThan(2);
});

it('prefers the sheet to the board under it', async () => {
  expect(await measureErrorPx(createDrawingBoardStill(createRandom(4)))).toBeLessThan(1);
});

it('finds the top sheet of a stack within 2 px', async () => {
  expect(await measureErrorPx(createStackStill(createRandom(10)))).toBeLessThan(2);
});

it('takes the crease of an open sketchbook as a side', async () => {
  const scene = SEQUENCE_FACTORIES['open sketchbook'](createRandom(5)).getScene(0);

  expect(await measureErrorPx(scene)).toBeLessThan(2);
});

it('prefers the sheet to a rectangle painted on it', () => {
  const frame = createGrayFrame((x, y) => {
    if (x >= 70 && x < 170 && y >= 90 && y < 230) return 110;
    return x >= 50 && x < 190 && y >= 60 && y < 260 ? 230 : 60;
  });

  expect(roundCorners(detectPaper(frame))[0]).toEqual([50, 60]);
});

it.each(DESK_NAMES)('returns null for the %s desk without a sheet', async (deskName) => {
  const scene = { ...createScene(createRandom(6), { deskName }), sheetShapes: [] };

  expect(detectPaper(await renderScene(scene))).toBeNull();
});

it('returns null for a checkerboard', () => {
  const frame = createGrayFrame((x, y) => ((Math.floor(x / 45) + Math.floor(y / 45)) % 2) * 200);

  expect(detectPaper(frame)).toBeNull();
});

it('returns null for a black rectangle with the shape of a phone', () => {
  const frame = createGrayFrame((x, y) => (x >= 80 && x < 160 && y >= 75 && y < 245 ? 20 : 180));

  expect(detectPaper(frame)).toBeNull();
});

it.each([
  [0, 0],
  [1, 1],
  [2000, 3],
])('returns null for a frame of %i × %i pixels', (width, height) => {
  expect(detectPaper(createGrayFrame(() => 0, { width, height }))).toBeNull();
});

it('refuses data that does not have four bytes per pixel', () => {
  expect(() => detectPaper({ width: 10, height: 10, data: new Uint8Array(300) })).toThrow(
    'frame.data must have 400 bytes for 10 × 10 pixels, received 300',
  );
});
