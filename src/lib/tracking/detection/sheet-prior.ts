import { getMean } from '@/lib/collections';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { Quad, Size } from '@/models/geometry';
import type { EdgeColors } from '../color-difference';
import { getGrayLuma } from '../log-color';
import { getSheetShape } from '../sheet-shape';
import type { Candidate } from './candidate-quads';

/** A measure costs nothing up to `tolerance`, and `slope` for each unit beyond it. */
type SoftLimit = { tolerance: number; slope: number };

/** Corners need not measure 90°, since the focal length is assumed and paper curls. */
const SKEW_LIMIT: SoftLimit = { tolerance: 0.16, slope: 0.4 };

/** Drawing paper is rarely longer than 1.8 times its width. */
const LOG_ASPECT_LIMIT: SoftLimit = { tolerance: 0.6, slope: 0.6 };

/** The logarithm of the ratio of opposite sides' lengths. */
const FORESHORTENING_LIMIT: SoftLimit = { tolerance: 0.3, slope: 0.3 };

/** People aim the camera at their sheet. The offset is a fraction of the frame's size. */
const CENTER_OFFSET_LIMIT: SoftLimit = { tolerance: 0.15, slope: 4.5 };

/** Clutter easily forms a small rectangle. The measure is the frame's area ÷ the sheet's area. */
const INVERSE_AREA_LIMIT: SoftLimit = { tolerance: 8, slope: 0.02 };

/** Most paper is lighter or bluer than the desk. This is the penalty when no side is. */
const DARK_SHEET_PENALTY = 0.14;

/** A rectangle that is this dark and this long is a phone or a keyboard. */
const DEVICE_MAX_LUMA = getGrayLuma(70);
const DEVICE_MIN_LOG_ASPECT = 0.55;

function getLimitPenalty(value: number, { tolerance, slope }: SoftLimit): number {
  return slope * Math.max(0, Math.abs(value) - tolerance);
}

function isDarkerInside({ innerColor, outerColor }: EdgeColors): boolean {
  return innerColor.luma + innerColor.blueYellow / 2 < outerColor.luma + outerColor.blueYellow / 2;
}

function getCenterOffset(corners: Quad, { width, height }: Size): number {
  return Math.hypot(
    getMean(corners, ({ x }) => x / width - 0.5),
    getMean(corners, ({ y }) => y / height - 0.5),
  );
}

/** Returns how unlike a sheet on a desk a candidate is, in shape, position and colour. */
export function getPriorPenalty(sides: Candidate, corners: Quad, frameSize: Size): number {
  const { logAspect, skew } = getSheetShape(corners, frameSize);
  const inverseArea = (frameSize.width * frameSize.height) / getSignedArea(corners);
  const lines = sides.map((side) => side.start.outgoing.line);
  const darkFraction = lines.filter(isDarkerInside).length / lines.length;
  const isBlack =
    darkFraction > 0.5 && getMean(lines, (line) => line.innerColor.luma) < DEVICE_MAX_LUMA;
  if (isBlack && Math.abs(logAspect) > DEVICE_MIN_LOG_ASPECT) return Infinity;
  return (
    DARK_SHEET_PENALTY * darkFraction +
    getLimitPenalty(inverseArea, INVERSE_AREA_LIMIT) +
    getLimitPenalty(skew, SKEW_LIMIT) +
    getLimitPenalty(logAspect, LOG_ASPECT_LIMIT) +
    getLimitPenalty(Math.log(sides[0].length / sides[2].length), FORESHORTENING_LIMIT) +
    getLimitPenalty(Math.log(sides[1].length / sides[3].length), FORESHORTENING_LIMIT) +
    getLimitPenalty(getCenterOffset(corners, frameSize), CENTER_OFFSET_LIMIT)
  );
}
