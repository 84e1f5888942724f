import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { suspendAccount } from '@turnout/server/features/moderation/suspension.ts';
import { addHours } from 'date-fns/addHours';
import { buildStraightFixes, createRecordedActivity, TRAILHEAD } from '../../support/activities.ts';
import { getCalendarToken } from '../../support/calendars.ts';
import { sendMessage } from '../../support/chat.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createDatabaseSnapshot } from '../../support/database-snapshot.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { importFile } from '../../support/imports.ts';
import { createOffer } from '../../support/offers.ts';
import { blockUser, connectUsers, removeConnection } from '../../support/people.ts';
import { createImage, uploadPhoto } from '../../support/photos.ts';
import { createComment, createPost } from '../../support/posts.ts';
import { requestSecrets } from '../../support/sign-in.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

// Each role is a relation to `host`, who owns everything here. `invited` is also their connection.
export const OWNER = ['host'];
export const CONNECTED = [...OWNER, 'invited'];
export const MEMBERS = [...OWNER, 'member'];
export const ATTENDING = [...OWNER, 'going'];
export const GUESTS = [...ATTENDING, 'waitlisted', 'invited'];
export const UNBLOCKED = [...GUESTS, 'member', 'stranger'];
export const SIGNED_IN = [...UNBLOCKED, 'blocked'];
export const SIGNED_OUT = ['anonymous', 'suspended', 'deleted'];
export const EVERYONE = [...SIGNED_IN, ...SIGNED_OUT];

/** Starts a server that holds a user for each role, and one of everything that `host` can own. */
export async function startScenario() {
  const server = await startTestServer({ photos: createAppendOnlyPhotoStore() });
  const users = { anonymous: { api: server.anonymousApi } };
  // `attendee` has no column in the matrix. They are whom the host's requests act on.
  for (const role of [...SIGNED_IN, 'suspended', 'deleted', 'attendee']) {
    users[role] = await createUser(server, { displayName: role });
  }
  const content = { ...(await createEvents(users)), ...(await createOtherContent(server, users)) };

  Object.assign(content, await createLinkedContent(users.host, content));
  content.recordedEvent = await createRecordedEvent(server, users, content.activity);
  await blockUser(users.host, users.blocked);
  await deleteAccount(server, users.deleted);
  await runInTransaction(createSystemContext(server.services), (ctx) =>
    suspendAccount(ctx, users.suspended.id),
  );
  for (const role of SIGNED_IN) {
    users[role].code = (await requestSecrets(server, users[role].email)).code;
  }
  return { server, users, ...content, snapshot: await createDatabaseSnapshot(server.db) };
}

/** `blocked`, `suspended` and `deleted` are invited as well, so that they have a right to lose. */
async function createEvents({ host, attendee, invited, going, waitlisted, ...users }) {
  const invitees = [attendee, invited, going, waitlisted];
  invitees.push(users.blocked, users.suspended, users.deleted);
  for (const invitee of invitees) await connectUsers(host, invitee);

  const event = await createPublishedEvent(host, { capacity: 3 });
  const inviteOnlyEvent = await createPublishedEvent(host, { capacity: 3, visibility: 'invite' });
  for (const params of [event, inviteOnlyEvent]) {
    await host.api.inviteConnections({ params, body: { userIds: invitees.map(({ id }) => id) } });
    await joinInOrder(params, [attendee, going, users.suspended, waitlisted]);
  }
  for (const user of [going, waitlisted]) await removeConnection(host, user);

  const message = await sendMessage(host, event.threadId, 'Meet at the gate');
  return { event, inviteOnlyEvent, message, draft: await createDraftEvent(host) };
}

async function createOtherContent(server, { host, member, invited, suspended, deleted }) {
  const community = await createCommunity(host);
  await joinCommunity(community, [member, suspended, deleted]);
  const jpeg = await createImage().jpeg().toBuffer();
  const membersPhotoUrl = await uploadPhoto(host, jpeg);
  const route = buildStraightFixes(60);
  return {
    community,
    jpeg,
    route,
    membersPhotoUrl,
    unattachedPhotoUrl: await uploadPhoto(host, jpeg),
    activity: await createRecordedActivity(host, route),
    activityImport: await importFile(host, 'Not an activity'),
    post: await createPost(host),
    connectionsPost: await createPost(host, { audience: 'connections' }),
    membersPost: await createPost(host, {
      audience: 'community',
      communityId: community.id,
      photoUrl: membersPhotoUrl,
    }),
    directThread: await host.api.openDirectThread({ params: { userId: invited.id } }),
    offer: await createOffer(server),
  };
}

async function createLinkedContent(host, { event, inviteOnlyEvent, draft, post, jpeg }) {
  const photoUrl = await uploadPhoto(host, jpeg);
  for (const params of [event, inviteOnlyEvent, draft]) {
    await host.api.setEventCover({ params, body: { photoUrl } });
  }
  const eventAddress = await host.api.getEventCalendarAddress({ params: event });
  return {
    series: await createPublishedEvent(host, { recurrence: { everyWeeks: 1, count: 2 } }),
    comment: await createComment(host, post),
    inviteLink: await host.api.createInviteLink({ params: inviteOnlyEvent }),
    calendarToken: await getCalendarToken(host),
    eventCalendarQuery: Object.fromEntries(new URL(eventAddress.url).searchParams),
  };
}

/** An event to which the host's activity is linked. Only SQL can date an event in the past. */
async function createRecordedEvent(server, { host, going }, { id, startedAt }) {
  const event = await createPublishedEvent(host, TRAILHEAD);
  await joinInOrder(event, [host, going]);
  await server.db
    .updateTable('events')
    .set({ startAt: startedAt, endAt: addHours(startedAt, 1), status: 'completed' })
    .where('id', '=', event.id)
    .execute();
  await host.api.linkActivity({ params: { id }, body: { eventId: event.id } });
  return event;
}

/** The snapshot restores a deleted photo's row, so its files must still exist. */
function createAppendOnlyPhotoStore() {
  const bytesByFileName = new Map();
  return {
    writeFile: async (fileName, bytes) => void bytesByFileName.set(fileName, bytes),
    readFile: async (fileName) => bytesByFileName.get(fileName),
    deleteFile: () => Promise.resolve(),
  };
}
