import { z } from 'zod';

export const NO_SHOW_PERIOD_DAYS = 90;

/** In the order in which the groups receive spots. */
export const drawPrioritySchema = z.enum(['missed-out', 'regular', 'no-show']);
export type DrawPriority = z.infer<typeof drawPrioritySchema>;

export const DRAW_REASONS: Record<DrawPriority, string> = {
  'missed-out': 'You missed out last time, so you were in the first group, drawn by lot.',
  regular: 'Your turn was drawn by lot, after anyone who missed out last time.',
  'no-show': `You had a no-show in the past ${NO_SHOW_PERIOD_DAYS} days, so you were in the last group, drawn by lot.`,
};

export interface EntrantHistory {
  userId: string;
  hasRecentNoShow: boolean;
  hasMissedOutLastTime: boolean;
}

export interface DrawnEntrant {
  userId: string;
  priority: DrawPriority;
}

/** Returns the order in which spots, and then waitlist positions, are given. `lot` is random. */
export function orderEntrants(entrants: (EntrantHistory & { lot: number })[]): DrawnEntrant[] {
  const entrantsByLot = [...entrants].sort((a, b) => a.lot - b.lot);
  return drawPrioritySchema.options.flatMap((priority) =>
    entrantsByLot
      .filter((entrant) => getPriority(entrant) === priority)
      .map(({ userId }) => ({ userId, priority })),
  );
}

function getPriority({ hasRecentNoShow, hasMissedOutLastTime }: EntrantHistory): DrawPriority {
  if (hasRecentNoShow) return 'no-show';
  return hasMissedOutLastTime ? 'missed-out' : 'regular';
}
