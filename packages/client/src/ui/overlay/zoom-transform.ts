import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';

export const MAX_ZOOM_SCALE = 4;

/** An offset from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** Scales the content about its centre, and then moves that centre to `x`, `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Keeps the content under the moving touches, and its edges outside the viewport. */
export function applyTouchMove(
  transform: ZoomTransform,
  previousTouches: Point[],
  touches: Point[],
  viewport: { width: number; height: number },
): ZoomTransform {
  if (touches.length === 0 || touches.length !== previousTouches.length) return transform;
  const previousSpan = computeSpan(previousTouches);
  const spanRatio = previousSpan > 0 ? computeSpan(touches) / previousSpan : 1;
  const scale = clamp(transform.scale * spanRatio, 1, MAX_ZOOM_SCALE);

  function computeOffset(axis: keyof Point, viewportLength: number): number {
    const previousFocus = meanBy(previousTouches, (touch) => touch[axis]);
    const focus = meanBy(touches, (touch) => touch[axis]);
    const contentFocus = (previousFocus - transform[axis]) / transform.scale;
    const maxOffset = (viewportLength * (scale - 1)) / 2;
    return clamp(focus - contentFocus * scale, -maxOffset, maxOffset);
  }

  return { scale, x: computeOffset('x', viewport.width), y: computeOffset('y', viewport.height) };
}

/** The distance between the first two touches, or 0 for a single touch. */
function computeSpan([first, second]: Point[]): number {
  return first && second ? Math.hypot(second.x - first.x, second.y - first.y) : 0;
}
