import { applyTransform } from '@/lib/geometry/transform';
import { IDENTITY_TRANSFORM } from '@/models/geometry';
import { createAlignmentStore } from './alignment-store';

const matchNumbers = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 6)]));

function createStoreFixture(layer = { alignTransform: IDENTITY_TRANSFORM }) {
  const saveDraft = jest.fn();
  const { getState } = createAlignmentStore({ page: { paperAspect: 1 }, layer }, saveDraft);

  function saveLayer() {
    getState().saveAlignment();
    return saveDraft.mock.lastCall[0];
  }

  return { getState, saveLayer };
}

it('saves the inverse of the previous layer’s movement', () => {
  const { getState, saveLayer } = createStoreFixture();

  getState().updateOverlayTransform({ tx: 0.2, scale: 2, rotation: Math.PI / 2 });

  expect(saveLayer().alignTransform).toEqual(
    matchNumbers({ tx: 0, ty: 0.1, scale: 0.5, rotation: -Math.PI / 2 }),
  );
});

it('restores the previous layer’s movement from a saved alignTransform', () => {
  const { getState } = createStoreFixture({
    alignTransform: { tx: 0, ty: 0.1, scale: 0.5, rotation: -Math.PI / 2 },
  });

  expect(getState().overlayTransform).toEqual(
    matchNumbers({ tx: 0.2, ty: 0, scale: 2, rotation: Math.PI / 2 }),
  );
});

it('restores the previous layer’s opacity from the saved draft', () => {
  const { getState, saveLayer } = createStoreFixture();

  getState().setOverlayOpacity(0.2);

  expect(createStoreFixture(saveLayer()).getState().overlayOpacity).toBe(0.2);
});

it('wraps a rotation of more than a half turn', () => {
  const { getState } = createStoreFixture();

  getState().updateOverlayTransform({ rotation: 1.5 * Math.PI });

  expect(getState().overlayTransform.rotation).toBeCloseTo(-Math.PI / 2);
});

describe('reference points', () => {
  it('map each mark on the paper to the same mark on the page', () => {
    const { getState, saveLayer } = createStoreFixture();
    const pageMarks = [
      { x: -0.2, y: -0.1 },
      { x: 0.3, y: 0.1 },
    ];
    const paperMarks = [
      { x: -0.1, y: -0.3 },
      { x: 0.4, y: 0.2 },
    ];

    for (const index of [0, 1]) getState().setReferencePoint(index, pageMarks[index]);
    for (const index of [0, 1]) getState().alignReferencePoint(index, paperMarks[index]);

    expect(paperMarks.map((mark) => applyTransform(saveLayer().alignTransform, mark))).toEqual(
      pageMarks.map(matchNumbers),
    );
  });

  it('are set in page coordinates after the previous layer has moved', () => {
    const { getState } = createStoreFixture();
    getState().updateOverlayTransform({ tx: 0.2, scale: 2 });

    getState().setReferencePoint(0, { x: 0, y: 0.4 });

    expect(getState().referencePoints[0]).toEqual(matchNumbers({ x: -0.1, y: 0.2 }));
  });

  it('cannot be set on the same mark', () => {
    const { getState } = createStoreFixture();

    getState().setReferencePoint(0, { x: 0.35, y: 0.35 });

    expect(getState().referencePoints[0]).toEqual({ x: -0.35, y: -0.35 });
  });

  it('stop at the least scale when one is pulled onto the other', () => {
    const { getState } = createStoreFixture();

    getState().alignReferencePoint(0, { x: 0.35, y: 0.35 });

    expect(getState().overlayTransform.scale).toBe(0.25);
  });
});
