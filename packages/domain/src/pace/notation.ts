import { secondsInHour } from 'date-fns/constants';
import { DISTANCE_UNITS } from '../units/distance.ts';
import type { Units } from '../users/user.ts';
import type { PacedType } from './pace.ts';

/** Seconds need two digits, because "6.5" could mean 6:30, 6:50 or 6:05. */
const PACE_PATTERN = /^(\d{1,2})(?:[:.,;'’′m ]? ?([0-5]\d)["”″s]?)?$/;
const SPEED_PATTERN = /^\d+([.,]\d*)?$/;

/** How people write a pace: as a speed for a ride, and otherwise as minutes for a km or a mile. */
export interface PaceNotation {
  label: 'Pace' | 'Speed';
  unit: string;
  /** The result has no unit. */
  formatValue: (secPerKm: number) => string;
  /** Returns seconds per km, null for blank text and NaN for malformed text. */
  parseText: (text: string) => number | null;
}

export function getPaceNotation(type: PacedType, units: Units): PaceNotation {
  return type === 'ride' ? createSpeedNotation(units) : createMinutesNotation(units);
}

function createMinutesNotation(units: Units): PaceNotation {
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  const unitKm = lengthM / 1000;
  return {
    label: 'Pace',
    unit: `/${symbol}`,
    formatValue(secPerKm) {
      const totalSec = Math.round(secPerKm * unitKm);
      return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
    },
    parseText(text) {
      if (text.trim() === '') return null;
      const match = PACE_PATTERN.exec(removeSuffix(text, `(mins?)? ?(/ ?${symbol})?`));
      return match ? (Number(match[1]) * 60 + Number(match[2] ?? 0)) / unitKm : NaN;
    },
  };
}

function createSpeedNotation(units: Units): PaceNotation {
  const { speedSymbol, lengthM } = DISTANCE_UNITS[units];
  const unitKm = lengthM / 1000;
  return {
    label: 'Speed',
    unit: speedSymbol,
    formatValue: (secPerKm) => String(Number((secondsInHour / (secPerKm * unitKm)).toFixed(1))),
    parseText(text) {
      if (text.trim() === '') return null;
      const digits = removeSuffix(text, speedSymbol);
      if (!SPEED_PATTERN.test(digits)) return NaN;
      return secondsInHour / (Number(digits.replace(',', '.')) * unitKm);
    },
  };
}

function removeSuffix(text: string, suffixPattern: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(new RegExp(`${suffixPattern}$`), '')
    .trim();
}
