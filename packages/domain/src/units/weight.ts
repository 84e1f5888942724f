import type { Units } from '../users/user.ts';

export const WEIGHT_UNITS = {
  metric: { symbol: 'kg', amountPerKg: 1 },
  imperial: { symbol: 'lb', amountPerKg: 2.20462 },
} satisfies Record<Units, { symbol: string; amountPerKg: number }>;

export function toKilograms(amount: number, units: Units): number {
  return amount / WEIGHT_UNITS[units].amountPerKg;
}

/** The number that is shown for `kg`, to one decimal place. */
export function toWeightAmount(kg: number, units: Units): number {
  return Number((kg * WEIGHT_UNITS[units].amountPerKg).toFixed(1));
}

/** "80.0 kg" or "176.4 lb". */
export function formatWeight(kg: number, units: Units): string {
  return `${toWeightAmount(kg, units).toFixed(1)} ${WEIGHT_UNITS[units].symbol}`;
}

/** "Down 1.2 kg". It subtracts the rounded amounts, so that it agrees with what is shown. */
export function formatWeightChange(fromKg: number, toKg: number, units: Units): string {
  const change = toWeightAmount(toKg, units) - toWeightAmount(fromKg, units);
  if (change === 0) return 'No change';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change).toFixed(1)} ${WEIGHT_UNITS[units].symbol}`;
}
