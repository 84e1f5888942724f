import { randomUUID } from 'node:crypto';
import { toPhotoId } from '@turnout/domain/photos/photo.ts';
import { pick, without } from 'es-toolkit';
import { buildGpx } from '../../../dev/support/track-files.ts';
import { buildEventFields } from '../../support/events.ts';
import { STRONG_PASSWORD } from '../../support/sign-in.ts';
import {
  ATTENDING,
  CONNECTED,
  EVERYONE,
  GUESTS,
  MEMBERS,
  OWNER,
  SIGNED_IN,
  UNBLOCKED,
} from './scenario.ts';

const NOT_HOST = without(SIGNED_IN, 'host');
const UNBLOCKED_NOT_HOST = without(UNBLOCKED, 'host');
/** The route answers 200 to the other signed-in roles too, and changes nothing for them. */
const IGNORES_OTHERS = { ignoresOthers: true };
const bbox = '-2,53.6,-1.1,54';
const newId = randomUUID();

/**
 * Each row is `[endpoint, the roles that it admits, a valid input, options]`. Every other role must
 * be refused. The input can be a function of the caller. An entity passed as `params` gives its id.
 * The generated tests in `../input` derive their requests from these rows.
 */
export function createMatrix(scenario) {
  return [
    ...createAccountRows(scenario),
    ...createEventRows(scenario),
    ...createHostingRows(scenario),
    ...createChatRows(scenario),
    ...createCommunityRows(scenario),
    ...createTeamRows(scenario),
    ...createPeopleRows(scenario),
    ...createPostRows(scenario),
    ...createLinkRows(scenario),
    ...createActivityRows(scenario),
  ].map(([name, roles, input = {}, options = {}]) => ({
    ...options,
    name,
    roles,
    getInput: typeof input === 'function' ? input : () => input,
  }));
}

/** Each row is `[socket route, the roles that it admits, its :id]`. */
export function createSocketMatrix({ event, draft, community, directThread }) {
  return [
    ['/ws/me', SIGNED_IN],
    ['/ws/threads/:id', ATTENDING, event.threadId],
    ['/ws/threads/:id', [], draft.threadId],
    ['/ws/threads/:id', MEMBERS, community.threadId],
    ['/ws/threads/:id', CONNECTED, directThread.id],
  ].map(([route, roles, id]) => ({ route, roles, path: route.replace(':id', id) }));
}

function createAccountRows({ users, offer, unattachedPhotoUrl }) {
  const profile = pick(users.host, ['displayName', 'homeLat', 'homeLon', 'homeLabel', 'interests']);
  const newPassword = STRONG_PASSWORD;
  return [
    ['getHealth', EVERYONE],
    ['getConfig', EVERYONE],
    ['requestCode', EVERYONE, { body: { email: 'new@example.com' } }],
    ['signIn', EVERYONE, { body: pick(users.host, ['email', 'code']) }],
    ['signOut', SIGNED_IN],
    ['requestOwnCode', SIGNED_IN, { body: { purpose: 'set-password' } }],
    ['changePassword', SIGNED_IN, ({ code }) => ({ body: { code, newPassword } })],
    ['changePassword', OWNER, { body: { code: users.host.code, newPassword } }],
    ['deleteMe', SIGNED_IN, ({ code }) => ({ body: { code } })],
    ['getMe', SIGNED_IN],
    ['updateMe', SIGNED_IN, { body: { ...profile, goals: ['Run a 10k'] } }],
    ['updateMe', OWNER, { body: { photoUrl: unattachedPhotoUrl } }],
    ['getMyStats', SIGNED_IN],
    ['listMilestones', SIGNED_IN],
    ['claimCelebrations', SIGNED_IN],
    ['getMemberCard', SIGNED_IN],
    ['replaceMemberCard', SIGNED_IN],
    ['listOffers', SIGNED_IN],
    ['redeemOffer', SIGNED_IN, { params: offer }],
    ['listNotifications', SIGNED_IN],
    ['markNotificationsRead', SIGNED_IN, { body: { throughId: newId } }],
    ['listReminders', SIGNED_IN],
  ];
}

