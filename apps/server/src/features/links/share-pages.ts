import {
  formatStartDate,
  formatTimeRange,
  formatTimeZone,
  getStartTime,
} from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { formatStart } from '@turnout/domain/events/schedule.ts';
import { getSignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { countSpotsLeft } from '@turnout/domain/events/spots.ts';
import { ACTIVITY_LABELS } from '@turnout/domain/interests/activity.ts';
import { LEVEL_LABELS } from '@turnout/domain/interests/skill.ts';
import { getJoinPath, getSharePath, type ShareLink } from '@turnout/domain/links/link.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import { formatLocalDate } from '@turnout/domain/time/local-time.ts';
import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import type { SystemContext } from '../../core/context.ts';
import { html, joinHtml, type Html } from '../pages/html.ts';
import type { Page } from '../pages/layout.ts';
import { findCoverOwner, getCoverPath, renderPreviewTags } from './preview.ts';
import type { PublicCommunity, PublicEvent } from './public-content.ts';
import { formatEventSummary } from './targets.ts';

const PLACE_ICON = html`<svg viewBox="0 0 24 24">
  <path d="M12 21c4-3.5 7-7 7-11a7 7 0 0 0-14 0c0 4 3 7.5 7 11Z" />
  <circle cx="12" cy="10" r="2.5" />
</svg>`;
const PEOPLE_ICON = html`<svg viewBox="0 0 24 24">
  <circle cx="9" cy="8" r="4" />
  <path d="M2 21a7 6 0 0 1 14 0M17 4a4 4 0 0 1 0 8m2 4a6 6 0 0 1 3 5" />
</svg>`;

/** It still leads to the app, where a member or an invitee can open an event that is not public. */
export function renderUnavailablePage(link: ShareLink | undefined): Page {
  return {
    // The title is the link's preview, and a members-only event must not look broken to members.
    title: link?.kind === 'event' ? 'Sign in to see this event' : "This link isn't available",
    body: html`<p>It may be private or out of date. If you have access, sign in to see it.</p>
      <div class="action">
        <a class="button" href="${link ? getJoinPath(link) : '/'}">Open in Turnout</a>
      </div>`,
  };
}

export function renderEventPage(ctx: SystemContext, event: PublicEvent): Page {
  const link: ShareLink = { kind: 'event', id: event.id };
  const { title, photoUrl } = event;
  const times = toEventTimes(event);
  const timeText = `${formatTimeRange(times, ctx.now)} (${formatTimeZone(event.timeZone)})`;
  const closedReason = getClosedReason(event, ctx.now);
  const summary = closedReason ?? formatEventSummary(event);
  const goingText = formatGoingCount(event, ctx.now);
  const attendance = renderFact(PEOPLE_ICON, goingText, formatAvailability(event, ctx.now));
  return {
    title,
    head: renderPreviewTags(ctx, link, { title, summary, coverOwner: findCoverOwner(event) }),
    cover: photoUrl ? renderCover(link) : undefined,
    body: html`<p>
        ${ACTIVITY_LABELS[event.activity]} · ${LEVEL_LABELS[event.level]}${renderOrganiser(event)}
      </p>
      ${closedReason ? html`<p class="notice">${closedReason}</p>` : ''}
      <ul class="facts">
        ${renderFact(renderDateTile(event), formatStartDate(times, ctx.now), timeText)}
        ${renderPlace(event.placeLabel)} ${closedReason ? '' : attendance}
      </ul>
      ${renderAbout(event.description)}
      ${renderAction(link, closedReason ? 'Open in Turnout' : 'Join on Turnout')}`,
  };
}

export function renderCommunityPage(
  ctx: SystemContext,
  community: PublicCommunity,
  upcomingEvents: PublicEvent[],
): Page {
  const link: ShareLink = { kind: 'community', id: community.id };
  const { name: title, photoUrl, memberCount, areaLabel } = community;
  const activityText = community.activities.map((name) => ACTIVITY_LABELS[name]).join(' · ');
  const memberText = formatQuantity(memberCount, 'member');
  const summary = `${activityText} in ${splitPlaceLabel(areaLabel).name} · ${memberText}`;
  return {
    title,
    head: renderPreviewTags(ctx, link, { title, summary, coverOwner: photoUrl ? link : undefined }),
    cover: photoUrl ? renderCover(link) : undefined,
    body: html`<p>${activityText}</p>
      <ul class="facts">
        ${renderPlace(areaLabel)} ${renderFact(PEOPLE_ICON, memberText, '')}
      </ul>
      ${renderAbout(community.description)} ${renderUpcomingEvents(upcomingEvents)}
      ${renderAction(link, 'Join on Turnout')}`,
  };
}

/** It tells nothing about the event, since the visitor may be someone whom the host has blocked. */
export function renderInvitePage(ctx: SystemContext, link: ShareLink): Page {
  const title = "You're invited";
  const summary = 'This event is invite-only. Open your invitation to see when and where it is.';
  return {
    title,
    head: html`<meta name="robots" content="noindex" />
      ${renderPreviewTags(ctx, link, { title, summary })}`,
    body: html`<p>${summary}</p>
      ${renderAction(link, 'Open invitation')}`,
  };
}

function renderCover(link: ShareLink): Html {
  return html`<img class="cover" src="${getCoverPath(link)}" alt="" />`;
}

function renderOrganiser({ communityId, communityName }: PublicEvent): Html | string {
  if (!communityId || !communityName) return '';
  return html` · ${renderLink({ kind: 'community', id: communityId }, communityName)}`;
}

function renderLink(link: ShareLink, label: string): Html {
  return html`<a href="${getSharePath(link)}">${label}</a>`;
}

function renderFact(tile: Html, title: Html | string, detail: string): Html {
  return html`<li>
    <span class="tile" aria-hidden="true">${tile}</span>
    <span><strong>${title}</strong> <span class="muted">${detail}</span></span>
  </li>`;
}

function renderPlace(label: string): Html {
  const { name, region } = splitPlaceLabel(label);
  return renderFact(PLACE_ICON, name, region);
}

function renderDateTile(event: PublicEvent): Html {
  const start = getStartTime(toEventTimes(event));
  return html`<small>${formatLocalDate(start, 'MMM')}</small>${formatLocalDate(start, 'd')}`;
}

function renderAbout(description: string): Html | string {
  if (description === '') return '';
  return html`<h2>About</h2>
    <p class="multiline">${description}</p>`;
}

function renderUpcomingEvents(events: PublicEvent[]): Html | string {
  if (events.length === 0) return '';
  const items = events.map((event) => {
    const title = renderLink({ kind: 'event', id: event.id }, event.title);
    return renderFact(renderDateTile(event), title, formatEventSummary(event));
  });
  return html`<h2>Coming up</h2>
    <ul class="facts">
      ${joinHtml(items)}
    </ul>`;
}

function renderAction(link: ShareLink, label: string): Html {
  return html`<div class="action">
    <a class="button" href="${getJoinPath(link)}">${label}</a>
    <p class="muted">No download or password needed.</p>
  </div>`;
}

function formatGoingCount(event: PublicEvent, now: Date): string {
  if (event.goingCount > 0) return `${event.goingCount} going`;
  const isOpen = getSignUpPhase(event, now).name === 'open';
  return isOpen ? 'Be the first to join' : `Room for ${event.capacity}`;
}

function formatAvailability(event: PublicEvent, now: Date): string {
  const phase = getSignUpPhase(event, now);
  if (phase.name !== 'open') {
    const timeText = formatStart({ ...event, startAt: phase.endsAt });
    return `${phase.name === 'upcoming' ? 'Sign-up opens' : 'Spots are drawn'} on ${timeText}`;
  }
  const spotCount = countSpotsLeft(event);
  if (spotCount <= 0) return 'Full, with a waitlist';
  return `${formatQuantity(spotCount, 'spot')} left`;
}

function toEventTimes({
  startAt,
  endAt,
  timeZone,
}: PublicEvent): Pick<EventView, 'startAt' | 'endAt' | 'startOffsetMinutes' | 'endOffsetMinutes'> {
  return {
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    startOffsetMinutes: getOffsetMinutes(startAt, timeZone),
    endOffsetMinutes: getOffsetMinutes(endAt, timeZone),
  };
}
