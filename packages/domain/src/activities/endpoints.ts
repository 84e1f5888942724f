import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { idParamsSchema } from '../validation/id.ts';
import {
  activityDetailSchema,
  activityFieldsSchema,
  activityViewSchema,
  newActivitySchema,
} from './activity.ts';
import { personalBestSchema } from './best-times.ts';
import { sharedViewsSchema } from './shared-views.ts';
import { trimRangeSchema } from './trim.ts';

export const activityEndpoints = {
  listActivities: {
    method: 'GET',
    path: '/activities',
    summary: 'List my activities, newest first, without their routes',
    query: pageQuerySchema,
    response: createPageSchema(activityViewSchema),
  },
  getActivity: {
    method: 'GET',
    path: '/activities/{id}',
    summary: 'Get one of my activities with its route',
    params: idParamsSchema,
    response: activityDetailSchema,
  },
  createActivity: {
    method: 'PUT',
    path: '/activities/{id}',
    summary: 'Save a manual workout, or a recording whose distance is measured from its route',
    params: idParamsSchema,
    body: newActivitySchema,
    maxBodyBytes: 8 * 1024 * 1024,
    response: activityViewSchema,
  },
  updateActivity: {
    method: 'PATCH',
    path: '/activities/{id}',
    summary: 'Change the given fields of an activity',
    params: idParamsSchema,
    body: activityFieldsSchema.partial(),
    response: activityViewSchema,
  },
  trimActivity: {
    method: 'POST',
    path: '/activities/{id}/trim',
    summary: 'Delete the route outside a time range, and measure the activity again',
    params: idParamsSchema,
    body: trimRangeSchema,
    response: activityViewSchema,
  },
  listPersonalBests: {
    method: 'GET',
    path: '/me/personal-bests',
    summary: 'List my fastest runs over 1 km, 5 km, 10 km and the half marathon',
    response: createPageSchema(personalBestSchema),
  },
  deleteActivity: {
    method: 'DELETE',
    path: '/activities/{id}',
    summary: 'Delete an activity and its route',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  previewSharedActivity: {
    method: 'GET',
    path: '/activities/{id}/share-preview',
    summary: 'Preview what others would see of my activity, in each form that a post can take',
    params: idParamsSchema,
    response: sharedViewsSchema,
  },
} satisfies EndpointGroup;
