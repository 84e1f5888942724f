import { DISTANCE_UNITS } from '../units/distance.ts';
import type { Units } from '../users/user.ts';
import { getPaceNotation } from './notation.ts';
import {
  getGroupPace,
  type EventPace,
  type GroupPace,
  type PacedType,
  type StatedPace,
} from './pace.ts';

/** The reader's longest distance is mentioned when the event's exceeds it by this factor. */
const LONGER_DISTANCE_FACTOR = 1.25;

/** "Usually 6 km at 6:40–7:00 /km. You run about 6:50." Null with no distance and no pace. */
export function describeEventPace(
  type: PacedType,
  stated: StatedPace,
  pace: EventPace,
  units: Units,
): string | null {
  const { plannedDistanceM } = stated;
  const { ownPaceSecPerKm, ownLongestDistanceM } = pace;
  const groupPace = getGroupPace(stated, pace);
  const facts = [];
  if (plannedDistanceM) facts.push(formatRouteLength(plannedDistanceM, units));
  if (groupPace) facts.push(formatGroupPace(type, groupPace, units));
  if (facts.length === 0) return null;

  const sentences = [`Usually ${facts.join(' at ')}.`];
  if (ownPaceSecPerKm) {
    const ownPace = getPaceNotation(type, units).formatValue(ownPaceSecPerKm);
    sentences.push(`You ${type} about ${ownPace}.`);
  }
  if (
    ownLongestDistanceM &&
    (plannedDistanceM ?? 0) > ownLongestDistanceM * LONGER_DISTANCE_FACTOR
  ) {
    sentences.push(`Your longest lately is ${formatRouteLength(ownLongestDistanceM, units)}.`);
  }
  return sentences.join(' ');
}

function formatGroupPace(type: PacedType, groupPace: GroupPace, units: Units): string {
  const { formatValue, unit } = getPaceNotation(type, units);
  const fast = formatValue(groupPace.fastSecPerKm);
  const slow = formatValue(groupPace.slowSecPerKm);
  if (fast === slow) return `about ${fast} ${unit}`;
  return type === 'ride' ? `${slow}–${fast} ${unit}` : `${fast}–${slow} ${unit}`;
}

/** "6 km" or "21.1 km". */
function formatRouteLength(distanceM: number, units: Units): string {
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  return `${Number((distanceM / lengthM).toFixed(1))} ${symbol}`;
}
