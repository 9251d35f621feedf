import { createRandom } from '@/lib/random';
import { sampleSequence, trackScenes } from '../../../test/scenes/run-sequence';
import { createScene, moveSheet } from '../../../test/scenes/scene';
import { SEQUENCE_FACTORIES } from '../../../test/scenes/sequences';

it.each([
  'sheet turned by 120°',
  'hand over a corner',
  'strokes and paint',
  'one side panned out of view',
])('stays within 2 px in at least 57 of 60 frames: %s', async (name) => {
  const results = await trackScenes(sampleSequence(SEQUENCE_FACTORIES[name](createRandom(1))));

  expect(results.filter((result) => result.errorPx <= 2).length).toBeGreaterThanOrEqual(57);
});

it('does not move under sensor noise', async () => {
  const results = await trackScenes(new Array(12).fill(createScene(createRandom(1))));

  expect(new Set(results.map((result) => JSON.stringify(result.corners))).size).toBe(1);
});

it('gives a turned sheet its previous corner order after a loss', async () => {
  const scene = createScene(createRandom(1));
  const turningScenes = Array.from({ length: 14 }, (_, index) =>
    moveSheet(scene, { rotation: 0.1 * index }),
  );
  const emptyScenes = new Array(10).fill({ ...scene, sheetShapes: [] });
  const returnedScenes = new Array(7).fill(moveSheet(scene, { rotation: 1.5 }));

  const results = await trackScenes([...turningScenes, ...emptyScenes, ...returnedScenes]);

  expect(results.at(-1).errorPx).toBeLessThan(1);
});
