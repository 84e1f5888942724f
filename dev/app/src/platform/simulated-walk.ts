import { createLoopRoute } from '../loop-route.ts';

const WOODHOUSE_MOOR = { lat: 53.8105, lon: -1.5625 };
/** A little over, so that the first split is complete. */
const WALK_LENGTH_M = 1002;
/** At 5 s a step, the walk lasts a little over 11 minutes. */
const STEP_COUNT = 136;

export const WALK_POSITIONS = createLoopRoute(WOODHOUSE_MOOR, WALK_LENGTH_M, STEP_COUNT).map(
  (position) => ({
    ...position,
    accuracy: 2,
  }),
);
