import { toPhotoId } from '@turnout/domain/photos/photo.ts';
import { MARKERS } from './seeded-content.ts';

const LEEDS_BBOX = '-2,53.6,-1.1,54';

/** The inputs with which the sweep calls each `GET` route: every seeded id that it could accept. */
export function createReadCases(content) {
  const toIdInputs = (entities) => entities.map(({ id }) => ({ params: { id } }));
  const toQueryInputs = (name, entities) => entities.map(({ id }) => ({ query: { [name]: id } }));

  const noInput = [{}];
  const inLeeds = [{ query: { bbox: LEEDS_BBOX } }];
  const eachMarker = Object.values(MARKERS).map((q) => ({ query: { q } }));
  const eachActivity = toIdInputs(content.activities);
  const eachCommunity = toIdInputs(content.communities);
  const eachEvent = toIdInputs(content.events);
  // A public event's link works signed out, so no block can hide it.
  const eachEventLink = content.nonPublicEvents.map(({ id }) => ({
    params: { kind: 'event', id },
  }));
  const eachThread = toIdInputs(content.threads);
  const eachUser = content.otherUsers.map(({ id }) => ({ params: { userId: id } }));

  return {
    exportActivity: eachActivity,
    exportMyData: noInput,
    getActivity: eachActivity,
    getActivityImport: toIdInputs(content.imports),
    getCalendar: [{ params: { token: content.outsiderCalendarToken } }],
    getCalendarAddress: noInput,
    getCommunity: eachCommunity,
    getConfig: noInput,
    getEvent: eachEvent,
    getEventCalendar: eachEvent.map((input) => ({
      ...input,
      query: { userId: content.insider.id, signature: '0'.repeat(64) },
    })),
    getEventCalendarAddress: eachEvent,
    getEventPace: eachEvent,
    getHealth: noInput,
    getInviteLink: eachEvent,
    getLinkCover: eachEventLink,
    getLinkTarget: eachEventLink,
    getMe: noInput,
    getMemberCard: noInput,
    getMyStats: noInput,
    getPerson: eachUser,
    getPersonStats: eachUser,
    getPhoto: content.photoUrls.map((photoUrl) => ({ params: { id: toPhotoId(photoUrl) } })),
    getPost: toIdInputs(content.posts),
    getRegistration: eachEvent,
    getThread: eachThread,
    listActivities: noInput,
    listActivityImports: noInput,
    listActivityTotals: [{ query: { boundaries: '2020-01-01T00:00:00Z,2100-01-01T00:00:00Z' } }],
    listAttendees: eachEvent,
    listBlocks: noInput,
    listEndedChats: noInput,
    listComments: toIdInputs(content.posts),
    listCommunities: [...noInput, ...inLeeds, ...eachMarker],
    listCommunityEvents: eachCommunity,
    listCommunityMembers: eachCommunity,
    listConnectionRequests: noInput,
    listConnections: [...noInput, ...eachMarker],
    listEventDates: eachEvent,
    listEventMatches: [
      ...noInput,
      ...toQueryInputs('activityId', content.activities),
      ...toQueryInputs('eventId', content.events),
      ...toQueryInputs('importId', content.imports),
    ],
    listEventsInBounds: inLeeds,
    listFeed: [...noInput, { query: { distanceKm: 50 } }],
    listHostedEvents: noInput,
    listMapLabels: inLeeds,
    listMapPins: inLeeds,
    listMessageChanges: eachThread,
    listMessages: eachThread,
    listMilestones: noInput,
    listMyCommunities: noInput,
    listMyEvents: ['upcoming', 'going', 'past', 'drafts'].map((list) => ({ query: { list } })),
    listNotifications: noInput,
    listOffers: noInput,
    listPeople: [...noInput, ...eachMarker],
    listPersonalBests: noInput,
    listPersonEvents: eachUser,
    listPosts: [
      ...toQueryInputs('authorId', content.otherUsers),
      ...toQueryInputs('communityId', content.communities),
      ...toQueryInputs('eventId', content.events),
    ],
    listNonMembers: eachCommunity,
    listRegistrants: eachEvent,
    exportRegister: eachEvent,
    listReminders: noInput,
    listThreads: noInput,
    listTimeZones: noInput,
    listUnreadThreads: noInput,
    listWeights: noInput,
    previewSharedActivity: eachActivity,
    searchEvents: eachMarker,
    searchPlaces: [{ query: { q: 'x' } }, ...eachMarker],
  };
}
