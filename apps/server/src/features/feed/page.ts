import { PAGE_SIZE } from '@turnout/domain/api/page.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { FeedFilters, FeedItem, FeedPage } from '@turnout/domain/feed/feed.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { Origin } from '@turnout/domain/users/origin.ts';
import { z } from 'zod';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, encodeCursor, timeAndIdCursorSchema } from '../../core/paging.ts';
import { getGazetteer } from '../places/gazetteer/load.ts';
import { findNearestArea } from '../places/gazetteer/spatial.ts';
import { toPostPosition, type PostKey } from '../posts/lists.ts';
import { loadPostViews } from '../posts/view.ts';
import { loadFeedCandidates, type FeedPosition } from './candidates.ts';
import { BOTTOM_RANK, eventRankSchema, type EventRank } from './event-rank.ts';

/** `PAGE_SIZE` is a multiple of this plus one, so the pattern continues across pages. */
const EVENTS_PER_POST = 3;

const cursorSchema = z.object({
  event: eventRankSchema.nullable(),
  post: timeAndIdCursorSchema.nullable(),
});

type FeedKey = { kind: 'event'; key: EventRank } | { kind: 'post'; key: PostKey };

export async function loadFeedPage(
  ctx: ReadContext,
  filters: FeedFilters,
  cursor: string | undefined,
): Promise<FeedPage> {
  const after = cursor ? decodeCursor(cursor, cursorSchema) : { event: null, post: null };
  const { ranks, postKeys, events, homeLabel } = await loadFeedCandidates(ctx, filters, after);

  const keys = interleaveKeys(ranks, postKeys);
  return {
    items: await loadFeedItems(ctx, keys.slice(0, PAGE_SIZE), events),
    nextCursor: keys.length > PAGE_SIZE ? encodeCursor(getNextPosition(after, keys)) : null,
    centerName: await findCenterName(ctx.origin, homeLabel),
  };
}

/** When either kind runs out, the other continues. */
function interleaveKeys(ranks: EventRank[], postKeys: PostKey[]): FeedKey[] {
  const events = ranks.map((key): FeedKey => ({ kind: 'event', key }));
  const posts = postKeys.map((key): FeedKey => ({ kind: 'post', key }));
  const keys: FeedKey[] = [];
  while (events.length > 0 || posts.length > 0) {
    keys.push(...events.splice(0, EVENTS_PER_POST), ...posts.splice(0, 1));
  }
  return keys;
}

function getNextPosition(after: FeedPosition, keys: FeedKey[]): FeedPosition {
  const position = keys.slice(0, PAGE_SIZE).reduce(advancePosition, after);
  const hasMoreEvents = keys.slice(PAGE_SIZE).some(({ kind }) => kind === 'event');
  return hasMoreEvents ? position : { ...position, event: BOTTOM_RANK };
}

function advancePosition(position: FeedPosition, { kind, key }: FeedKey): FeedPosition {
  return kind === 'event'
    ? { ...position, event: key }
    : { ...position, post: toPostPosition(key) };
}

async function loadFeedItems(
  ctx: ReadContext,
  keys: FeedKey[],
  events: EventView[],
): Promise<FeedItem[]> {
  const postIds = keys.filter(({ kind }) => kind === 'post').map(({ key }) => key.id);
  const posts = await loadPostViews(ctx, postIds);
  return keys.flatMap(({ kind, key }): FeedItem[] =>
    kind === 'event'
      ? events.filter(({ id }) => id === key.id).map((event) => ({ kind, event }))
      : posts.filter(({ id }) => id === key.id).map((post) => ({ kind, post })),
  );
}

async function findCenterName(
  origin: Origin | null,
  homeLabel: string | null,
): Promise<string | null> {
  const label =
    origin?.source === 'position'
      ? findNearestArea(await getGazetteer(), origin)?.label
      : homeLabel;
  return label ? splitPlaceLabel(label).name : null;
}
