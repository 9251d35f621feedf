// Renders the app icon, adaptive icon, splash image and notification icon into src/assets/images.
import sharp from 'sharp';
import { THEMES } from '@/styles/themes';

const OUTPUT_DIRECTORY = 'src/assets/images';
const { accent, background, guideStroke, paperBackground } = THEMES.dark.colors;

// The artwork is centred on the origin of a view box that is 1024 units wide.
const SHEET = 'x="-235" y="-315" width="470" height="630" rx="34"';
const LOOP =
  'd="M-150 205C-30 215 55 130 20 62C-5 15-80 35-68 92C-52 165 120 110 128-50' +
  'C133-150 20-165 10-100C2-45 150-60 152-215" fill="none" stroke-width="26" stroke-linecap="round"';

const COLOR_ARTWORK = `
  <rect ${SHEET} fill="${accent}" opacity="0.55" transform="rotate(-17) translate(-36 -14)"/>
  <rect ${SHEET} fill="${accent}" transform="rotate(-6) translate(-8 -8)"/>
  <g transform="rotate(6) translate(26 0)">
    <rect ${SHEET} fill="${paperBackground}" opacity="0.93"/>
    <circle cx="-52" cy="-95" r="112" fill="${accent}" opacity="0.45"/>
    <path ${LOOP} stroke="${guideStroke}"/>
  </g>`;

/** Android reads only the alpha channel of themed and notification icons. */
const MONOCHROME_ARTWORK = `
  <mask id="loop"><rect ${SHEET} fill="white"/><path ${LOOP} stroke="black"/></mask>
  <g transform="rotate(6)"><rect ${SHEET} fill="white" mask="url(#loop)"/></g>`;

function renderArtwork(artwork: string, scale: number, sizePx: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024"
    width="${sizePx}" height="${sizePx}"><g transform="scale(${scale})">${artwork}</g></svg>`;
  return sharp(Buffer.from(svg));
}

// An adaptive icon's mask can remove everything outside the central 61%.
const IMAGES = {
  icon: renderArtwork(COLOR_ARTWORK, 1.05, 1024).flatten({ background }),
  'adaptive-icon': renderArtwork(COLOR_ARTWORK, 0.68, 1024),
  'monochrome-icon': renderArtwork(MONOCHROME_ARTWORK, 0.68, 1024),
  'splash-icon': renderArtwork(COLOR_ARTWORK, 1.15, 1024),
  'notification-icon': renderArtwork(MONOCHROME_ARTWORK, 1.4, 96),
};

for (const [name, image] of Object.entries(IMAGES)) {
  image.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
