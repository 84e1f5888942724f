import { sql } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';

type RecordQueries = Record<string, { execute: () => Promise<object[]> }>;

/**
 * The query for each JSON file of the archive, by name. Columns are listed, so that a new one
 * with a secret or another user's data is never exported by default.
 */
export function createRecordQueries(ctx: ReadContext): RecordQueries {
  return { ...createAccountQueries(ctx), ...createEventQueries(ctx), ...createSocialQueries(ctx) };
}

function createAccountQueries({ db, userId }: ReadContext): RecordQueries {
  return {
    weights: db
      .selectFrom('weightEntries')
      .select(['date', 'kg', 'loggedAt'])
      .where('userId', '=', userId)
      .where('kg', 'is not', null)
      .orderBy('date'),
    achievements: db
      .selectFrom('achievements')
      .select(['code', 'earnedAt'])
      .where('userId', '=', userId),
    notifications: db
      .selectFrom('notifications')
      .select(['kind', 'title', 'body', 'isRead', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('seq'),
    redemptions: db
      .selectFrom('redemptions')
      .innerJoin('offers', 'offers.id', 'redemptions.offerId')
      .select(['partnerName', 'title', 'redemptions.code', 'redeemedAt', 'usedAt'])
      .where('userId', '=', userId),
    sessions: db
      .selectFrom('sessions')
      .select(['createdAt', 'lastUsedAt'])
      .where('userId', '=', userId),
    imports: db
      .selectFrom('activityImports')
      .select(['fileName', 'status', 'savedCount', 'createdAt'])
      .where('userId', '=', userId),
    'privacy-zones': db
      .selectFrom('privacyZones')
      .select(['lat', 'lon'])
      .where('userId', '=', userId),
  };
}

function createEventQueries(ctx: ReadContext): RecordQueries {
  const { db, userId } = ctx;
  return {
    'hosted-events': db
      .selectFrom('events')
      .select(['id', 'title', 'description', 'activity', 'level', 'status', 'visibility'])
      .select(['startAt', 'endAt', 'timeZone', 'placeLabel', 'lat', 'lon', 'capacity'])
      .select(['communityId', 'seriesId', 'photoUrl', 'signUpLeadHours', 'drawWindowHours'])
      .select(['plannedDistanceM', 'fastPaceSecPerKm', 'slowPaceSecPerKm'])
      .where('hostId', '=', userId)
      .orderBy('startAt'),
    // A registration outlives access to its event, whose columns are then null.
    registrations: db
      .selectFrom('registrations')
      .leftJoinLateral(
        selectVisibleEvents(ctx)
          .select(['id', 'title', 'startAt'])
          .where('events.id', '=', sql.ref<string>('registrations.eventId'))
          .as('event'),
        (join) => join.onTrue(),
      )
      .select(['event.id as eventId', 'title', 'startAt', 'status', 'createdAt'])
      .select(['checkedIn', 'isNoShow', 'isWalkIn', 'drawPriority'])
      .where('userId', '=', userId)
      .where((eb) => eb('event.id', 'is not', null).or('status', '!=', 'invited'))
      .orderBy('createdAt'),
    'linked-activities': db
      .selectFrom('activityLinks')
      .select(['activityId', 'eventId', 'paceSecPerKm'])
      .where('userId', '=', userId),
    'owned-communities': db
      .selectFrom('communities')
      .select(['id', 'name', 'description', 'activities', 'areaLabel', 'lat', 'lon'])
      .select(['photoUrl', 'requiresApproval'])
      .where('ownerId', '=', userId),
    'membership-requests-and-bans': db
      .selectFrom('nonMembers')
      .select(['communityId', 'standing', 'createdAt'])
      .where('userId', '=', userId),
    memberships: db
      .selectFrom('memberships')
      .innerJoin('communities', 'communities.id', 'memberships.communityId')
      .select(['communityId', 'name', 'role', 'joinedAt'])
      .where('userId', '=', userId),
  };
}

function createSocialQueries({ db, userId }: ReadContext): RecordQueries {
  return {
    posts: db
      .selectFrom('posts')
      .select(['id', 'kind', 'text', 'photoUrl', 'audience', 'createdAt'])
      .select(['activityId', 'eventId', 'communityId', 'hasMap', 'isEventStretch'])
      .where('authorId', '=', userId)
      .orderBy('createdAt'),
    comments: db
      .selectFrom('comments')
      .select(['postId', 'text', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('seq'),
    cheers: db
      .selectFrom('cheers')
      .select('postId')
      .where('userId', '=', userId)
      .where('isWithdrawn', '=', false),
    'direct-chats': db
      .selectFrom('directParticipants')
      .select(['threadId', 'peerId', 'createdAt'])
      .where('userId', '=', userId)
      // The other person can open a chat and write nothing, which the user never learns.
      .where(
        'threadId',
        'in',
        db.selectFrom('messages').select('threadId').where('senderId', '=', userId),
      ),
    'muted-chats': db.selectFrom('threadMutes').select('threadId').where('userId', '=', userId),
    messages: db
      .selectFrom('messages')
      .select(['threadId', 'text', 'photoUrl', 'sentAt'])
      .where('senderId', '=', userId)
      .where('isDeleted', '=', false)
      .orderBy('sentAt'),
    // A decline is silent, so it reads the same as a request that is still open.
    connections: db
      .selectFrom('connections')
      .select((eb) => [
        'fromId',
        'toId',
        'createdAt',
        eb('status', '=', 'accepted').as('isAccepted'),
      ])
      .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
      .where('isWithdrawn', '=', false),
    blocks: db
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', userId),
    reports: db
      .selectFrom('reports')
      .select(['subjectKind', 'reason', 'details', 'createdAt'])
      .where('reporterId', '=', userId),
  };
}
