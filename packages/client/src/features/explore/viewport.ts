import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import type { PlaceResult } from '@turnout/domain/places/place.ts';
import { useState } from 'react';
import { useMyAreaBounds } from '../places/my-area.ts';

const TOWN_RADIUS_M = 8000;
const LOCAL_PLACE_RADIUS_M = 2000;

/** The area that the map and the list both show. */
export interface Viewport {
  /** What the map was last asked to show. */
  cameraBounds: BoundingBox;
  /** What the map reported since then, or else `cameraBounds`. */
  visibleBounds: BoundingBox;
  setVisibleBounds: (bounds: BoundingBox) => void;
  moveCamera: (bounds: BoundingBox) => void;
  showPlace: (place: PlaceResult) => void;
  showMyArea: () => void;
}

/** Follows the user's area until the camera is moved elsewhere. */
export function useViewport(): Viewport {
  const myAreaBounds = useMyAreaBounds(TOWN_RADIUS_M);
  const [chosenBounds, setChosenBounds] = useState<BoundingBox | null>(null);
  const [report, setReport] = useState<Pick<Viewport, 'cameraBounds' | 'visibleBounds'>>();
  const cameraBounds = chosenBounds ?? myAreaBounds;

  function moveCamera(bounds: BoundingBox): void {
    // The map moves only for a new object.
    setChosenBounds({ ...bounds });
  }

  return {
    cameraBounds,
    visibleBounds: report?.cameraBounds === cameraBounds ? report.visibleBounds : cameraBounds,
    setVisibleBounds: (visibleBounds) => setReport({ cameraBounds, visibleBounds }),
    moveCamera,
    showPlace: (place) =>
      moveCamera(
        createBoundsAround(place, place.kind === 'town' ? TOWN_RADIUS_M : LOCAL_PLACE_RADIUS_M),
      ),
    showMyArea: () => moveCamera(myAreaBounds),
  };
}
