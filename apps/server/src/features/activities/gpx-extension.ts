import { activityFieldsSchema } from '@turnout/domain/activities/activity.ts';
import { sensorFiguresSchema } from '@turnout/domain/activities/sensors.ts';
import { z } from 'zod';

/** The element of an exported GPX file that holds an `ExportedActivity` as JSON. */
export const GPX_EXTENSION_ELEMENT = 'TurnoutActivity';

/** What GPX itself cannot say, and an import needs in order to restore an activity unchanged. */
export const exportedActivitySchema = activityFieldsSchema.extend({
  manual: z.boolean(),
  ...sensorFiguresSchema.shape,
});
export type ExportedActivity = z.infer<typeof exportedActivitySchema>;
