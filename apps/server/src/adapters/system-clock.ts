import type { Clock } from '../core/services.ts';

export const systemClock: Clock = { getNow: () => new Date() };
