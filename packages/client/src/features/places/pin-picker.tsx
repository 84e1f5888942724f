import { createBoundsAround, getBoundsCenter } from '@turnout/domain/geo/bounding-box.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { Place } from '@turnout/domain/places/place.ts';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../core/query/hooks.ts';
import { usePlatform } from '../../platform/context.ts';
import { Button } from '../../ui/controls/button.tsx';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { TextField } from '../../ui/fields/text-field.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { MapUnavailable } from './map-unavailable.tsx';
import { useMyAreaBounds } from './my-area.ts';
import { toPlaceMarker } from './place-marker.tsx';

const MY_AREA_RADIUS_M = 4000;
const INITIAL_PIN_RADIUS_M = 1000;
/** Leaves room in a place's label for the name of its area. */
const MAX_NAME_LENGTH = 70;

interface PinPickerProps {
  initialPin: Coordinates | null;
  initialName: string;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

/** Labels a pin with the name typed for it, followed by the nearest town or neighbourhood. */
export function PinPicker({
  initialPin,
  initialName,
  onSelect,
  onBack,
}: PinPickerProps): ReactElement {
  const [pin, setPin] = useState(initialPin);
  const [name, setName] = useState(initialName.slice(0, MAX_NAME_LENGTH));
  const coordinates = { lat: pin?.lat ?? 0, lon: pin?.lon ?? 0 };
  const areaQuery = useApiQuery(
    'findNearestArea',
    { body: coordinates },
    { enabled: pin !== null, isTransient: true },
  );
  const areaLabel = areaQuery.data?.area?.label;
  const label = [name.trim(), areaLabel].filter(Boolean).join(', ');

  function getHint(): string {
    if (!pin) return 'Tap the map to drop a pin';
    if (areaQuery.isLoading) return 'Finding the area…';
    return areaLabel ? `Near ${areaLabel}` : 'Give this place a name';
  }

  return (
    <>
      <PinMap pin={pin} onChange={setPin} />
      <Stack gap="md" padding="lg">
        <TextField
          label="Place name"
          placeholder="Such as “North gate”"
          hint={getHint()}
          value={name}
          onChange={setName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <Row wrap>
          <Button label="Back" variant="neutral" onPress={onBack} />
          <Button
            flex
            label="Use this place"
            isBusy={areaQuery.isLoading}
            isDisabled={!pin || label === ''}
            onPress={() => onSelect({ label, ...coordinates })}
          />
        </Row>
      </Stack>
    </>
  );
}

interface PinMapProps {
  pin: Coordinates | null;
  onChange: (pin: Coordinates) => void;
}

function PinMap({ pin, onChange }: PinMapProps): ReactElement {
  const { MapView } = usePlatform();
  const myAreaBounds = useMyAreaBounds(MY_AREA_RADIUS_M);
  const [cameraBounds] = useState(
    pin ? createBoundsAround(pin, INITIAL_PIN_RADIUS_M) : myAreaBounds,
  );
  const [visibleBounds, setVisibleBounds] = useState(cameraBounds);
  const [isAvailable, setIsAvailable] = useState(true);

  if (!isAvailable) {
    return (
      <Stack flex padding="lg">
        <MapUnavailable onRetry={() => setIsAvailable(true)} />
      </Stack>
    );
  }
  return (
    <View style={styles.map}>
      <MapView
        label="Map for dropping a pin"
        cameraBounds={cameraBounds}
        isInteractive
        markers={pin ? [toPlaceMarker({ ...pin, label: 'Dropped pin' })] : []}
        onBoundsChange={setVisibleBounds}
        onPress={onChange}
        onUnavailable={() => setIsAvailable(false)}
      />
      {/* A keyboard or screen reader can move the map, but cannot tap a point on it. */}
      <View style={styles.centerButton}>
        <IconButton
          icon={Crosshair}
          label="Drop the pin at the centre of the map"
          variant="floating"
          onPress={() => onChange(getBoundsCenter(visibleBounds))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: space.sm },
  centerButton: { position: 'absolute', top: space.lg, right: space.lg },
});
