import { CAMERA_ANIMATION_MS, useCameraChange } from '@turnout/client/platform/map-camera.ts';
import { useMapLoadTimeout } from '@turnout/client/platform/map-load-timeout.ts';
import { POLYLINE_WIDTH, type MapMarker, type MapViewProps } from '@turnout/client/platform/map.ts';
import { useTheme } from '@turnout/client/ui/theme/theme.ts';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Polyline, type Region } from 'react-native-maps';
import { toBoundingBox, toCoordinates, toLatLng, toRegion } from './map-region.ts';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function MapView(props: MapViewProps): ReactElement {
  return canMountNativeMap() ? <AvailableMap {...props} /> : <UnavailableMap {...props} />;
}

/** Google Maps throws a native exception, which JavaScript cannot catch, when it has no API key. */
function canMountNativeMap(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
}

function UnavailableMap({ onUnavailable }: MapViewProps): null {
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => reportUnavailable(), []);
  return null;
}

function AvailableMap({
  label,
  cameraBounds,
  isInteractive,
  markers = [],
  polylines = [],
  onBoundsChange,
  onPress,
  onUnavailable,
}: MapViewProps): ReactElement {
  const { colors, scheme } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const hasReportedBoundsRef = useRef(false);
  const [initialRegion] = useState(() => toRegion(cameraBounds));
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);

  // Google Maps becomes ready even with a rejected key, and Apple Maps never reports its tiles.
  useMapLoadTimeout(Platform.OS === 'android' ? hasLoadedTiles : isReady, onUnavailable);

  useCameraChange(cameraBounds, isReady, (bounds) =>
    mapRef.current?.animateToRegion(toRegion(bounds), CAMERA_ANIMATION_MS),
  );

  function handleReady(): void {
    setIsReady(true);
    // The region event for the initial camera can come before this one, after it, or not at all.
    if (!hasReportedBoundsRef.current) onBoundsChange?.(cameraBounds);
  }

  function handleRegionChange(region: Region): void {
    hasReportedBoundsRef.current = true;
    onBoundsChange?.(toBoundingBox(region));
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <NativeMapView
        ref={mapRef}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // Otherwise a press on the name of a park or venue never reaches `onPress` on Android.
        poiClickEnabled={false}
        onMapReady={handleReady}
        onMapLoaded={() => setHasLoadedTiles(true)}
        onRegionChangeComplete={handleRegionChange}
        onPress={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
      >
        {polylines.map((points, index) => (
          <Polyline
            key={index}
            coordinates={points.map(toLatLng)}
            strokeColor={colors.accent}
            strokeWidth={POLYLINE_WIDTH}
          />
        ))}
        {markers.map((marker) => (
          <RasterizedMarker key={`${scheme}:${marker.key}`} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

function RasterizedMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <Marker
      accessible
      accessibilityLabel={marker.label}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap from the first native child, so it must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
