import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import type { RouteLines } from '@turnout/domain/activities/route.ts';
import { areSimilarBounds } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { computePaddedBounds } from '@turnout/domain/geo/extent.ts';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import type { MapMarker } from '../../platform/map.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { RouteDot } from '../../ui/graphics/route-dot.tsx';
import { RouteSketch } from '../../ui/graphics/route-sketch.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { sizes } from '../../ui/theme/tokens.ts';
import { MapUnavailable } from '../places/map-unavailable.tsx';
import { toInterestCategory } from './labels.ts';

interface RouteProps {
  /** Must hold at least one point. */
  lines: RouteLines;
  type: MovementType;
}

/** A static map of a route. Pressing it opens an interactive one. */
export function RouteMapCard(props: RouteProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card padding="none">
      <View style={styles.map}>
        <RouteMap {...props} isInteractive={false} />
        <Touchable
          label="Expand map"
          onPress={() => setIsExpanded(true)}
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          {null}
        </Touchable>
      </View>
      <RouteMapSheet {...props} isOpen={isExpanded} onClose={() => setIsExpanded(false)} />
    </Card>
  );
}

export function RouteMapSheet({
  isOpen,
  onClose,
  ...props
}: RouteProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Route" layout="fixed" isOpen={isOpen} onClose={onClose}>
      <Stack flex>
        <RouteMap {...props} isInteractive />
      </Stack>
    </Sheet>
  );
}

function RouteMap({
  lines,
  type,
  isInteractive,
}: RouteProps & { isInteractive: boolean }): ReactElement {
  const { MapView } = usePlatform();
  const [isAvailable, setIsAvailable] = useState(true);
  const cameraBounds = useRouteCamera(lines);

  if (!isAvailable) {
    return (
      <Stack flex gap="sm" padding="lg" justify="center">
        <RouteSketch lines={lines} activity={toInterestCategory(type)} size="wide" />
        <MapUnavailable onRetry={() => setIsAvailable(true)} />
      </Stack>
    );
  }
  return (
    <MapView
      label="Map of the route"
      cameraBounds={cameraBounds}
      isInteractive={isInteractive}
      polylines={lines}
      markers={createEndMarkers(lines)}
      onUnavailable={() => setIsAvailable(false)}
    />
  );
}

/** Follows a growing route in steps. Moving at every fix would redraw the map and undo each pan. */
function useRouteCamera(lines: RouteLines): BoundingBox {
  const routeBounds = useMemo(() => computePaddedBounds(lines.flat()), [lines]);
  const [cameraBounds, setCameraBounds] = useState(routeBounds);
  if (cameraBounds !== routeBounds && !areSimilarBounds(cameraBounds, routeBounds)) {
    setCameraBounds(routeBounds);
  }
  return cameraBounds;
}

function createEndMarkers(lines: RouteLines): MapMarker[] {
  const [start, end] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  if (!start || !end) return [];
  return [
    { ...start, key: 'start', label: 'First point', content: <RouteDot variant="start" /> },
    { ...end, key: 'end', label: 'Last point', content: <RouteDot variant="end" /> },
  ];
}

const styles = StyleSheet.create({
  map: { height: sizes.mapRoute },
  overlay: { outlineOffset: -sizes.focusRing },
});