function createEventRows({ series, unattachedPhotoUrl, event, inviteOnlyEvent, draft, community }) {
  const body = buildEventFields({ recurrence: { everyWeeks: 1, count: 2 } });
  const communityId = community.id;
  return [
    ['listFeed', SIGNED_IN, { query: { from: event.startAt, to: event.endAt, distanceKm: 10 } }],
    ['listEventsInBounds', SIGNED_IN, { query: { bbox } }],
    ['listMapPins', SIGNED_IN, { query: { bbox } }],
    ['listMapLabels', SIGNED_IN, { query: { bbox } }],
    ['searchPlaces', SIGNED_IN, { query: { q: 'Leeds' } }],
    ['findNearestArea', SIGNED_IN, { body: { lat: 53.8, lon: -1.55 } }],
    ['searchEvents', SIGNED_IN, { query: { q: 'Park' } }],
    ['listMyEvents', SIGNED_IN],
    ['listTimeZones', SIGNED_IN],
    ...['getEvent', 'getEventPace', 'listEventDates', 'listAttendees', 'getRegistration'].flatMap(
      (name) => [
        [name, UNBLOCKED, { params: event }],
        [name, GUESTS, { params: inviteOnlyEvent }],
        [name, OWNER, { params: draft }],
      ],
    ),
    ['joinEvent', UNBLOCKED, { params: event }],
    ['joinEvent', GUESTS, { params: inviteOnlyEvent }],
    ['leaveEvent', GUESTS, { params: inviteOnlyEvent }],
    ['createEvent', SIGNED_IN, { params: { id: newId }, body }],
    ['createEvent', OWNER, { params: draft, body }],
    ['createEvent', OWNER, { params: { id: newId }, body: { ...body, communityId } }],
    ['updateEvent', OWNER, { params: event, body: buildEventFields({ title: 'New title' }) }],
    ['deleteDraftEvent', OWNER, { params: draft }],
    ['publishEvent', OWNER, { params: draft }],
    ['extendSeries', OWNER, { params: series, body: { count: 2 } }],
    ['setEventCover', OWNER, { params: event, body: { photoUrl: unattachedPhotoUrl } }],
    ['cancelEvent', OWNER, { params: event, body: { scope: 'this' } }],
  ];
}

function createHostingRows({ users, community, event }) {
  const attendee = { id: event.id, userId: users.attendee.id };
  const newMessage = { id: event.id, messageId: newId };
  return [
    ['listHostedEvents', SIGNED_IN],
    ['listRegistrants', OWNER, { params: event }],
    ['setCheckIn', OWNER, { params: attendee, body: { checkedIn: true } }],
    ['exportRegister', OWNER, { params: event }],
    ['addWalkIn', OWNER, { params: event, body: { userId: users.waitlisted.id } }],
    ['addGuest', OWNER, { params: { id: event.id, guestId: newId }, body: { name: 'Sam' } }],
    ['removeGuest', OWNER, { params: { id: event.id, guestId: newId } }],
    ['setNoShows', OWNER, { params: event, body: { userIds: [attendee.userId], isNoShow: false } }],
    ['inviteCommunity', OWNER, { params: event, body: { communityId: community.id } }],
    ['removeRegistrant', OWNER, { params: attendee }],
    ['readmitRegistrant', OWNER, { params: attendee }],
    ['inviteConnections', OWNER, { params: event, body: { userIds: [users.invited.id] } }],
    ['withdrawInvitation', OWNER, { params: { id: event.id, userId: users.invited.id } }],
    ['messageRegistrants', OWNER, { params: newMessage, body: { text: 'Bring a torch' } }],
  ];
}

function createChatRows({ users, event, community, directThread, message, unattachedPhotoUrl }) {
  const createThreadRows = (roles, id) => [
    ['getThread', roles, { params: { id } }],
    ['listMessages', roles, { params: { id } }],
    ['listMessageChanges', roles, { params: { id } }],
    ['markThreadRead', roles, { params: { id }, body: { throughSeq: 1 } }, IGNORES_OTHERS],
    ['setThreadMuted', roles, { params: { id }, body: { isMuted: true } }],
    ['sendMessage', roles, { params: { id, messageId: newId }, body: { text: 'Hello' } }],
  ];
  const hostMessage = { id: event.threadId, messageId: message.id };
  const newMessage = { id: event.threadId, messageId: newId };
  return [
    ['listThreads', SIGNED_IN],
    ['listUnreadThreads', SIGNED_IN],
    ...createThreadRows(ATTENDING, event.threadId),
    ...createThreadRows(MEMBERS, community.threadId),
    ...createThreadRows(CONNECTED, directThread.id),
    ['sendMessage', OWNER, { params: hostMessage, body: { text: 'Replaced' } }],
    ['sendMessage', OWNER, { params: newMessage, body: { photoUrl: unattachedPhotoUrl } }],
    ['deleteMessage', OWNER, { params: hostMessage }],
    ['openDirectThread', UNBLOCKED_NOT_HOST, { params: { userId: users.host.id } }],
    ['openDirectThread', OWNER, { params: { userId: users.attendee.id } }],
  ];
}

