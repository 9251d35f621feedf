import chroma from 'chroma-js';
import { clampNumber } from '@/lib/geometry/number';
import { MAX_COLOR_COUNT } from '@/models/limits';
import type { RgbaFrame } from '@/models/tracking';

type Rgb = [number, number, number];
type ColorCluster = { color: Rgb; pixelCount: number };

/** Colours within this RGB distance count as one. */
const MERGE_DISTANCE = 26;
/** The brightness of paper in a shadow, relative to the rest of the sheet. */
const SHADOW_BRIGHTNESS = 0.6;
/** The image's border is ignored, because it may show the desk. */
const MARGIN_FRACTION = 0.03;
/** A colour that covers less of the image is noise. */
const MIN_AREA_FRACTION = 0.001;
/** Bounds the clustering time for a photo with thousands of colours. */
const MAX_CELL_COUNT = 256;
/** A background with a higher CIELCh chroma is paint or coloured paper, and is suggested too. */
const MAX_PLAIN_PAPER_CHROMA = 30;

/** Returns the mean colour of each occupied cell of a histogram with 16 levels per channel. */
function createHistogram({ width, height, data }: RgbaFrame): ColorCluster[] {
  const cells = new Map<number, { sum: Rgb; pixelCount: number }>();
  const margin = Math.floor(Math.min(width, height) * MARGIN_FRACTION);
  for (let y = margin; y < height - margin; y++) {
    for (let x = margin; x < width - margin; x++) {
      const offset = (y * width + x) * 4;
      const red = data[offset];
      const green = data[offset + 1];
      const blue = data[offset + 2];
      const key = ((red >> 4) << 8) | ((green >> 4) << 4) | (blue >> 4);
      const cell = cells.get(key) ?? { sum: [0, 0, 0], pixelCount: 0 };
      if (cell.pixelCount === 0) cells.set(key, cell);
      cell.sum[0] += red;
      cell.sum[1] += green;
      cell.sum[2] += blue;
      cell.pixelCount += 1;
    }
  }
  return Array.from(cells.values(), ({ sum, pixelCount }) => ({
    color: scaleColor(sum, 1 / pixelCount),
    pixelCount,
  }));
}

function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

function subtractColors(first: Rgb, second: Rgb): Rgb {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

function getDotProduct(first: Rgb, second: Rgb): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** Returns whether `color` is near some mixture of `start` and `end`. */
function isMixture(color: Rgb, start: Rgb, end: Rgb): boolean {
  const direction = subtractColors(end, start);
  const offset = subtractColors(color, start);
  const fraction =
    getDotProduct(offset, direction) / Math.max(1, getDotProduct(direction, direction));
  const residual = subtractColors(offset, scaleColor(direction, clampNumber(fraction, 0, 1)));
  return Math.hypot(...residual) < MERGE_DISTANCE;
}

/** Returns whether `color` is `baseColor` under more or less light. */
function isShade(color: Rgb, baseColor: Rgb): boolean {
  const darkestColor = scaleColor(baseColor, SHADOW_BRIGHTNESS);
  return isMixture(color, darkestColor, scaleColor(baseColor, 1 / SHADOW_BRIGHTNESS));
}

/** Merges the shades of each pigment, and the edges where it mixes with the paper, into it. */
function clusterPigments(cells: ColorCluster[], paperColor: Rgb): ColorCluster[] {
  const getWeight = ({ color, pixelCount }: ColorCluster) =>
    pixelCount * Math.hypot(...subtractColors(color, paperColor)) ** 2;
  const weightedCells = cells
    .map((cell) => ({ cell, weight: getWeight(cell) }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_CELL_COUNT);
  const clusters: ColorCluster[] = [];

  for (const { cell } of weightedCells) {
    const cluster = clusters.find(
      ({ color }) => isShade(cell.color, color) || isMixture(cell.color, paperColor, color),
    );
    if (cluster) cluster.pixelCount += cell.pixelCount;
    else clusters.push({ ...cell });
  }
  return clusters;
}

function compareByArea(first: ColorCluster, second: ColorCluster): number {
  return second.pixelCount - first.pixelCount;
}

/** Returns the hex colours drawn on a sheet, by decreasing area, without the paper's own. */
export function extractColors(frame: RgbaFrame): string[] {
  const [paper, ...otherCells] = createHistogram(frame).sort(compareByArea);
  const pigmentCells = otherCells.filter(({ color }) => !isShade(color, paper.color));
  const clusters = clusterPigments(pigmentCells, paper.color);
  if (chroma(...paper.color).get('lch.c') > MAX_PLAIN_PAPER_CHROMA) clusters.push(paper);

  return clusters
    .filter(({ pixelCount }) => pixelCount >= MIN_AREA_FRACTION * frame.width * frame.height)
    .sort(compareByArea)
    .slice(0, MAX_COLOR_COUNT)
    .map(({ color }) => chroma(...color).hex());
}
