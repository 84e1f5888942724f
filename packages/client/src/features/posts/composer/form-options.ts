import { postFieldsSchema, type PostFields } from '@turnout/domain/posts/post.ts';
import { z } from 'zod';
import { validateWith } from '../../../ui/form/validation.ts';

/** In the form, `photoUrl` is the picker's temporary URI. */
export type PostFormValues = Required<PostFields>;

export const BLANK_VALUES: PostFormValues = {
  text: '',
  photoUrl: null,
  audience: 'connections',
  kind: 'moment',
  communityId: null,
  eventId: null,
  activityId: null,
  hasMap: false,
  isEventStretch: true,
};

/** Shared by the form and its sections, which take their types from it. */
export const postFormOptions = {
  defaultValues: BLANK_VALUES,
  ...validateWith(postFieldsSchema.safeExtend({ photoUrl: z.string().nullish() })),
};
