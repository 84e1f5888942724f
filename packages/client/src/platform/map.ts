import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { ReactElement } from 'react';

export const POLYLINE_WIDTH = 4;

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` does: a phone rasterises a marker once. */
  key: string;
  /** The accessible name. */
  label: string;
  /** Drawn centred on the coordinates. It must not handle presses itself. */
  content: ReactElement;
  onPress?: () => void;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The accessible name. */
  label: string;
  /** The camera fits this box on mount, and again whenever a different object is passed. */
  cameraBounds: BoundingBox;
  /** When false the map is a static preview that ignores gestures. */
  isInteractive: boolean;
  markers?: MapMarker[];
  /** Each inner array is drawn as one line in the accent colour. */
  polylines?: Coordinates[][];
  /** Called with the visible area once the map is ready, and after each movement settles. */
  onBoundsChange?: (bounds: BoundingBox) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the map cannot be shown: no API key, no WebGL, or a load timeout. */
  onUnavailable: () => void;
}
