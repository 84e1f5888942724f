import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { instantSchema } from '../time/instant.ts';
import { movementTypeSchema } from '../validation/choices.ts';
import { createTextSchema } from '../validation/text.ts';
import { filterRoute } from './route-filter.ts';
import { toRouteLines } from './route-points.ts';
import {
  fixSchema,
  MAX_ROUTE_POINT_COUNT,
  measureRoute,
  routeLinesSchema,
  routePointSchema,
  type RouteLines,
  type RoutePoint,
} from './route.ts';
import { computeSensorFigures, sensorFiguresSchema } from './sensors.ts';

export const MAX_DURATION_DAYS = 30;
export const MAX_NOTES_LENGTH = 2000;
const MAX_DISTANCE_M = 10_000_000;
const OUTLINE_POINT_COUNT = 64;

export const activityFieldsSchema = z.object({
  type: movementTypeSchema,
  startedAt: instantSchema,
  durationSec: z
    .int('Duration must be a whole number of seconds')
    .min(1, 'Enter how long it took')
    .max(
      MAX_DURATION_DAYS * secondsInDay,
      `An activity can last at most ${MAX_DURATION_DAYS} days`,
    ),
  /** 0 when the activity has no distance. */
  distanceM: z
    .number()
    .min(0, "Distance can't be negative")
    .max(MAX_DISTANCE_M, 'Distance can be at most 10,000 km (6,213 mi)'),
  notes: createTextSchema({ label: 'Notes', maxLength: MAX_NOTES_LENGTH }),
});
export type ActivityFields = z.infer<typeof activityFieldsSchema>;

/**
 * Checks the length first, and reports only the first invalid point. Issues for each of 50,000
 * points would take more than 100 MB.
 */
const recordedRouteSchema = z.preprocess((route, ctx) => {
  if (!Array.isArray(route)) return route;
  const points: unknown[] = route;
  if (points.length > MAX_ROUTE_POINT_COUNT) {
    ctx.addIssue(`A route can have at most ${MAX_ROUTE_POINT_COUNT.toLocaleString('en')} points`);
    return [];
  }
  const invalidIndex = points.findIndex((point) => !z.validate(fixSchema, point));
  return invalidIndex === -1 ? points : points.slice(0, invalidIndex + 1);
}, z.array(fixSchema));

export const newActivitySchema = activityFieldsSchema
  .partial({ distanceM: true, notes: true })
  .extend({ manual: z.boolean(), route: recordedRouteSchema.optional() })
  .refine(({ manual, route }) => !manual || !route?.length, {
    path: ['route'],
    message: "A manual workout can't have a route",
  });
export type NewActivity = z.infer<typeof newActivitySchema>;

/** An activity as lists show it. Only its owner receives it. */
export const activityViewSchema = z.object({
  id: z.string(),
  type: movementTypeSchema,
  startedAt: z.string(),
  durationSec: z.int(),
  distanceM: z.number(),
  notes: z.string(),
  manual: z.boolean(),
  /** Enough of the route for a thumbnail. Empty when there is no route. */
  outline: routeLinesSchema,
  ...sensorFiguresSchema.shape,
});
export type ActivityView = z.infer<typeof activityViewSchema>;

export const activityDetailSchema = activityViewSchema.extend({ route: z.array(routePointSchema) });
export type ActivityDetail = z.infer<typeof activityDetailSchema>;

/** What saving `input` produces. The server stores it, and the app draws it while it is unsent. */
export function buildActivityView(
  id: string,
  input: NewActivity,
  route = filterRoute(input.route ?? [], input.type),
): ActivityView {
  const { route: fixes = [], distanceM = 0, notes = '', ...fields } = input;
  return {
    ...fields,
    id,
    notes,
    distanceM: fixes.length > 0 ? measureRoute(route).distanceM : distanceM,
    outline: toOutline(route),
    ...computeSensorFigures(route),
  };
}

export function toOutline(route: RoutePoint[]): RouteLines {
  return toRouteLines(route, OUTLINE_POINT_COUNT);
}

/** All that anyone but the owner receives of an activity. */
export const sharedActivitySchema = z.object({
  type: movementTypeSchema,
  durationSec: z.int(),
  distanceM: z.number(),
  /** The visible part of the route. Empty when the activity is shared without a map. */
  lines: routeLinesSchema,
  /** True when the figures cover the visible part of the route only. */
  isPartial: z.boolean(),
});
export type SharedActivityView = z.infer<typeof sharedActivitySchema>;
