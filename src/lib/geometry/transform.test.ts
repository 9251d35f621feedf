import { applyGuideTransform, applyTransform } from './transform';

const transform = { tx: 0.1, ty: 0.2, scale: 2, rotation: Math.PI / 2 };

it('scales and rotates clockwise about the origin before it translates', () => {
  expect(applyTransform(transform, { x: 0.5, y: 0 })).toEqual({
    x: expect.closeTo(0.1),
    y: expect.closeTo(1.2),
  });
});

it('mirrors a guide before it rotates', () => {
  expect(applyGuideTransform({ ...transform, mirrored: true }, { x: 0.5, y: 0 })).toEqual({
    x: expect.closeTo(0.1),
    y: expect.closeTo(-0.8),
  });
});
