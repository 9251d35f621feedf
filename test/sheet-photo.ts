import sharp from 'sharp';

export const A_SERIES_ASPECT = 210 / 297;

/** Coloured discs on the sheet. `x` and `y` are fractions of its width and height. */
const SHEET_MARKS = [
  { x: 0.15, y: 0.12, color: [200, 40, 40] },
  { x: 0.82, y: 0.2, color: [40, 150, 60] },
  { x: 0.85, y: 0.88, color: [40, 70, 200] },
  { x: 0.2, y: 0.8, color: [235, 190, 30] },
  { x: 0.5, y: 0.5, color: [150, 50, 170] },
];
/** In sheet widths. */
const MARK_RADIUS = 0.06;
const MARK_VERTEX_COUNT = 48;
const MARK_COLOR_TOLERANCE = 30;

/** What a camera stores for each EXIF orientation, given the upright image. */
const ORIENTATION_ENCODINGS = {
  1: { isMirrored: false, degrees: 0 },
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 270 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 90 },
};

/** Maps a fraction of the sheet to a fraction of the photo, through a pinhole camera. */
function projectSheetPoint(point, options = {}) {
  const { width = 1200, height = 1600, sheetAspect = A_SERIES_ASPECT } = options;
  const { tilt = 0.5, roll = 0.12, focalLengthRatio = 0.75 } = options;
  const x = point.x - 0.5;
  const y = (point.y - 0.5) / sheetAspect;
  const distance = 2.3 * focalLengthRatio;
  const scale = (focalLengthRatio * Math.max(width, height)) / (distance - y * Math.sin(tilt));
  const imageX = x * scale;
  const imageY = y * Math.cos(tilt) * scale;
  return {
    x: 0.5 + (imageX * Math.cos(roll) - imageY * Math.sin(roll)) / width,
    y: 0.5 + (imageX * Math.sin(roll) + imageY * Math.cos(roll)) / height,
  };
}

export function getSheetCorners(options = {}) {
  const corners = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  return corners.map((corner) => projectSheetPoint(corner, options));
}

function getMarkOutline(mark, options) {
  const { sheetAspect = A_SERIES_ASPECT } = options;
  return Array.from({ length: MARK_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / MARK_VERTEX_COUNT;
    const x = mark.x + MARK_RADIUS * Math.cos(angle);
    const y = mark.y + MARK_RADIUS * Math.sin(angle) * sheetAspect;
    return projectSheetPoint({ x, y }, options);
  });
}

/** Returns a JPEG, with EXIF and GPS data, of a tilted sheet with `SHEET_MARKS` on a desk. */
export async function createSheetPhoto(options = {}) {
  const { width = 1200, height = 1600, orientation = 1 } = options;
  const formatPolygon = (points, fill) =>
    `<polygon points="${points.map(({ x, y }) => `${x * width},${y * height}`).join(' ')}" fill="${fill}"/>`;
  const marks = SHEET_MARKS.map((mark) =>
    formatPolygon(getMarkOutline(mark, options), `rgb(${mark.color})`),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#6b4f36"/>
    ${formatPolygon(getSheetCorners(options), '#f1ede4')}${marks.join('')}
  </svg>`;
  const { isMirrored, degrees } = ORIENTATION_ENCODINGS[orientation];

  return sharp(Buffer.from(svg))
    .flop(isMirrored)
    .rotate(degrees)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg({ quality: 90 })
    .toBuffer();
}

function findMarkCenter({ data, info }, color) {
  const sum = { x: 0, y: 0, pixelCount: 0 };
  const { abs, floor } = Math;
  for (let index = 0; index < info.width * info.height; index += 1) {
    const offset = index * info.channels;
    const difference =
      abs(data[offset] - color[0]) +
      abs(data[offset + 1] - color[1]) +
      abs(data[offset + 2] - color[2]);
    if (difference > MARK_COLOR_TOLERANCE) continue;
    sum.x += (index % info.width) + 0.5;
    sum.y += floor(index / info.width) + 0.5;
    sum.pixelCount += 1;
  }
  return { x: sum.x / sum.pixelCount, y: sum.y / sum.pixelCount };
}

/**
 * Returns the largest distance of a mark in a straightened image from its position on the real
 * sheet, in sheet widths. A stretched image has an error too, and a missing mark gives NaN.
 */
export async function measureMarkError(bytes, sheetAspect = A_SERIES_ASPECT) {
  const image = await sharp(Buffer.from(bytes)).raw().toBuffer({ resolveWithObject: true });
  const errors = SHEET_MARKS.map((mark) => {
    const { x, y } = findMarkCenter(image, mark.color);
    return Math.hypot(x / image.info.width - mark.x, y / image.info.width - mark.y / sheetAspect);
  });
  return Math.max(...errors);
}
