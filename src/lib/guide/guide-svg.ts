import { roundToDecimals } from '@/lib/geometry/number';
import { type GuideGeometry, UNITS_PER_PAPER_WIDTH } from '@/models/guide-geometry';
import { type GuidePath, getGuidePaths, REGION_OPACITY } from './guide-paths';

function formatPathElement(
  { kind, pathData, strokeWidth }: GuidePath,
  color: string,
  regionOpacity: number,
): string {
  switch (kind) {
    case 'stroke':
      return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${strokeWidth.toFixed(1)}"/>`;
    case 'region':
      return `<path d="${pathData}" fill="${color}" fill-opacity="${regionOpacity}"/>`;
    case 'dots':
      return `<path d="${pathData}" fill="${color}"/>`;
  }
}

/**
 * Returns an SVG element whose view box is the whole sheet. It has no background and no size, so
 * it fills its container. `color` is a CSS colour and is not escaped.
 */
export function formatGuideSvg(
  geometry: GuideGeometry,
  paperAspect: number,
  color: string,
  regionOpacity = REGION_OPACITY,
): string {
  const width = UNITS_PER_PAPER_WIDTH;
  const height = roundToDecimals(width / paperAspect, 2);
  const pathElements = getGuidePaths(geometry, ({ x, y }) => ({
    x: width / 2 + x * width,
    y: height / 2 + y * width,
  })).map((path) => formatPathElement(path, color, regionOpacity));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${pathElements.join('')}</svg>`;
}
