import type { Point, Transform } from '@/models/geometry';
import type { GuideTransform } from '@/models/guide';

export function applyTransform(transform: Transform, point: Point): Point {
  const cosine = Math.cos(transform.rotation) * transform.scale;
  const sine = Math.sin(transform.rotation) * transform.scale;
  return {
    x: cosine * point.x - sine * point.y + transform.tx,
    y: sine * point.x + cosine * point.y + transform.ty,
  };
}

export function applyGuideTransform(transform: GuideTransform, point: Point): Point {
  return applyTransform(transform, transform.mirrored ? { x: -point.x, y: point.y } : point);
}

export function invertTransform(transform: Transform): Transform {
  const scale = 1 / transform.scale;
  const rotation = -transform.rotation;
  const { x, y } = applyTransform(
    { tx: 0, ty: 0, scale, rotation },
    { x: transform.tx, y: transform.ty },
  );
  return { tx: -x, ty: -y, scale, rotation };
}
