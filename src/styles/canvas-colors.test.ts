import chroma from 'chroma-js';
import { CANVAS_COLORS } from './canvas-colors';

it.each([
  ['white', '#F6F1E7'],
  ['toned', '#B9A27C'],
  ['black', '#26262A'],
])('gives the guide a contrast of at least 4.5 on %s paper', (paperTone, paperColor) => {
  expect(chroma.contrast(CANVAS_COLORS.liveGuide[paperTone], paperColor)).toBeGreaterThanOrEqual(
    4.5,
  );
});
