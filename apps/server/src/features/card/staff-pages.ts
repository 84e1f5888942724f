import { formatMemberSince, formatOfferEnd } from '@turnout/domain/card/format.ts';
import { formatLocalDate, formatLocalTime } from '@turnout/domain/time/local-time.ts';
import { getOffsetMinutes } from '@turnout/domain/time/time-zone.ts';
import { html, type Html } from '../pages/html.ts';
import type { Page } from '../pages/layout.ts';
import type { OfferStatus } from './offer-status.ts';

/** Holds nothing about the member, since anyone who has the code can open the page. */
export interface ScannedRedemption {
  code: string;
  offerCode: string;
  partnerName: string;
  title: string;
  terms: string;
  validTo: Date;
  timeZone: string;
  usedAt: Date | null;
  /** `accepted` is shown only in response to the request that marked the code as used. */
  status: OfferStatus | 'accepted' | 'used';
}

const VERDICTS = {
  active: {
    title: 'Valid',
    tone: 'success',
    advice: 'Check that this offer is yours, then mark it as used.',
  },
  accepted: {
    title: 'Marked as used',
    tone: 'success',
    advice: "Go ahead and give the offer. This code won't work again.",
  },
  used: { title: 'Used', tone: 'danger', advice: 'This code has already been used.' },
  expired: { title: 'Expired', tone: 'danger', advice: 'This offer has ended.' },
  withdrawn: { title: 'Expired', tone: 'danger', advice: 'This offer was withdrawn.' },
  upcoming: { title: 'Not started', tone: 'danger', advice: "This offer hasn't started yet." },
} as const;

export const UNKNOWN_CODE_PAGE: Page = {
  title: 'Not recognised',
  tone: 'danger',
  body: html`<p>
    If you typed the code, check it. Otherwise ask the member to open
    <strong>Card and offers</strong> while online, then scan again.
  </p>`,
};

export function renderMemberPage(memberSince: Date): Page {
  return {
    title: 'Turnout member',
    body: html`<p>${formatMemberSince(memberSince)}.</p>
      <p>
        This is their member card. For an offer, ask them to press <strong>Redeem</strong> and scan
        the code that appears.
      </p>`,
  };
}

export function renderRedemptionPage(redemption: ScannedRedemption): Page {
  const { title, tone, advice } = VERDICTS[redemption.status];
  const form = html`<form method="post"><button>Mark as used</button></form>`;
  const body = html`<p>${advice}</p>
    <section class="card">
      <p class="muted">${redemption.partnerName}</p>
      <h2>${redemption.title}</h2>
      <p class="multiline">${redemption.terms}</p>
      <dl>${renderFacts(redemption)}</dl>
    </section>
    ${redemption.status === 'active' ? form : ''}`;
  return { title, tone, body };
}

function renderFacts(redemption: ScannedRedemption): Html {
  const { code, offerCode, validTo, timeZone, usedAt, status } = redemption;
  const isHonoured = status === 'active' || status === 'accepted';
  const end = { instant: validTo, offsetMinutes: getOffsetMinutes(validTo, timeZone) };
  return html`${isHonoured ? renderFact('Offer code', offerCode) : ''}
  ${usedAt ? renderFact('Used on', formatUseTime(usedAt, timeZone)) : ''}
  ${status === 'withdrawn' ? '' : renderFact('End date', formatOfferEnd(end))}
  ${renderFact("Member's code", code)}`;
}

function renderFact(label: string, value: string): Html {
  return html`<dt>${label}</dt>
    <dd>${value}</dd>`;
}

function formatUseTime(instant: Date, timeZone: string): string {
  const time = { instant, offsetMinutes: getOffsetMinutes(instant, timeZone) };
  return `${formatLocalDate(time, 'd MMM yyyy')}, ${formatLocalTime(time)}`;
}
