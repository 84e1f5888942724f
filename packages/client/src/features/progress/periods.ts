import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import type { ActivityTotal } from '@turnout/domain/progress/totals.ts';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

/** Totals are fetched, and compared, this many periods at a time. */
const WINDOW_LENGTH = 12;
const ALL_TIME_BOUNDARIES = [new Date(0), new Date('2199-12-31')];

export type PeriodUnit = 'week' | 'month' | 'all';

export interface PeriodSelection {
  unit: PeriodUnit;
  /** 0 for the present period, 1 for the one before, and so on. */
  periodsAgo: number;
}

interface DeviceCalendar {
  now: Date;
  /** 0 for Sunday, 1 for Monday, and so on. */
  firstWeekday: number;
}

export interface PeriodWindow {
  /** The start of each period, oldest first, and then the end of the last. */
  boundaries: Date[];
  selectedIndex: number;
  label: string;
}

export function getPeriodWindow(
  { unit, periodsAgo }: PeriodSelection,
  calendar: DeviceCalendar,
): PeriodWindow {
  if (unit === 'all')
    return { boundaries: ALL_TIME_BOUNDARIES, selectedIndex: 0, label: 'All time' };
  const selectedIndex = WINDOW_LENGTH - 1 - (periodsAgo % WINDOW_LENGTH);
  const getStart = unit === 'week' ? getWeekStart : getMonthStart;
  return {
    boundaries: Array.from({ length: WINDOW_LENGTH + 1 }, (_value, index) =>
      getStart(calendar, periodsAgo + selectedIndex - index),
    ),
    selectedIndex,
    label: formatPeriod({ unit, periodsAgo }, getStart(calendar, periodsAgo)),
  };
}

/** Counts unsent activities as the server will. Those outside `boundaries` get an index of no period. */
export function toActivityTotal(activity: ActivityView, boundaries: Date[]): ActivityTotal {
  const startedAt = new Date(activity.startedAt);
  const periodIndex = boundaries.filter((boundary) => boundary <= startedAt).length - 1;
  return { ...activity, periodIndex, activityCount: 1 };
}

function getWeekStart({ now, firstWeekday }: DeviceCalendar, weeksAgo: number): Date {
  const dayIndex = (now.getDay() - firstWeekday + daysInWeek) % daysInWeek;
  return startOfDay(addDays(now, -dayIndex - weeksAgo * daysInWeek));
}

function getMonthStart({ now }: DeviceCalendar, monthsAgo: number): Date {
  return startOfMonth(addMonths(now, -monthsAgo));
}

function formatPeriod({ unit, periodsAgo }: PeriodSelection, start: Date): string {
  if (periodsAgo === 0) return `This ${unit}`;
  if (unit === 'month') return format(start, 'MMMM yyyy');
  if (periodsAgo === 1) return 'Last week';
  return `${format(start, 'd MMM')} – ${format(addDays(start, daysInWeek - 1), 'd MMM yyyy')}`;
}
