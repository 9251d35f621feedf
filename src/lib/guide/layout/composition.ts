import { interpolateNumber, RADIANS_PER_DEGREE } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import type { Bounds } from '../bounds';
import type { Character } from '../character';
import type { GuideStyle } from '../guide-style';
import { FLOW_FIELDS, type Flows } from './flow-fields';
import { getDrawingArea } from './sheet';

export type Composition = Flows & {
  area: Bounds;
  /** The off-centre point for the dominant element. */
  focus: Point;
};

export function createComposition(
  character: Character,
  style: GuideStyle,
  paperAspect: number,
  random: Random,
): Composition {
  const area = getDrawingArea(paperAspect);
  const corner = {
    x: random.getSign(),
    y: random.getBoolean((1 + character.verticalBias) / 2) ? 1 : -1,
  };
  // The more elements there are to counter it, the further from the centre the focus can lie.
  const maxOffset = Math.min(0.42, 0.12 * style.elementCount);
  const focus = {
    x: corner.x * area.halfWidth * maxOffset * random.getNumber(0.55, 1),
    y: corner.y * area.halfHeight * maxOffset * random.getNumber(0.55, 1),
  };
  const deviationDegrees = random.getNumber(-1, 1) * interpolateNumber(4, 16, style.irregularity);
  const directionDegrees = random.pickItem(character.directionsDegrees) + deviationDegrees;
  const angle = -directionDegrees * RADIANS_PER_DEGREE;
  const createFlows = FLOW_FIELDS[random.pickItem(character.compositions)];
  return {
    area,
    focus,
    ...createFlows({ focus, angle, curvature: style.curvature }, random),
  };
}
