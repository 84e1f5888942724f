/** From the shore of the Dead Sea to above Everest. */
export const MIN_ELEVATION_M = -450;
export const MAX_ELEVATION_M = 9_000;
