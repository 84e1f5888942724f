import type { Units } from './user.ts';

interface DeviceLocale {
  /** Null in a browser, which does not expose the setting. */
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  regionCode: string | null;
}

/** The United Kingdom mixes both systems, and starts with metric. */
export function chooseDefaultUnits({ measurementSystem, regionCode }: DeviceLocale): Units {
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isImperial ? 'imperial' : 'metric';
}
