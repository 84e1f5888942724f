import type { Services } from './core/services.ts';
import { achievementRoutes } from './features/achievements/routes.ts';
import { activityRoutes } from './features/activities/routes.ts';
import { activityLinkRoutes } from './features/activity-links/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { calendarRoutes } from './features/calendars/routes.ts';
import { cardRoutes } from './features/card/routes.ts';
import { createChatRoutes } from './features/chat/routes.ts';
import { communityRoutes } from './features/communities/routes.ts';
import { teamRoutes } from './features/communities/team-routes.ts';
import { coverRoutes } from './features/covers/routes.ts';
import { deletionRoutes } from './features/deletion/routes.ts';
import { createRegistrationRoutes } from './features/events/registration-routes.ts';
import { eventRoutes } from './features/events/routes.ts';
import { exploreRoutes } from './features/explore/routes.ts';
import { exportRoutes } from './features/exports/routes.ts';
import { feedRoutes } from './features/feed/routes.ts';
import { hostingRoutes } from './features/hosting/routes.ts';
import { importRoutes } from './features/imports/routes.ts';
import { linkRoutes } from './features/links/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { paceRoutes } from './features/pace/routes.ts';
import { peopleRoutes } from './features/people/routes.ts';
import { photoRoutes } from './features/photos/routes.ts';
import { placeRoutes } from './features/places/routes.ts';
import { postRoutes } from './features/posts/routes.ts';
import { progressRoutes } from './features/progress/routes.ts';
import { safetyRoutes } from './features/safety/routes.ts';
import { systemRoutes } from './features/system/routes.ts';
import { userRoutes } from './features/users/routes.ts';
import type { Route } from './http/route.ts';

export function createRoutes(services: Services): Route[] {
  return [
    ...achievementRoutes,
    ...activityRoutes,
    ...activityLinkRoutes,
    ...authRoutes,
    ...calendarRoutes,
    ...cardRoutes,
    ...createChatRoutes(services),
    ...communityRoutes,
    ...coverRoutes,
    ...deletionRoutes,
    ...eventRoutes,
    ...createRegistrationRoutes(services),
    ...exploreRoutes,
    ...exportRoutes,
    ...feedRoutes,
    ...hostingRoutes,
    ...importRoutes,
    ...linkRoutes,
    ...notificationRoutes,
    ...paceRoutes,
    ...photoRoutes,
    ...peopleRoutes,
    ...placeRoutes,
    ...progressRoutes,
    ...postRoutes,
    ...safetyRoutes,
    ...systemRoutes,
    ...teamRoutes,
    ...userRoutes,
  ];
}
