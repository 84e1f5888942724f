import { computeDistanceM } from '../geo/distance.ts';
import type { MovementType } from './movement-type.ts';
import type { Fix } from './route.ts';

export const SPEED_LIMITS_KMH: Record<MovementType, number> = {
  run: 50,
  walk: 50,
  ride: 80,
  other: 80,
};
/** Keeps a step of exactly the speed limit, whatever the rounding of its coordinates. */
const DISTANCE_TOLERANCE_M = 0.01;
const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 5;
/** A step that takes longer than this is probably drift, and must be twice as long to count. */
const SLOW_STEP_MS = 60_000;
/** After a jump, this many consecutive fixes must agree before any of them counts. */
const CONFIRMING_FIX_COUNT = 4;
/** A longer run of dropped fixes is real travel above the speed limit, which must not count. */
const MAX_BRIDGE_MS = 60_000;

/** Turns noisy fixes into a route and its distance, with constant work for each fix. */
export interface RouteFilter {
  /** Ignores a fix that is not later than the previous one. */
  addFix: (fix: Fix) => void;
  /** Counts what is still undecided. Call it when the recording pauses or ends. */
  flush: () => void;
  getDistanceM: () => number;
  /** The accepted points. The filter appends to this array. */
  route: Fix[];
}

export function isAccurateFix({ accuracy = 0 }: Fix): boolean {
  return accuracy <= MAX_ACCURACY_M;
}

function isWithinSpeedLimit(from: Fix, to: Fix, type: MovementType): boolean {
  const maxDistanceM = (SPEED_LIMITS_KMH[type] * (to.t - from.t)) / 3600;
  return computeDistanceM(from, to) <= maxDistanceM + DISTANCE_TOLERANCE_M;
}

function isBeyondDrift(from: Fix, to: Fix): boolean {
  const minStepM = Math.max(MIN_STEP_M, 2 * (to.accuracy ?? 0));
  const isSlow = to.t - from.t > SLOW_STEP_MS;
  return computeDistanceM(from, to) > (isSlow ? 2 * minStepM : minStepM);
}

export function createRouteFilter(type: MovementType): RouteFilter {
  const route: Fix[] = [];
  let distanceM = 0;
  let segment = 0;
  let previousFix: Fix | undefined;
  /** The open segment: the fix from which the next step is measured, and the latest trusted fix. */
  let open: { anchor: Fix; latest: Fix } | undefined;
  /** The fixes since the last jump, which agree with each other. */
  let heldFixes: Fix[] = [];

  const hasSegmentMoved = (): boolean => route.at(-1)?.segment === segment;

  function countStep(from: Fix, to: Fix): void {
    const newFixes = hasSegmentMoved() ? [to] : [from, to];
    for (const { accuracy, ...fix } of newFixes) route.push({ ...fix, segment });
    distanceM += computeDistanceM(from, to);
  }

  function acceptFix(fix: Fix): void {
    open = { anchor: open?.anchor ?? fix, latest: fix };
    if (!isBeyondDrift(open.anchor, fix)) return;
    countStep(open.anchor, fix);
    open.anchor = fix;
  }

  function closeSegment(): void {
    if (open && hasSegmentMoved()) {
      if (open.latest !== open.anchor) countStep(open.anchor, open.latest);
      segment += 1;
    }
    open = undefined;
  }

  /** Joins the held fixes to the route if they are within reach of it, or starts a new segment. */
  function releaseHeldFixes(): void {
    const [firstFix] = heldFixes;
    if (!firstFix) return;
    const canBridge =
      open &&
      firstFix.t - open.latest.t <= MAX_BRIDGE_MS &&
      isWithinSpeedLimit(open.latest, firstFix, type);
    if (!canBridge) closeSegment();
    heldFixes.forEach(acceptFix);
    heldFixes = [];
  }

  function flushFixes(): void {
    releaseHeldFixes();
    closeSegment();
  }

  function addFix(fix: Fix): void {
    if (!isAccurateFix(fix) || (previousFix && fix.t <= previousFix.t)) return;
    if (!previousFix || (previousFix.segment ?? 0) !== (fix.segment ?? 0)) {
      flushFixes();
      acceptFix(fix);
    } else if (!isWithinSpeedLimit(previousFix, fix, type)) {
      heldFixes = [fix];
    } else if (heldFixes.length > 0) {
      heldFixes.push(fix);
      if (heldFixes.length === CONFIRMING_FIX_COUNT) releaseHeldFixes();
    } else {
      acceptFix(fix);
    }
    previousFix = fix;
  }

  return { addFix, flush: flushFixes, getDistanceM: () => distanceM, route };
}

/** Filters a finished recording. `fixes` can be in any order. */
export function filterRoute(fixes: Fix[], type: MovementType): Fix[] {
  const filter = createRouteFilter(type);
  [...fixes].sort((a, b) => a.t - b.t).forEach(filter.addFix);
  filter.flush();
  return filter.route;
}
