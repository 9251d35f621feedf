import { createUnitSquareHomography } from '@/lib/geometry/homography';

export const SCENE_SIZE_PX = { width: 720, height: 960 };

/**
 * Maps desk coordinates, in which the sheet at rest is the unit square, to scene pixels. The
 * corners are those of an A-series sheet seen through a 65° lens that is tilted by 11°.
 */
export const DESK_TO_SCENE = createUnitSquareHomography([
  { x: 96, y: 136 },
  { x: 563, y: 114 },
  { x: 649, y: 816 },
  { x: 84, y: 849 },
]);
