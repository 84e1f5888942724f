import { useNavigation } from '@react-navigation/native';
import type { Cluster, Pin } from '@turnout/domain/explore/pin.ts';
import {
  createBoundsAround,
  getBoundsCenter,
  toBboxParameter,
} from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../core/query/hooks.ts';
import { usePlatform } from '../../platform/context.ts';
import type { MapMarker } from '../../platform/map.ts';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';
import { ActivityPin, ClusterPin } from '../../ui/graphics/map-markers.tsx';
import { columnStyle } from '../../ui/layout/column.ts';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { StaleBanner } from '../../ui/query/query-failure.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { floatingShadow, radius, space } from '../../ui/theme/tokens.ts';
import { EventList } from './event-list.tsx';
import { useNoEventsNotice } from './no-events-notice.ts';
import type { Viewport } from './viewport.ts';

/** Zooming in cannot separate the pins of a smaller cluster, so its members are listed instead. */
const MIN_ZOOMABLE_CLUSTER_RADIUS_M = 75;
const CLUSTER_ZOOM_PADDING_FACTOR = 1.5;

interface ExploreMapProps {
  viewport: Viewport;
  onUnavailable: () => void;
}

export function ExploreMap({ viewport, onUnavailable }: ExploreMapProps): ReactElement {
  const { MapView } = usePlatform();
  const navigation = useNavigation();
  const isFocused = useIsScreenFocused();
  const noEventsNotice = useNoEventsNotice();
  // Empty until the map is ready. Unlike the viewport, it changes only after a movement settles.
  const [bbox, setBbox] = useState('');
  const [listedBounds, setListedBounds] = useState<BoundingBox | null>(null);
  const query = useApiQuery(
    'listMapPins',
    { query: { bbox } },
    { enabled: bbox !== '', isTransient: true, keepsPreviousData: true },
  );
  const pins = query.data?.items ?? [];
  const isEmpty = query.isSuccess && pins.length === 0;

  function handleBoundsChange(bounds: BoundingBox): void {
    setBbox(toBboxParameter(bounds));
    viewport.setVisibleBounds(bounds);
  }

  function openCluster({ bounds }: Cluster): void {
    const center = getBoundsCenter(bounds);
    const radiusM = computeDistanceM(center, { lat: bounds.south, lon: bounds.west });
    if (radiusM < MIN_ZOOMABLE_CLUSTER_RADIUS_M) setListedBounds(bounds);
    else viewport.moveCamera(createBoundsAround(center, radiusM * CLUSTER_ZOOM_PADDING_FACTOR));
  }

  function openPin(pin: Pin): void {
    if (pin.kind === 'cluster') openCluster(pin);
    else if (pin.kind === 'event') navigation.navigate('EventDetail', { eventId: pin.id });
    else navigation.navigate('CommunityDetail', { communityId: pin.id });
  }

  const markers = pins.map((pin) => ({ ...toPinMarker(pin), onPress: () => openPin(pin) }));

  return (
    <>
      <MapView
        label="Map of events"
        cameraBounds={viewport.cameraBounds}
        isInteractive
        markers={markers}
        onBoundsChange={handleBoundsChange}
        onUnavailable={onUnavailable}
      />
      {(query.error || isEmpty) && (
        <View style={styles.noticeArea}>
          <View style={styles.notice}>
            {query.error ? (
              <StaleBanner query={query} error={query.error} />
            ) : (
              <Banner {...noEventsNotice} />
            )}
          </View>
        </View>
      )}
      <Sheet
        title="At this place"
        layout="fixed"
        // A sheet covers every screen, so it hides while one of its events is open.
        isOpen={listedBounds !== null && isFocused}
        onClose={() => setListedBounds(null)}
      >
        {listedBounds && <EventList bounds={listedBounds} />}
      </Sheet>
    </>
  );
}

function toPinMarker(pin: Pin): MapMarker {
  const { lat, lon } = pin;
  switch (pin.kind) {
    case 'cluster':
      return {
        key: `${lat},${lon}:${pin.count}`,
        lat,
        lon,
        label: `Group of ${pin.count} pins`,
        content: <ClusterPin count={pin.count} />,
      };
    case 'event':
      return {
        key: `${pin.id}:${pin.activity}`,
        lat,
        lon,
        label: pin.title,
        content: <ActivityPin activity={pin.activity} />,
      };
    case 'community':
      return {
        key: `${pin.id}:${pin.activity}`,
        lat,
        lon,
        label: `${pin.name}, community`,
        content: <ActivityPin activity={pin.activity} shape="square" />,
      };
  }
}

const styles = StyleSheet.create({
  noticeArea: { ...columnStyle, padding: space.lg, pointerEvents: 'box-none' },
  notice: { borderRadius: radius.control, boxShadow: floatingShadow },
});
