import { getStackOpacity } from './stack-opacity';

const BOTTOM_LAYER = { index: 0, isVisible: true, snapshotPath: 'bottom.jpg' };
const UPPER_LAYER = { index: 1, isVisible: true, snapshotPath: 'upper.jpg' };

it.each([
  ['the bottom snapshot', 1, BOTTOM_LAYER],
  ['an upper snapshot', 0.6, UPPER_LAYER],
  ['an upper guide', 1, { ...UPPER_LAYER, snapshotPath: undefined }],
  ['a layer that the user made transparent', 0, { ...UPPER_LAYER, stackOpacity: 0 }],
])('gives %s an opacity of %d', (_name, expectedOpacity, layer) => {
  expect(getStackOpacity(layer, [BOTTOM_LAYER, UPPER_LAYER])).toBe(expectedOpacity);
});

it('makes an upper snapshot opaque when every layer beneath it is hidden', () => {
  expect(getStackOpacity(UPPER_LAYER, [{ ...BOTTOM_LAYER, isVisible: false }, UPPER_LAYER])).toBe(
    1,
  );
});
