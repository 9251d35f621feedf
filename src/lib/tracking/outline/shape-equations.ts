import { getDotProduct, getNormalVector } from '@/lib/geometry/vector3';
import type { Quad, Size } from '@/models/geometry';
import { estimateFocalLengthRatio, getSheetShape, type SheetShape } from '../sheet-shape';
import { displaceCorners, UNIT_DISPLACEMENTS } from './fit-corners';
import type { Equation } from './least-squares';
import { getSideSupport, type Outline } from './measure-outline';

/** A 1% change of shape costs as much as one sample that is a pixel off. */
const SHAPE_WEIGHT = 10000;

/**
 * A side's tilt is visible only as convergence with the opposite side. While either has less than
 * this support, the pair is assumed to stay in the plane of the desk.
 */
const MIN_TILT_SUPPORT = 0.4;
const DESK_PLANE_WEIGHT = 1000;

/** Returns equations that hold the sheet to the shape and plane that it had at `referenceCorners`. */
export function createShapeEquations(
  corners: Quad,
  outline: Outline,
  referenceCorners: Quad,
  frameSize: Size,
): Equation[] {
  const focalLengthRatio = estimateFocalLengthRatio(referenceCorners, frameSize);
  const getShape = (quad: Quad) => getSheetShape(quad, frameSize, focalLengthRatio);
  const referenceShape = getShape(referenceCorners);
  const currentShape = getShape(corners);
  const displacedShapes = UNIT_DISPLACEMENTS.map((displacements) =>
    getShape(displaceCorners(corners, displacements)),
  );

  /** Linearises one measure of the shape by one-pixel finite differences. */
  function createEquation(getMeasure: (shape: SheetShape) => number, weight: number): Equation {
    const currentMeasure = getMeasure(currentShape);
    const coefficients = displacedShapes.map((shape) => getMeasure(shape) - currentMeasure);
    return { coefficients, value: getMeasure(referenceShape) - currentMeasure, weight };
  }

  const deskNormal = getNormalVector(...referenceShape.directions);
  const supports = outline.map(getSideSupport);
  const planeEquations = [0, 1]
    .filter((index) => Math.min(supports[index], supports[index + 2]) < MIN_TILT_SUPPORT)
    .map((index) =>
      createEquation(
        (shape) => getDotProduct(shape.directions[index], deskNormal),
        DESK_PLANE_WEIGHT,
      ),
    );
  return [
    createEquation((shape) => shape.logAspect, SHAPE_WEIGHT),
    createEquation((shape) => shape.skew, SHAPE_WEIGHT),
    ...planeEquations,
  ];
}
