import { expect, test } from 'vitest';
import { applyTouchMove, IDENTITY_TRANSFORM } from './zoom-transform.ts';

const DOUBLED_TRANSFORM = { scale: 2, x: 0, y: 0 };

/** Moves touches along the x axis of a viewport that is 400 wide. */
function moveTouches(transform, previousOffsets, offsets) {
  const toPoint = (x) => ({ x, y: 0 });
  const viewport = { width: 400, height: 800 };
  return applyTouchMove(transform, previousOffsets.map(toPoint), offsets.map(toPoint), viewport);
}

test('a pinch zooms about the point between the touches', () => {
  expect(moveTouches(IDENTITY_TRANSFORM, [80, 120], [60, 140])).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test.each([
  [[-1, 1], 1],
  [[-190, 190], 4],
])('a pinch to %j stops at the scale %i', (offsets, scale) => {
  expect(moveTouches(DOUBLED_TRANSFORM, [-20, 20], offsets).scale).toBe(scale);
});

test("a drag stops at the content's edge", () => {
  expect(moveTouches(DOUBLED_TRANSFORM, [-150], [150])).toEqual({ scale: 2, x: 200, y: 0 });
});

test('lifting one of two fingers does not move the content', () => {
  expect(moveTouches(DOUBLED_TRANSFORM, [-50, 50], [50])).toEqual(DOUBLED_TRANSFORM);
});
