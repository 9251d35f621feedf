import { getSeedPalette } from './seed-palette';

it('uses the guide colour for a layer without colours', () => {
  expect(getSeedPalette([])).toMatchObject({
    strokeColors: ['#2B2A33'],
    regionColors: ['#2B2A33'],
  });
});

it('gives dark colours to strokes and pale colours to regions', () => {
  expect(getSeedPalette(['#e9c46a', '#3d5a80'])).toMatchObject({
    strokeColors: ['#3d5a80'],
    regionColors: ['#e9c46a'],
  });
});

it('draws strokes in the guide colour when every colour is pale', () => {
  expect(getSeedPalette(['#e9c46a']).strokeColors).toEqual(['#2B2A33']);
});

it('fills regions with the dark colours when no colour is pale', () => {
  expect(getSeedPalette(['#3d5a80']).regionColors).toEqual(['#3d5a80']);
});

it.each(['#ffffff', '#f6f1e7'])('omits %s, which is invisible on paper', (color) => {
  expect(getSeedPalette([color])).toMatchObject({
    strokeColors: ['#2B2A33'],
    regionColors: ['#2B2A33'],
  });
});
