import { randomUUID } from 'node:crypto';
import { commands } from '@turnout/client/commands.ts';
import { saveUnsentPhoto } from '@turnout/client/features/photos/upload.ts';
import { buildActivityView } from '@turnout/domain/activities/activity.ts';
import { pick } from 'es-toolkit';
import { buildFixes } from '../support/activities.ts';
import { buildEventFields } from '../support/events.ts';
import { createImage } from '../support/photos.ts';
import { SHORT_LINE } from './seed-recording.ts';

/** Queues one entry of every command type. `content` is the result of `seedServer`. */
export async function seedOutbox({ session }, content) {
  const jpeg = await createImage().jpeg().toBuffer();
  const photoUrl = await saveUnsentPhoto(
    session,
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );
  const [notification] = (await content.owner.api.listNotifications()).items;
  const payloadsByType = {
    'me.set-photo': { photoUrl },
    'notifications.mark-read': { throughId: notification.id },
    ...buildAccountPayloads(content),
    ...buildActivityPayloads(content),
    ...buildChatPayloads(content),
    ...buildCommunityPayloads(content),
    ...buildEventPayloads(content),
    ...buildHostingPayloads(content),
    ...buildPostPayloads(content),
  };
  for (const command of commands) {
    const payload = payloadsByType[command.type];
    if (!payload) throw new Error(`payloadsByType has no payload for command ${command.type}`);
    await session.outbox.enqueue(command, payload);
  }
}

function buildAccountPayloads({ members, blocked, friendsPost }) {
  return {
    'me.update': { goals: ['Run a 10k'] },
    'progress.change-weight': { date: '2026-06-07', kg: 70.2, loggedAt: new Date().toISOString() },
    'people.set-connection': { ...toPerson(members[1]), shouldConnect: true },
    'safety.set-block': { user: pick(blocked, ['id', 'displayName']), isBlocked: true },
    'safety.create-report': {
      reportId: randomUUID(),
      fields: { subjectKind: 'post', subjectId: friendsPost.id, reason: 'spam' },
    },
  };
}

function buildActivityPayloads({ recordedActivity, manualActivity, linkedActivity, pastEvent }) {
  const startedAt = '2026-06-03T08:00:00.000Z';
  const route = buildFixes(SHORT_LINE, { startMs: Date.parse(startedAt) });
  const fields = { type: 'run', startedAt, durationSec: 25, manual: false, notes: '', route };
  const startMs = Date.parse(recordedActivity.startedAt);
  return {
    'activities.create': { activity: buildActivityView(randomUUID(), fields), route },
    'activities.update': { activity: manualActivity, changes: { notes: 'Windy' } },
    'activities.trim': {
      activity: recordedActivity,
      range: { startMs, endMs: startMs + 100_000 },
      changes: { distanceM: 400, durationSec: 100 },
    },
    'activities.delete': { activity: manualActivity },
    'activities.set-event-link': {
      ...toEvent(pastEvent),
      activityId: linkedActivity.id,
      isLinked: true,
    },
  };
}

function buildChatPayloads({ thread: { id: threadId }, message }) {
  return {
    'chat.send-message': { threadId, messageId: randomUUID(), text: 'On my way', photoUrl: null },
    'chat.delete-message': { threadId, messageId: message.id },
    'chat.set-muted': { threadId, isMuted: false },
    'chat.mark-read': { threadId, throughSeq: 2 },
  };
}

function buildCommunityPayloads({ community, members }) {
  const { id: communityId, name } = community;
  const fields = pick(community, ['description', 'activities', 'lat', 'lon', 'areaLabel']);
  return {
    'communities.create': {
      communityId: randomUUID(),
      fields: { ...fields, name: 'Canal Runners' },
    },
    'communities.update': { communityId, name, changes: { description: 'All paces.' } },
    'communities.set-membership': { communityId, name, isJoined: true },
    'communities.set-role': { communityId, ...toPerson(members[0]), role: 'host' },
    'communities.decide-member': { communityId, ...toPerson(members[1]), decision: 'removeMember' },
    'covers.set': { kind: 'community', id: communityId, photoUrl: null },
  };
}

function buildEventPayloads({ pastEvent, fullEvent, inviteOnlyEvent, draft, friend }) {
  const newEvent = { eventId: randomUUID(), title: 'Hill repeats' };
  return {
    'events.set-registration': { ...toEvent(fullEvent), isJoined: true },
    'events.create': {
      eventId: newEvent.eventId,
      fields: buildEventFields({ title: newEvent.title }),
    },
    'events.update': { ...newEvent, changes: { capacity: 12 }, scope: 'this' },
    'events.publish': newEvent,
    'events.cancel': { ...newEvent, scope: 'this' },
    'events.extend-series': { ...toEvent(pastEvent), count: 1 },
    'events.delete-draft': toEvent(draft),
    'events.invite': { ...toEvent(inviteOnlyEvent), userIds: [friend.id], scope: 'this' },
  };
}

function buildHostingPayloads({
  pastEvent,
  fullEvent,
  inviteOnlyEvent,
  community,
  friend,
  members,
}) {
  const eventId = pastEvent.id;
  const [absentee, waitlisted] = members.slice(-2);
  return {
    'hosting.add-walk-in': {
      eventId,
      walkIn: { userId: waitlisted.id },
      cardDigest: 'sample',
      displayName: waitlisted.displayName,
    },
    'hosting.set-guest': {
      eventId,
      guest: { id: randomUUID(), name: 'Second guest' },
      isPresent: true,
    },
    'hosting.set-no-shows': { eventId, userIds: [absentee.id], isNoShow: true },
    'hosting.set-check-in': { eventId, ...toPerson(friend), checkedIn: true },
    'hosting.set-removal': { eventId: fullEvent.id, ...toPerson(members[1]), isRemoved: true },
    'hosting.withdraw-invitation': {
      eventId: inviteOnlyEvent.id,
      ...toPerson(friend),
      scope: 'this',
    },
    'hosting.message-registrants': {
      ...toEvent(fullEvent),
      messageId: randomUUID(),
      text: 'Bring a torch',
    },
    'hosting.invite-community': {
      ...toEvent(fullEvent),
      communityId: community.id,
      communityName: community.name,
      scope: 'this',
    },
  };
}

function buildPostPayloads({ post, friendsPost, comment }) {
  return {
    'posts.create': {
      ...pick(post, ['kind', 'text', 'audience']),
      preview: { ...post, id: randomUUID() },
    },
    'posts.delete': pick(post, ['id', 'kind']),
    'posts.set-cheer': { postId: friendsPost.id, hasCheered: true },
    'posts.create-comment': { postId: friendsPost.id, preview: { ...comment, id: randomUUID() } },
    'posts.delete-comment': { id: comment.id },
  };
}

function toEvent({ id, title }) {
  return { eventId: id, title };
}

function toPerson({ id, displayName }) {
  return { userId: id, displayName };
}
