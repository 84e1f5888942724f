import { ApiError } from '@turnout/domain/api/errors.ts';
import { getEventPlace } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { formatStart } from '@turnout/domain/events/schedule.ts';
import { getSignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import type { LinkTarget, PublicLink } from '@turnout/domain/links/link.ts';
import { toPhotoId } from '@turnout/domain/photos/photo.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { SystemContext } from '../../core/context.ts';
import type { EventRow } from '../events/columns.ts';
import { getPhotoFileName } from '../photos/file-name.ts';
import { getGazetteer } from '../places/gazetteer/load.ts';
import { findNearestArea } from '../places/gazetteer/spatial.ts';
import { findPublicCommunity, findPublicEvent, type PublicCommunity } from './public-content.ts';

/** The one response for a link that is missing, revoked, or to something that is not public. */
export function createLinkNotFoundError(): ApiError {
  return new ApiError('not-found', "This link isn't available");
}

export async function loadLinkTarget(
  ctx: SystemContext,
  { kind, id }: PublicLink,
): Promise<LinkTarget> {
  if (kind === 'event') {
    const event = await findPublicEvent(ctx, id);
    if (event) return toEventTarget(event, ctx.now);
  } else {
    const community = await findPublicCommunity(ctx, id);
    if (community) return toCommunityTarget(community);
  }
  throw createLinkNotFoundError();
}

export async function readLinkCover(
  ctx: SystemContext,
  { kind, id }: PublicLink,
): Promise<Uint8Array> {
  const target = await (kind === 'event' ? findPublicEvent(ctx, id) : findPublicCommunity(ctx, id));
  if (!target?.photoUrl) throw createLinkNotFoundError();
  return ctx.services.photos.readFile(getPhotoFileName(toPhotoId(target.photoUrl), 'thumbnail'));
}

export function formatEventSummary(event: EventRow): string {
  return `${formatStart(event)} · ${splitPlaceLabel(event.placeLabel).name}`;
}

export async function toEventTarget(event: EventRow, now: Date): Promise<LinkTarget> {
  return {
    kind: 'event',
    id: event.id,
    title: event.title,
    activity: event.activity,
    summary: formatEventSummary(event),
    canJoin: !getClosedReason(event, now) && getSignUpPhase(event, now).name !== 'upcoming',
    area: {
      ...getEventPlace(event),
      label: findNearestArea(await getGazetteer(), event)?.label ?? event.placeLabel,
    },
  };
}

function toCommunityTarget(community: PublicCommunity): LinkTarget {
  const { id, name, areaLabel, lat, lon } = community;
  return {
    kind: 'community',
    id,
    title: name,
    activity: getMainActivity(community),
    summary: `A community in ${splitPlaceLabel(areaLabel).name}`,
    canJoin: true,
    area: { label: areaLabel, lat, lon },
  };
}
