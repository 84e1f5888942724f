import { achievementEndpoints } from '../achievements/endpoints.ts';
import { activityEndpoints } from '../activities/endpoints.ts';
import { activityLinkEndpoints } from '../activity-links/endpoints.ts';
import { authEndpoints } from '../auth/endpoints.ts';
import { calendarEndpoints } from '../calendars/endpoints.ts';
import { cardEndpoints } from '../card/endpoints.ts';
import { chatEndpoints } from '../chat/endpoints.ts';
import { communityEndpoints } from '../communities/endpoints.ts';
import { teamEndpoints } from '../communities/team-endpoints.ts';
import { coverEndpoints } from '../covers/endpoints.ts';
import { eventEndpoints } from '../events/endpoints.ts';
import { exploreEndpoints } from '../explore/endpoints.ts';
import { exportEndpoints } from '../exports/endpoints.ts';
import { feedEndpoints } from '../feed/endpoints.ts';
import { hostingEndpoints } from '../hosting/endpoints.ts';
import { importEndpoints } from '../imports/endpoints.ts';
import { linkEndpoints } from '../links/endpoints.ts';
import { notificationEndpoints } from '../notifications/endpoints.ts';
import { paceEndpoints } from '../pace/endpoints.ts';
import { peopleEndpoints } from '../people/endpoints.ts';
import { photoEndpoints } from '../photos/endpoints.ts';
import { placeEndpoints } from '../places/endpoints.ts';
import { postEndpoints } from '../posts/endpoints.ts';
import { progressEndpoints } from '../progress/endpoints.ts';
import { safetyEndpoints } from '../safety/endpoints.ts';
import { systemEndpoints } from '../system/endpoints.ts';
import { userEndpoints } from '../users/endpoints.ts';
import type { RequestInput, ResponseBody } from './endpoint.ts';

/** Every HTTP operation of the API, by name. */
export const contract = {
  ...achievementEndpoints,
  ...activityEndpoints,
  ...activityLinkEndpoints,
  ...authEndpoints,
  ...calendarEndpoints,
  ...cardEndpoints,
  ...chatEndpoints,
  ...communityEndpoints,
  ...coverEndpoints,
  ...eventEndpoints,
  ...exploreEndpoints,
  ...exportEndpoints,
  ...feedEndpoints,
  ...hostingEndpoints,
  ...importEndpoints,
  ...linkEndpoints,
  ...notificationEndpoints,
  ...paceEndpoints,
  ...photoEndpoints,
  ...peopleEndpoints,
  ...placeEndpoints,
  ...progressEndpoints,
  ...postEndpoints,
  ...safetyEndpoints,
  ...systemEndpoints,
  ...teamEndpoints,
  ...userEndpoints,
};

export type EndpointName = keyof typeof contract;
export type InputOf<Name extends EndpointName> = RequestInput<(typeof contract)[Name]>;
export type ResponseOf<Name extends EndpointName> = ResponseBody<(typeof contract)[Name]>;
