import { createEllipse, createPolyline, type Placement, placeShapes, type Shape } from './shapes';

export const SKIN_COLORS = ['#efc3a4', '#d29a72', '#a06a45', '#5d3a26'];

const SHADOW_OFFSET = { x: -0.1, y: 0.05 };

/** Returns a hand that holds a pen, over its shadow. Without rotation, the forearm points right. */
export function createHand(placement: Placement, color: string): Shape[] {
  const pen = {
    points: createPolyline([-0.36, 0.04], [0.1, -0.3]),
    color: '#1b1b22',
    strokeWidth: 0.035,
  };
  const forearm = {
    points: createPolyline([0.1, -0.12], [1.3, -0.19], [1.3, 0.19], [0.1, 0.12]),
    color,
  };
  const palm = { points: createEllipse(0, 0, 0.23, 0.18), color };
  const fingers = [-0.12, -0.04, 0.05, 0.13].map((y) => ({
    points: createPolyline([-0.1, y], [-0.23, y * 1.1], [-0.3, y * 0.6]),
    color,
    strokeWidth: 0.07,
  }));
  const shapes = [pen, forearm, palm, ...fingers];
  const shadows = [forearm, palm].map((shape) => ({
    ...shape,
    color: '#000',
    opacity: 0.35,
    isBlurred: true,
  }));
  const shadowPlacement = {
    ...placement,
    x: placement.x + SHADOW_OFFSET.x,
    y: placement.y + SHADOW_OFFSET.y,
  };
  return [...placeShapes(shadows, shadowPlacement), ...placeShapes(shapes, placement)];
}
