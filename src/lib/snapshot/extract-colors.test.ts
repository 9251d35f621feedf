import chroma from 'chroma-js';
import { extractColors } from './extract-colors';

const EDGE_PX = 100;
const FIRST_ROW_INDEX = 10;
const PAPER = '#f0ece4';

/** Paints one row of `background` in each of `rowColors`. */
function createFrame(rowColors, { background = PAPER, firstRowIndex = FIRST_ROW_INDEX } = {}) {
  const data = new Uint8Array(EDGE_PX * EDGE_PX * 4);
  for (let y = 0; y < EDGE_PX; y += 1) {
    const color = chroma(rowColors[y - firstRowIndex] ?? background).rgb();
    for (let x = 0; x < EDGE_PX; x += 1) data.set(color, (y * EDGE_PX + x) * 4);
  }
  return { width: EDGE_PX, height: EDGE_PX, data };
}

it('returns nothing for a blank sheet', () => {
  expect(extractColors(createFrame([]))).toEqual([]);
});

it('orders colours by area', () => {
  expect(extractColors(createFrame(['#c82828', '#2846c8', '#2846c8']))).toEqual([
    '#2846c8',
    '#c82828',
  ]);
});

it('omits shadows on the paper', () => {
  expect(extractColors(createFrame(['#c0bdb6', '#a8a5a0']))).toEqual([]);
});

it('omits the edge where a stroke mixes with the paper', () => {
  expect(extractColors(createFrame(['#dc8a86', '#c82828', '#dc8a86']))).toEqual(['#c82828']);
});

it('omits a strip of desk at the border', () => {
  expect(extractColors(createFrame(['#6b4f36', '#6b4f36'], { firstRowIndex: 0 }))).toEqual([]);
});

it('returns white chalk on black paper', () => {
  expect(extractColors(createFrame(['#f4f4f4'], { background: '#202024' }))).toEqual(['#f4f4f4']);
});

it('returns the colour of a fully painted sheet', () => {
  expect(extractColors(createFrame([], { background: '#2846c8' }))).toEqual(['#2846c8']);
});

it('returns at most six colours', () => {
  const colors = ['#ff0000', '#00ff00', '#0000ff', '#ffff00', '#ff00ff', '#00ffff', '#000000'];

  expect(extractColors(createFrame(colors))).toHaveLength(6);
});