function createCommunityRows({ community }) {
  const body = pick(community, ['name', 'description', 'activities', 'lat', 'lon', 'areaLabel']);
  return [
    ['listCommunities', SIGNED_IN, { query: { bbox, q: 'Moor' } }],
    ['listMyCommunities', SIGNED_IN],
    ['getCommunity', UNBLOCKED, { params: community }],
    ['listCommunityMembers', UNBLOCKED, { params: community }],
    ['listCommunityEvents', UNBLOCKED, { params: community }],
    ['joinCommunity', UNBLOCKED, { params: community }],
    ['leaveCommunity', UNBLOCKED_NOT_HOST, { params: community }],
    ['createCommunity', SIGNED_IN, { params: { id: newId }, body }],
    ['createCommunity', OWNER, { params: community, body }],
    ['setCommunityCover', OWNER, { params: community, body: { photoUrl: null } }],
    ['updateCommunity', OWNER, { params: community, body: { ...body, name: 'New name' } }],
  ];
}

function createTeamRows({ users, community }) {
  const params = { id: community.id, userId: users.member.id };
  return [
    ['listNonMembers', OWNER, { params: community }],
    ['setMemberRole', OWNER, { params, body: { role: 'host' } }],
    ['setMemberRole', OWNER, { params, body: { role: 'owner' } }],
    ['approveMember', OWNER, { params }],
    ['declineRequest', OWNER, { params }],
    ['removeMember', OWNER, { params }],
    ['banMember', OWNER, { params }],
    ['unbanMember', OWNER, { params }],
  ];
}

function createPeopleRows({ users, inviteOnlyEvent, message, membersPost, community }) {
  const params = { userId: users.host.id };
  const toReport = (subjectKind, { id }) => ({
    params: { id: newId },
    body: { subjectKind, subjectId: id, reason: 'spam' },
  });
  return [
    ['listPeople', SIGNED_IN],
    ['getPerson', UNBLOCKED, { params }],
    ['getPersonStats', UNBLOCKED, { params }],
    ['listPersonEvents', CONNECTED, { params }],
    ['listConnections', SIGNED_IN],
    ['listConnectionRequests', SIGNED_IN],
    ['addConnection', UNBLOCKED_NOT_HOST, { params }],
    ['removeConnection', ['invited'], { params }, IGNORES_OTHERS],
    ['listBlocks', SIGNED_IN],
    ['listEndedChats', SIGNED_IN],
    ['blockUser', NOT_HOST, { params }],
    ['unblockUser', OWNER, { params: { userId: users.blocked.id } }, IGNORES_OTHERS],
    ['unblockUser', [], { params }, IGNORES_OTHERS],
    ['createReport', without(GUESTS, 'host'), toReport('event', inviteOnlyEvent)],
    ['createReport', ['going'], toReport('message', message)],
    ['createReport', ['member'], toReport('post', membersPost)],
    ['createReport', UNBLOCKED_NOT_HOST, toReport('community', community)],
  ];
}

function createPostRows({ post, connectionsPost, membersPost, community, ...scenario }) {
  const toNewPost = (fields) => ({
    params: { id: newId },
    body: { text: 'Hello', audience: 'public', ...fields },
  });
  return [
    ['listPosts', SIGNED_IN, { query: { authorId: post.authorId } }],
    ['getPost', UNBLOCKED, { params: post }],
    ['getPost', CONNECTED, { params: connectionsPost }],
    ['getPost', MEMBERS, { params: membersPost }],
    ['createPost', SIGNED_IN, toNewPost()],
    ['createPost', OWNER, { ...toNewPost(), params: post }],
    ['createPost', MEMBERS, toNewPost({ communityId: community.id })],
    ['createPost', OWNER, toNewPost({ communityId: community.id, kind: 'update' })],
    ['createPost', GUESTS, toNewPost({ eventId: scenario.inviteOnlyEvent.id })],
    ['createPost', OWNER, toNewPost({ activityId: scenario.activity.id })],
    ['createPost', OWNER, toNewPost({ photoUrl: scenario.membersPhotoUrl })],
    ['deletePost', OWNER, { params: post }, IGNORES_OTHERS],
    ['setCheer', MEMBERS, { params: membersPost, body: { hasCheered: true } }],
    ['listComments', MEMBERS, { params: membersPost }],
    [
      'createComment',
      MEMBERS,
      { params: { id: newId }, body: { postId: membersPost.id, text: 'Hi' } },
    ],
    ['createComment', OWNER, { params: scenario.comment, body: { postId: post.id, text: 'Hi' } }],
    ['deleteComment', OWNER, { params: scenario.comment }, IGNORES_OTHERS],
    ['uploadPhoto', SIGNED_IN, { params: { id: newId }, body: scenario.jpeg }],
    [
      'uploadPhoto',
      OWNER,
      { params: { id: toPhotoId(membersPost.photoUrl) }, body: scenario.jpeg },
    ],
    ['getPhoto', MEMBERS, { params: { id: toPhotoId(membersPost.photoUrl) } }],
    ['getPhoto', OWNER, { params: { id: toPhotoId(scenario.unattachedPhotoUrl) } }],
  ];
}

