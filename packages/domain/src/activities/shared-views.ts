import { z } from 'zod';
import { sharedActivitySchema, type SharedActivityView } from './activity.ts';

/** The forms in which a post can show an activity. */
export const sharedViewsSchema = z.object({
  withoutMap: sharedActivitySchema,
  /** Null when there is no route, or all of it is hidden. */
  withMap: sharedActivitySchema.nullable(),
  /** From a linked event's meeting point until the last return to it. Null with no such stretch. */
  eventStretch: sharedActivitySchema.nullable(),
});
export type SharedViews = z.infer<typeof sharedViewsSchema>;

export interface ShareOptions {
  hasMap: boolean;
  isEventStretch?: boolean;
}

export function selectSharedView(
  { withoutMap, withMap, eventStretch }: SharedViews,
  { hasMap, isEventStretch }: ShareOptions,
): SharedActivityView {
  if (isEventStretch && eventStretch) return hasMap ? eventStretch : { ...eventStretch, lines: [] };
  return hasMap && withMap ? withMap : withoutMap;
}
