import { randomUUID } from 'node:crypto';
import { buildFixes, createRecordedActivity } from '../../support/activities.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { addConnection, blockUser, connectUsers } from '../../support/people.ts';
import { createComment, createPost } from '../../support/posts.ts';
import { createWeightEntry } from '../../support/progress.ts';
import { GPX } from './gpx.ts';
import { createResident, reserveArea } from './server.ts';

const RUN_WAYPOINTS = [
  [0, 0],
  [0, 2000],
];

function sendMessage(sender, threadId, text) {
  const params = { id: threadId, messageId: randomUUID() };
  return sender.api.sendMessage({ params, body: { text } });
}

async function startDirectChat(sender, recipient) {
  await connectUsers(sender, recipient);
  const thread = await sender.api.openDirectThread({ params: { userId: recipient.id } });
  await sendMessage(sender, thread.id, 'Run tonight?');
}

/** Returns a user who has data for every screen, and a value for each parameter of a screen's path. */
export async function createScreenData() {
  const area = await reserveArea();
  const [user, friend, requester, blockedUser] = await Promise.all(
    ['Asha Rao', 'Ben Okafor', 'Cara Lind', 'Dev Patel'].map((displayName) =>
      createResident(area, { displayName, isDiscoverable: true }),
    ),
  );
  await createResident(area, { displayName: 'Eve Novak', isDiscoverable: true });
  await startDirectChat(friend, user);
  await startDirectChat(blockedUser, user);
  await blockUser(user, blockedUser);
  await addConnection(requester, user);

  const community = await createCommunity(user, area);
  await joinCommunity(community, [friend]);
  const event = await createPublishedEvent(user, { ...area, communityId: community.id });
  await joinInOrder(event, [friend]);
  await sendMessage(friend, event.threadId, 'Which gate?');
  const post = await createPost(user);
  await createComment(friend, post);

  const activity = await createRecordedActivity(user, buildFixes(RUN_WAYPOINTS), {
    notes: 'Windy on the tops',
  });
  const activityImport = await user.api.createActivityImport({
    query: { fileName: 'run.gpx' },
    body: GPX,
  });
  await createWeightEntry(user, 7, 71);
  await createWeightEntry(user, 1, 70.4);

  const pathParameters = {
    activityId: activity.id,
    communityId: community.id,
    eventId: event.id,
    id: event.id,
    importId: activityImport.id,
    kind: 'event',
    postId: post.id,
    subjectId: friend.id,
    subjectKind: 'person',
    threadId: event.threadId,
    token: 'unused-link-token',
    userId: friend.id,
  };
  return { user, pathParameters };
}