function createLinkRows({ event, inviteOnlyEvent, draft, community, ...scenario }) {
  const toLink = (kind, { id }) => ({ params: { kind, id } });
  return [
    ...['getLinkTarget', 'getLinkCover'].flatMap((name) => [
      [name, EVERYONE, toLink('event', event)],
      [name, [], toLink('event', inviteOnlyEvent)],
      [name, [], toLink('event', draft)],
    ]),
    ['getLinkTarget', EVERYONE, toLink('community', community)],
    ['getInviteLink', OWNER, { params: inviteOnlyEvent }],
    ['createInviteLink', OWNER, { params: inviteOnlyEvent }],
    ['revokeInviteLink', OWNER, { params: inviteOnlyEvent }],
    ['acceptInviteLink', UNBLOCKED, { params: scenario.inviteLink }],
    ['getCalendarAddress', SIGNED_IN],
    ['replaceCalendarAddress', SIGNED_IN],
    ['getCalendar', EVERYONE, { params: { token: scenario.calendarToken } }],
    ['getCalendar', [], { params: { token: newId } }],
    ['getEventCalendarAddress', GUESTS, { params: inviteOnlyEvent }],
    ['getEventCalendar', EVERYONE, { params: event, query: scenario.eventCalendarQuery }],
    ['getEventCalendar', [], { params: inviteOnlyEvent, query: scenario.eventCalendarQuery }],
  ];
}

function createActivityRows({ activity, activityImport, recordedEvent, route }) {
  const fields = pick(activity, ['type', 'startedAt', 'durationSec', 'distanceM']);
  const body = { ...fields, manual: false, route };
  const params = { date: '2026-06-06' };
  const loggedAt = activity.startedAt;
  return [
    ['listActivities', SIGNED_IN],
    [
      'listActivityTotals',
      SIGNED_IN,
      { query: { boundaries: `2026-01-01T00:00:00Z,${loggedAt}` } },
    ],
    ['getActivity', OWNER, { params: activity }],
    ['previewSharedActivity', OWNER, { params: activity }],
    ['createActivity', SIGNED_IN, { params: { id: newId }, body }],
    ['createActivity', OWNER, { params: activity, body }],
    ['updateActivity', OWNER, { params: activity, body: { ...fields, notes: 'Windy' } }],
    ['trimActivity', OWNER, { params: activity, body: { startMs: route[1].t, endMs: route[3].t } }],
    ['listPersonalBests', SIGNED_IN],
    ['exportActivity', OWNER, { params: activity }],
    ['exportMyData', SIGNED_IN],
    ['createActivityImport', SIGNED_IN, { body: Buffer.from(buildGpx(route)) }],
    ['listActivityImports', SIGNED_IN],
    ['getActivityImport', OWNER, { params: activityImport }],
    ['deleteActivity', OWNER, { params: activity }, IGNORES_OTHERS],
    ['listEventMatches', SIGNED_IN, { query: { activityId: activity.id } }],
    ['linkActivity', OWNER, { params: activity, body: { eventId: recordedEvent.id } }],
    ['unlinkActivity', OWNER, { params: activity }, IGNORES_OTHERS],
    ['listWeights', SIGNED_IN],
    ['logWeight', SIGNED_IN, { params, body: { kg: 70, loggedAt } }],
    ['deleteWeight', SIGNED_IN, { params, query: { loggedAt } }],
  ];
}
