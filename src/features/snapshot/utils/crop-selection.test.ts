import { getSheetCorners } from '../../../../test/sheet-photo';
import { createInitialSelection } from './crop-selection';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const ASPECTS = { portrait: 210 / 297, landscape: 297 / 210, square: 1 };

it.each([
  ['landscape', 'portrait', 1],
  ['portrait', 'landscape', 1],
  ['portrait', 'portrait', 0],
  ['landscape', 'square', 0],
  ['square', 'portrait', 0],
])('gives a %s sheet on a %s page a turn count of %d', (sheetShape, pageShape, expectedCount) => {
  const corners = getSheetCorners({ sheetAspect: ASPECTS[sheetShape] });

  const selection = createInitialSelection(corners, PHOTO_SIZE, ASPECTS[pageShape]);

  expect(selection.turnCount).toBe(expectedCount);
});

it('does not turn a photo without a detected sheet', () => {
  expect(createInitialSelection(null, PHOTO_SIZE, ASPECTS.landscape).turnCount).toBe(0);
});
