import { useQuery } from '@tanstack/react-query';
import { useMapLoadTimeout } from '@turnout/client/platform/map-load-timeout.ts';
import type { MapViewProps } from '@turnout/client/platform/map.ts';
import { createLibraryQuery } from '@turnout/client/ui/query/library-query.ts';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

const mapLibraryQuery = createLibraryQuery('map', async () => ({
  MapView: (await import('./map-view.tsx')).MapView,
}));

/** Downloads the map's code on first use. */
export function LazyMapView(props: MapViewProps): ReactElement | null {
  const { data: library, isLoadingError } = useQuery(mapLibraryQuery);
  const reportUnavailable = useEffectEvent(props.onUnavailable);
  useMapLoadTimeout(library !== undefined, props.onUnavailable);
  useEffect(() => {
    if (isLoadingError) reportUnavailable();
  }, [isLoadingError]);
  return library ? <library.MapView {...props} /> : null;
}
