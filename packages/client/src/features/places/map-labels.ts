import { scaleBounds, toBboxParameter } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import type { MapLabel } from '@turnout/domain/places/place.ts';
import { useApiQuery } from '../../core/query/hooks.ts';

/** A place just outside the map can still have part of its label inside. */
const OVERSCAN_FACTOR = 1.3;
const NO_LABELS: MapLabel[] = [];

/** The gazetteer's places in `bounds`, most prominent first. The previous ones stay while loading. */
export function useMapLabels(bounds: BoundingBox): MapLabel[] {
  const query = useApiQuery(
    'listMapLabels',
    { query: { bbox: toBboxParameter(scaleBounds(bounds, OVERSCAN_FACTOR)) } },
    { isTransient: true, keepsPreviousData: true, staleTime: Infinity },
  );
  return query.data?.items ?? NO_LABELS;
}
