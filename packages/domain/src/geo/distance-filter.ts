import { z } from 'zod';

const MIN_DISTANCE_KM = 1;
export const MAX_DISTANCE_KM = 50;
const DISTANCE_MESSAGE = `Choose a distance from ${MIN_DISTANCE_KM} to ${MAX_DISTANCE_KM} km`;

/** Parses the `distanceKm` query parameter. */
export const distanceKmSchema = z.coerce
  .number<number>(DISTANCE_MESSAGE)
  .min(MIN_DISTANCE_KM, DISTANCE_MESSAGE)
  .max(MAX_DISTANCE_KM, DISTANCE_MESSAGE);
