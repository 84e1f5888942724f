import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

export interface SignUpRules {
  startAt: Date | string;
  signUpLeadHours: number | null;
  drawWindowHours: number | null;
}

/** `window`: every request counts as simultaneous. `open`: first come, first served. */
export type SignUpPhase = { name: 'upcoming' | 'window'; endsAt: Date } | { name: 'open' };

export function getSignUpPhase(event: SignUpRules, now: Date): SignUpPhase {
  const opensAt = getOpeningTime(event);
  if (opensAt && now < opensAt) return { name: 'upcoming', endsAt: opensAt };
  const drawAt = getDrawTime(event);
  if (drawAt && now < drawAt) return { name: 'window', endsAt: drawAt };
  return { name: 'open' };
}

/** Null for an event with no draw. */
export function getDrawTime(event: SignUpRules): Date | null {
  const opensAt = getOpeningTime(event);
  return opensAt && event.drawWindowHours ? addHours(opensAt, event.drawWindowHours) : null;
}

function getOpeningTime({ startAt, signUpLeadHours }: SignUpRules): Date | null {
  return signUpLeadHours ? subHours(startAt, signUpLeadHours) : null;
}
