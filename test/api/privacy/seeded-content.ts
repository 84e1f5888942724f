import { buildFixes, createRecordedActivity } from '../../support/activities.ts';
import { getCalendarToken } from '../../support/calendars.ts';
import { sendMessage } from '../../support/chat.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { importFile } from '../../support/imports.ts';
import { blockUser, connectUsers } from '../../support/people.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { createComment, createPost } from '../../support/posts.ts';
import { createUser } from '../../support/users.ts';

/** One unique word for each kind of content that the outsider must never receive. */
export const MARKERS = {
  draft: 'xdraftx',
  inviteOnlyEvent: 'xinvitex',
  membersOnlyEvent: 'xclubx',
  connectionsPost: 'xconnectionsx',
  membersContent: 'xmembersx',
  directMessage: 'xdirectx',
  activityNotes: 'xnotesx',
  importedFileName: 'ximportx',
  blockedName: 'xblockednamex',
  blockedContent: 'xblockedx',
  blockerName: 'xblockernamex',
  blockerContent: 'xblockerx',
};

/**
 * Seeds the markers. `insider` may see them all. `outsider` may see none, although they share an
 * event and a community with everyone else, which is where most of the markers are seeded.
 */
export async function seedContent(server) {
  const outsider = await createUser(server);
  const insider = await createUser(server, { homeLat: 53.771, homeLon: -1.621 });
  const friend = await createUser(server, { homeLat: 53.751, homeLon: -1.451 });
  const blocked = await createUser(server, {
    displayName: MARKERS.blockedName,
    homeLat: 53.861,
    homeLon: -1.481,
  });
  const blocker = await createUser(server, {
    displayName: MARKERS.blockerName,
    homeLat: 53.881,
    homeLon: -1.661,
  });
  await connectUsers(insider, friend);

  const community = await createCommunity(insider);
  const event = await createPublishedEvent(insider, { communityId: community.id });
  await joinCommunity(community, [outsider, friend, blocked, blocker]);
  await joinInOrder(event, [outsider, friend, blocked, blocker]);
  const sharedIds = { communityId: community.id, eventId: event.id };

  const hiddenEvents = await seedHiddenEvents(insider, sharedIds);
  const groups = [
    { events: [event], communities: [community] },
    hiddenEvents,
    await seedPrivatePosts(insider, friend, sharedIds),
    await seedOwnContent(blocked, MARKERS.blockedContent, outsider, sharedIds),
    await seedOwnContent(blocker, MARKERS.blockerContent, outsider, sharedIds),
  ];
  await createComment(blocked, hiddenEvents.posts[0], MARKERS.blockedContent);
  await createComment(blocker, hiddenEvents.posts[0], MARKERS.blockerContent);
  await blockUser(outsider, blocked);
  await blockUser(blocker, outsider);

  const listAll = (name) => groups.flatMap((group) => group[name] ?? []);
  const groupThreads = [...listAll('events'), ...listAll('communities')].map(({ threadId }) => ({
    id: threadId,
  }));
  return {
    outsider,
    insider,
    otherUsers: [insider, friend, blocked, blocker],
    hiddenIds: hiddenEvents.ids,
    nonPublicEvents: hiddenEvents.events,
    outsiderCalendarToken: await getCalendarToken(outsider),
    events: listAll('events'),
    communities: listAll('communities'),
    posts: listAll('posts'),
    activities: listAll('activities'),
    imports: listAll('imports'),
    photoUrls: listAll('photoUrls'),
    threads: [...groupThreads, ...listAll('directThreads')],
  };
}

