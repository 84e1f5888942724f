import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { buildGpx } from '../../dev/support/track-files.ts';
import {
  buildFixes,
  createManualActivity,
  createRecordedActivity,
  TRAILHEAD,
} from '../support/activities.ts';
import { createLinkedRun } from '../support/activity-links.ts';
import { sendMessage } from '../support/chat.ts';
import { toUserInput } from '../support/clubs.ts';
import { createCommunity, joinCommunity } from '../support/communities.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../support/events.ts';
import { addSensorReadings, importFile } from '../support/imports.ts';
import { createOffer, redeemOffer } from '../support/offers.ts';
import { blockUser, connectUsers } from '../support/people.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createComment, createPost } from '../support/posts.ts';
import { requestSecrets, signInByCode } from '../support/sign-in.ts';
import { createUsers, DEFAULT_PROFILE } from '../support/users.ts';

export const CREDENTIALS = { email: 'sample@example.com', password: 'sample stored data' };
/** Long enough to leave the privacy zone around its start. */
const OUT_AND_BACK = [
  [0, 0],
  [0, 1000],
  [0, 0],
];

/** Fills every table, and returns what it created. `owner` is the phone's user, and hosts it all. */
export async function seedServer(server) {
  const owner = await signInByCode(server, CREDENTIALS.email, CREDENTIALS.password);
  await owner.api.updateMe({ body: { ...DEFAULT_PROFILE, displayName: "Zoë O'Sample 🏃" } });
  const [blocked, ...members] = await createUsers(server, 7);
  const [friend] = members;
  await connectUsers(owner, friend);

  const community = await createCommunity(owner);
  await joinCommunity(community, [blocked, ...members]);
  await owner.api.banMember(toUserInput(community, blocked));
  await blockUser(owner, blocked);

  const users = { owner, friend, members, blocked };
  const events = await seedEvents(server, users);
  const activities = await seedActivities(users, events.pastEvent);
  const posts = await seedPosts(users, activities);
  const chat = await seedChat(users);
  await seedOperatorData(server, owner);
  await requestSecrets(server, owner.email);
  return { ...users, ...events, ...activities, ...posts, ...chat, community };
}

async function seedEvents(server, { owner, members }) {
  const pastEvent = await createPublishedEvent(owner, {
    ...TRAILHEAD,
    startAt: addHours(server.clock.getNow(), 1).toISOString(),
    recurrence: { everyWeeks: 1, count: 2 },
    capacity: members.length,
  });
  await joinInOrder(pastEvent, [owner, ...members]);
  await server.advanceClock({ hours: 3 });
  await owner.api.addGuest({
    params: { id: pastEvent.id, guestId: randomUUID() },
    body: { name: 'Sample guest' },
  });

  const fullEvent = await createPublishedEvent(owner, { title: 'Track night', capacity: 2 });
  await joinInOrder(fullEvent, members.slice(1, 4));
  const inviteOnlyEvent = await createPublishedEvent(owner, { visibility: 'invite' });
  await owner.api.createInviteLink({ params: inviteOnlyEvent });
  return { pastEvent, fullEvent, inviteOnlyEvent, draft: await createDraftEvent(owner) };
}

async function seedActivities({ owner, members }, pastEvent) {
  const routeOptions = { waypoints: OUT_AND_BACK, delayMinutes: 0 };
  const linkedActivity = await createLinkedRun(owner, pastEvent, routeOptions);
  // A series has a pace once five runners have linked a recording.
  for (const member of members.slice(0, 4)) await createLinkedRun(member, pastEvent, routeOptions);

  const importedRoute = buildFixes(OUT_AND_BACK, { startMs: Date.parse('2026-06-01T08:00:00Z') });
  const { results } = await importFile(
    owner,
    buildGpx(addSensorReadings(importedRoute.slice(0, 10))),
    'monday.gpx',
  );
  await owner.api.logWeight({
    params: { date: '2026-06-06' },
    body: { kg: 70.5, loggedAt: '2026-06-06T07:00:00.000Z' },
  });
  return {
    linkedActivity,
    importedActivityId: results[0].activityId,
    recordedActivity: await createRecordedActivity(owner, buildFixes(OUT_AND_BACK)),
    manualActivity: await createManualActivity(owner, { startedAt: '2026-06-02T08:00:00.000Z' }),
  };
}

async function seedPosts({ owner, friend }, { linkedActivity, recordedActivity }) {
  const photoUrl = await uploadPhoto(owner);
  await createPost(owner, { activityId: linkedActivity.id, hasMap: true, isEventStretch: true });
  await createPost(owner, { activityId: recordedActivity.id, hasMap: true, photoUrl });
  const post = await createPost(owner);
  const friendsPost = await createPost(friend);
  await friend.api.setCheer({ params: post, body: { hasCheered: true } });
  await friend.api.createReport({
    params: { id: randomUUID() },
    body: { subjectKind: 'post', subjectId: post.id, reason: 'spam' },
  });
  return { photoUrl, post, friendsPost, comment: await createComment(owner, friendsPost) };
}

async function seedChat({ owner, friend }) {
  const thread = await owner.api.openDirectThread({ params: { userId: friend.id } });
  const message = await sendMessage(owner, thread.id, 'Which gate?');
  await sendMessage(friend, thread.id, 'The north one');
  await owner.api.markThreadRead({ params: thread, body: { throughSeq: 1 } });
  await owner.api.setThreadMuted({ params: thread, body: { isMuted: true } });
  return { thread, message };
}

/** Inserts rows directly, because the admin command would log the developer's user name. */
async function seedOperatorData(server, owner) {
  await redeemOffer(owner, await createOffer(server), { idempotencyKey: randomUUID() });
  await server.db
    .insertInto('importedPlaces')
    .values({
      ...TRAILHEAD,
      kind: 'park',
      label: 'Sample Park',
      nameKey: 'sample park',
      population: 0,
    })
    .execute();
  await server.db
    .insertInto('adminActions')
    .values({
      performedAt: server.clock.getNow(),
      operator: 'sample',
      command: 'offers import',
      subject: 'offers.csv',
      detail: '',
    })
    .execute();
}

/** `[endpoint, input]` of each read whose response to `owner` a later release must reproduce. */
export function listReads({ owner, pastEvent, fullEvent, community, thread, ...content }) {
  return [
    ['getMe'],
    ['getMyStats'],
    ['listConnections'],
    ['listBlocks'],
    ['listNotifications'],
    ['listOffers'],
    ['listWeights'],
    ['listActivityImports'],
    ['listPersonalBests'],
    ['getActivity', { params: { id: content.importedActivityId } }],
    ['getEventPace', { params: { id: pastEvent.id } }],
    ['listRegistrants', { params: { id: pastEvent.id } }],
    ['listRegistrants', { params: { id: fullEvent.id } }],
    ['getCommunity', { params: { id: community.id } }],
    ['getThread', { params: { id: thread.id } }],
    ['listMessages', { params: { id: thread.id } }],
    ['listPosts', { query: { authorId: owner.id } }],
    ['listComments', { params: { id: content.friendsPost.id } }],
  ];
}

/** The paths of the URLs that users keep outside the app. */
export async function listLinkPaths({ owner: { api }, inviteOnlyEvent }) {
  const { token } = await api.getInviteLink({ params: inviteOnlyEvent });
  const links = [await api.getCalendarAddress(), await api.getMemberCard()];
  return [`/share/invite/${token}`, ...links.map(({ url }) => new URL(url).pathname)];
}
