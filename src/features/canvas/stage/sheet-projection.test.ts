import { createSheetProjection, getPaperDirection, getPaperPoint } from './sheet-projection';

const TILTED_STAGE = {
  stageSize: { width: 340, height: 400 },
  viewportSize: { width: 300, height: 400 },
  sheetCorners: [
    { x: 0.3, y: 0.2 },
    { x: 0.7, y: 0.2 },
    { x: 0.9, y: 0.8 },
    { x: 0.1, y: 0.8 },
  ],
};

const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

it('projects the centre of the page to the intersection of the sheet’s diagonals', () => {
  expect(createSheetProjection(TILTED_STAGE, 1)({ x: 0, y: 0 })).toEqual(matchPoint(150, 160));
});

it('projects a point behind the camera below the viewport', () => {
  expect(createSheetProjection(TILTED_STAGE, 1)({ x: 0, y: 4 }).y).toBeGreaterThan(400);
});

it('maps a touch to the paper through the viewport’s offset in the stage', () => {
  expect(getPaperPoint(TILTED_STAGE, 1, { x: 290, y: 320 })).toEqual(matchPoint(0.5, 0.5));
});

it('maps right on the screen to left on a sheet that is upside down', () => {
  const [first, second, third, fourth] = TILTED_STAGE.sheetCorners;
  const stage = { ...TILTED_STAGE, sheetCorners: [third, fourth, first, second] };

  expect(getPaperDirection(stage, 1, { x: 1, y: 0 })).toEqual(matchPoint(-1, 0));
});