async function seedHiddenEvents(host, { communityId }) {
  const draft = await createDraftEvent(host, {
    ...toEventText(MARKERS.draft),
    communityId,
    lon: -1.2,
  });
  const inviteOnlyEvent = await createPublishedEvent(host, {
    ...toEventText(MARKERS.inviteOnlyEvent),
    communityId,
    lon: -1.9,
    visibility: 'invite',
    recurrence: { everyWeeks: 1, count: 2 },
  });
  await joinInOrder(inviteOnlyEvent, [host]);
  await sendMessage(host, inviteOnlyEvent.threadId, MARKERS.inviteOnlyEvent);
  const photoUrl = await uploadPhoto(host);
  await host.api.setEventCover({ params: inviteOnlyEvent, body: { photoUrl } });

  const membersOnlyEvent = await createPublishedEvent(host, {
    ...toEventText(MARKERS.membersOnlyEvent),
    communityId: (await createCommunity(host)).id,
    lon: -1.8,
    visibility: 'members',
  });
  await joinInOrder(membersOnlyEvent, [host]);

  const events = [draft, inviteOnlyEvent, membersOnlyEvent];
  const posts = await Promise.all(
    events.map(({ id }) => createPost(host, { communityId, eventId: id })),
  );
  return {
    events,
    posts,
    photoUrls: [photoUrl],
    communities: [await host.api.getCommunity({ params: { id: membersOnlyEvent.communityId } })],
    ids: {
      draftId: draft.id,
      membersOnlyEventId: membersOnlyEvent.id,
      inviteOnlyEventId: inviteOnlyEvent.id,
    },
  };
}

async function seedPrivatePosts(insider, friend, sharedIds) {
  const community = await createCommunity(insider);
  await sendMessage(insider, community.threadId, MARKERS.membersContent);
  const home = { lat: insider.homeLat, lon: insider.homeLon };
  const routeFromHome = buildFixes(
    [
      [0, 0],
      [2000, 2000],
    ],
    { origin: home },
  );
  const activity = await createRecordedActivity(insider, routeFromHome, {
    notes: MARKERS.activityNotes,
  });
  const photoUrl = await uploadPhoto(friend);

  return {
    communities: [community],
    activities: [activity],
    imports: [await importFile(insider, 'Not an activity', MARKERS.importedFileName)],
    photoUrls: [photoUrl],
    directThreads: [await sendDirectMessage(friend, insider, MARKERS.directMessage)],
    posts: [
      await createPost(friend, {
        ...sharedIds,
        text: MARKERS.connectionsPost,
        photoUrl,
        audience: 'connections',
      }),
      await createPost(insider, {
        ...sharedIds,
        text: MARKERS.membersContent,
        communityId: community.id,
        audience: 'community',
      }),
      await createPost(insider, { ...sharedIds, activityId: activity.id, hasMap: true }),
    ],
  };
}

/** Content that only a block hides from `outsider`. */
async function seedOwnContent(author, marker, outsider, sharedIds) {
  // Each position is far from the others, so that its pin is not merged into a cluster.
  const lon = author.homeLon < -1.55 ? -1.9 : -1.2;
  const community = await createCommunity(author, {
    name: marker,
    description: marker,
    areaLabel: marker,
    lat: 53.65,
    lon,
  });
  const event = await createPublishedEvent(author, { ...toEventText(marker), lat: 53.87, lon });
  const photoUrl = await uploadPhoto(author);
  const post = await createPost(author, { ...sharedIds, text: marker, photoUrl });

  const { items: threads } = await author.api.listThreads();
  await Promise.all(threads.map(({ id }) => sendMessage(author, id, marker)));
  await connectUsers(author, outsider);
  const directThread = await sendDirectMessage(author, outsider, marker);

  return {
    events: [event],
    communities: [community],
    posts: [post],
    photoUrls: [photoUrl],
    directThreads: [directThread],
  };
}

async function sendDirectMessage(sender, recipient, text) {
  const thread = await sender.api.openDirectThread({ params: { userId: recipient.id } });
  await sendMessage(sender, thread.id, text);
  return thread;
}

function toEventText(marker) {
  return { title: marker, description: marker, placeLabel: marker };
}
