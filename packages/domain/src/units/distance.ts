import type { Units } from '../users/user.ts';

export const DISTANCE_UNITS = {
  metric: { symbol: 'km', speedSymbol: 'km/h', lengthM: 1000 },
  imperial: { symbol: 'mi', speedSymbol: 'mph', lengthM: 1609.344 },
} satisfies Record<Units, { symbol: string; speedSymbol: string; lengthM: number }>;

/** How far away something is: "2.4 km", or a whole number from 10 up, such as "16 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  const { symbol, lengthM } = DISTANCE_UNITS[units];
  const distance = distanceM / lengthM;
  if (distance < 0.1) return `<0.1 ${symbol}`;
  return `${Number(distance.toFixed(distance < 10 ? 1 : 0))} ${symbol}`;
}
