import {
  getSignUpPhase,
  type SignUpPhase,
  type SignUpRules,
} from '@turnout/domain/events/sign-up.ts';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { clockOffsetStore, getNow } from '../../platform/clock.ts';

/** Renders again at the moment at which the phase ends. */
export function useSignUpPhase(event: SignUpRules): SignUpPhase {
  const [now, setNow] = useState(getNow);
  const phase = getSignUpPhase(event, now);
  const endMs = phase.name === 'open' ? null : phase.endsAt.getTime();

  useEffect(() => clockOffsetStore.subscribe(() => setNow(getNow())), []);
  useEffect(() => {
    if (endMs === null) return;
    // One long timer would overflow, and would fire late after the device has slept.
    const delayMs = Math.min(endMs - getNow().getTime(), millisecondsInMinute);
    const timer = setTimeout(() => setNow(getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [endMs, now]);

  return phase;
}
