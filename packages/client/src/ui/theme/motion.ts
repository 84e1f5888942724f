import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';

const ENTRANCE_DURATION_MS = 220;
const PULSE_DURATION_MS = 1600;
const BURST_DURATION_MS = 1800;

/** Returns a value that eases from 0 to 1 on mount. */
export function useEntranceProgress(): Animated.Value {
  return useProgress(createEntrance);
}

/**
 * Returns a value that runs from 0 to 1 repeatedly while the screen is focused. A screen below
 * another one fetches nothing, so its skeleton would otherwise animate indefinitely.
 */
export function usePulseProgress(): Animated.Value {
  return useProgress(createPulse, useIsScreenFocused());
}

/** Returns a value that runs from 0 to 1 once, fast at first and then slowly. */
export function useBurstProgress(): Animated.Value {
  return useProgress(createBurst);
}

/** Runs the animation on mount. With reduced motion the value goes directly to 1 instead. */
function useProgress(
  createAnimation: (progress: Animated.Value) => Animated.CompositeAnimation,
  isEnabled = true,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isEnabled) return;
    const animation = createAnimation(progress);
    animation.start();
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isReduced) return;
      animation.stop();
      progress.setValue(1);
    });
    return () => animation.stop();
  }, [createAnimation, isEnabled, progress]);
  return progress;
}

// Browsers have no native driver.
const TIMING = { toValue: 1, useNativeDriver: Platform.OS !== 'web' };

function createEntrance(progress: Animated.Value): Animated.CompositeAnimation {
  return Animated.timing(progress, {
    ...TIMING,
    duration: ENTRANCE_DURATION_MS,
    easing: Easing.bezier(0.2, 0, 0, 1),
  });
}

function createPulse(progress: Animated.Value): Animated.CompositeAnimation {
  return Animated.loop(Animated.timing(progress, { ...TIMING, duration: PULSE_DURATION_MS }));
}

function createBurst(progress: Animated.Value): Animated.CompositeAnimation {
  return Animated.timing(progress, {
    ...TIMING,
    duration: BURST_DURATION_MS,
    easing: Easing.bezier(0.2, 0.7, 0.4, 1),
  });
}
