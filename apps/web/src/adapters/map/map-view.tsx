import { fontFamilies } from '@turnout/client/ui/theme/font-families.ts';
import './controls.css';
import { useServerConfig } from '@turnout/client/core/server-config.ts';
import { CAMERA_ANIMATION_MS, useCameraChange } from '@turnout/client/platform/map-camera.ts';
import { useMapLoadTimeout } from '@turnout/client/platform/map-load-timeout.ts';
import type { MapViewProps } from '@turnout/client/platform/map.ts';
import { useTheme } from '@turnout/client/ui/theme/theme.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import {
  Map as MapLibreMap,
  NavigationControl,
  ScaleControl,
  type ErrorEvent,
  type MapEvent,
  type MapLayerMouseEvent,
  type MapRef,
} from '@vis.gl/react-maplibre';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { AccessibleMarker } from './accessible-marker.tsx';
import { createBaseStyle } from './base-style.ts';
import { toBoundingBox, toCoordinates, toLngLatBounds } from './map-bounds.ts';
import { STYLESHEET_PATH, WORKER_PATH } from './map-files.ts';
import { PlaceLabels } from './place-labels.tsx';
import { Polylines } from './polylines.tsx';

const MAX_ZOOM = 18;
/** MapLibre gives this error no class or code. */
const WORKER_ERROR_PREFIX = 'Worker failed to load';

export function MapView({
  label,
  cameraBounds,
  isInteractive,
  markers = [],
  polylines,
  onBoundsChange,
  onPress,
  onUnavailable,
}: MapViewProps): ReactElement {
  const { colors, scheme } = useTheme();
  const mapStyleUrl = useServerConfig().data?.mapStyleUrl;
  const baseStyle = useMemo(() => createBaseStyle(scheme), [scheme]);
  const mapRef = useRef<MapRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [visibleBounds, setVisibleBounds] = useState<BoundingBox | null>(null);

  // A live route changes its static map at every fix, and an animation would draw some 25 frames for each.
  const duration = isInteractive ? CAMERA_ANIMATION_MS : 0;
  useMapLoadTimeout(isLoaded, onUnavailable);
  useCameraChange(cameraBounds, isLoaded, (bounds) =>
    mapRef.current?.fitBounds(toLngLatBounds(bounds), { duration }),
  );

  function reportBounds({ target }: Pick<MapEvent, 'target'>): void {
    const bounds = toBoundingBox(target.getBounds());
    setVisibleBounds(bounds);
    onBoundsChange?.(bounds);
  }

  function handleLoad(event: MapEvent): void {
    event.target.touchZoomRotate.disableRotation();
    event.target.keyboard.disableRotation();
    setIsLoaded(true);
    reportBounds(event);
  }

  function handleError({ target, error }: ErrorEvent): void {
    // With no target, the library or WebGL failed to start. An error such as one missing tile is not fatal.
    if (!target || error.message.startsWith(WORKER_ERROR_PREFIX)) onUnavailable();
  }

  function handleClick({ originalEvent, lngLat }: MapLayerMouseEvent): void {
    // A click on a marker also bubbles to the map.
    if (originalEvent.target instanceof HTMLCanvasElement) onPress?.(toCoordinates(lngLat));
  }

  return (
    <>
      {/* An imported stylesheet would be part of every page's first load. */}
      <link rel="stylesheet" href={STYLESHEET_PATH} />
      <MapLibreMap
        ref={mapRef}
        workerUrl={WORKER_PATH}
        mapStyle={mapStyleUrl ?? baseStyle}
        initialViewState={{ bounds: toLngLatBounds(cameraBounds) }}
        interactive={isInteractive}
        dragRotate={false}
        fadeDuration={duration}
        maxPitch={0}
        maxZoom={MAX_ZOOM}
        locale={{ 'Map.Title': label }}
        attributionControl={{ compact: false }}
        style={{ position: 'absolute', color: colors.muted, fontFamily: fontFamilies.regular }}
        onLoad={handleLoad}
        onRender={({ target }) => target.getCanvas().setAttribute('aria-busy', 'true')}
        onIdle={({ target }) => target.getCanvas().setAttribute('aria-busy', 'false')}
        onMoveEnd={reportBounds}
        onError={handleError}
        onClick={handleClick}
      >
        {!mapStyleUrl && visibleBounds && <PlaceLabels bounds={visibleBounds} markers={markers} />}
        {polylines && <Polylines polylines={polylines} />}
        {markers.map((marker) => (
          <AccessibleMarker key={marker.key} marker={marker} />
        ))}
        {isInteractive && <NavigationControl showCompass={false} />}
        <ScaleControl />
      </MapLibreMap>
    </>
  );
}
