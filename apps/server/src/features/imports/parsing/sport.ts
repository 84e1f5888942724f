import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import {
  listSteps,
  measureRoute,
  type Measures,
  type RoutePoint,
} from '@turnout/domain/activities/route.ts';
import { sumBy } from 'es-toolkit';

/** Strava names a sport in the account's language, and by a number in its older GPX files. */
const SPORT_PATTERNS: [MovementType, RegExp][] = [
  ['other', /motor/i],
  ['ride', /ride|cycl|bik|radfahr|vélo|vtt|bici|ciclismo|pedala|fiets|^1$/i],
  ['run', /run|jog|\blauf|traillauf|course à pied|carrera|corsa|corrida|hardlo|^9$/i],
  ['walk', /walk|hik|wande|spazier|marche|randonnée|camm?in|senderismo|escursion|trilha|^(4|10)$/i],
];
const UNNAMED_SPORT = /^(|unknown)$/i;
const MAX_WALK_SPEED_MPS = 1.8;
const MAX_RUN_SPEED_MPS = 4.5;

export function getMovementType(route: RoutePoint[], sport = ''): MovementType {
  const name = sport.normalize('NFKC');
  if (!UNNAMED_SPORT.test(name)) {
    return SPORT_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';
  }
  // A day of walking and driving must not pass for a run, which would set personal bests.
  const type = inferTypeFromSpeed(route);
  return type === classifySpeed(getSpeedMps(measureRoute(route))) ? type : 'other';
}

export function inferTypeFromSpeed(route: RoutePoint[]): MovementType {
  const speedMps = computeTypicalSpeedMps(route);
  return speedMps === 0 ? 'other' : classifySpeed(speedMps);
}

function getSpeedMps({ distanceM, durationSec }: Measures): number {
  return distanceM / durationSec;
}

function classifySpeed(speedMps: number): MovementType {
  if (speedMps <= MAX_WALK_SPEED_MPS) return 'walk';
  return speedMps <= MAX_RUN_SPEED_MPS ? 'run' : 'ride';
}

/** The median by distance, which neither long stops nor a few jumps can move. */
function computeTypicalSpeedMps(route: RoutePoint[]): number {
  const steps = listSteps(route).filter((step) => step.durationSec > 0);
  let remainingM = sumBy(steps, (step) => step.distanceM) / 2;
  for (const step of steps.sort((a, b) => getSpeedMps(a) - getSpeedMps(b))) {
    remainingM -= step.distanceM;
    if (remainingM <= 0) return getSpeedMps(step);
  }
  return 0;
}
