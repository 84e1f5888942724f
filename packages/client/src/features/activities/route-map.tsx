import type { MovementType } from '@turnout/domain/activities/movement-type.ts';
import type { RouteLines } from '@turnout/domain/activities/route.ts';
import { computePaddedBounds } from '@turnout/domain/geo/extent.ts';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import type { MapMarker } from '../../platform/map.ts';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { RouteDot } from '../../ui/route-dot.tsx';
import { RouteSketch } from '../../ui/route-sketch.tsx';
import { Stack } from '../../ui/stack.tsx';
import { sizes, space } from '../../ui/tokens.ts';
import { MapUnavailable } from '../places/map-unavailable.tsx';
import { toInterestCategory } from './labels.ts';

interface RouteProps {
  /** Must hold at least one point. */
  lines: RouteLines;
  type: MovementType;
}

/** A static map of a route, with a button that opens an interactive one. */
export function RouteMapCard(props: RouteProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card padding="none">
      <View style={styles.map}>
        <RouteMap {...props} isInteractive={false} />
        <View style={styles.expandButton}>
          <IconButton
            icon={Maximize2}
            label="Expand map"
            variant="floating"
            onPress={() => setIsExpanded(true)}
          />
        </View>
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
  const cameraBounds = useMemo(() => computePaddedBounds(lines.flat()), [lines]);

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
  expandButton: { position: 'absolute', top: space.sm, right: space.sm },
});
