import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { useEffect, useEffectEvent, useRef } from 'react';

export const CAMERA_ANIMATION_MS = 400;

/**
 * Calls `moveCamera` when `cameraBounds` becomes a different object. A map drops camera commands
 * until it is ready, so a change is held until `isReady` is true.
 */
export function useCameraChange(
  cameraBounds: BoundingBox,
  isReady: boolean,
  moveCamera: (bounds: BoundingBox) => void,
): void {
  const fittedBoundsRef = useRef(cameraBounds);
  const handleChange = useEffectEvent(moveCamera);
  useEffect(() => {
    if (!isReady || fittedBoundsRef.current === cameraBounds) return;
    fittedBoundsRef.current = cameraBounds;
    handleChange(cameraBounds);
  }, [isReady, cameraBounds]);
}
