import type { Place } from '@turnout/domain/places/place.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button.tsx';
import type { FieldLabelProps } from '../../ui/fields/field-frame.tsx';
import { PickerField } from '../../ui/fields/picker-field.tsx';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { useFormField } from '../../ui/form/use-form-field.ts';
import { ScrollArea } from '../../ui/layout/scroll-area.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Sheet } from '../../ui/overlay/sheet.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { PinPicker } from './pin-picker.tsx';
import { PlaceResults } from './place-results.tsx';

/**
 * For a `Place | null` value.
 * @example <form.AppField name="place">{() => <PlaceField label="Place" />}</form.AppField>
 */
export function PlaceField({ label, hint }: FieldLabelProps): ReactElement {
  const { value, onChange, error, ref } = useFormField<Place | null>();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(place: Place): void {
    onChange({ label: place.label, lat: place.lat, lon: place.lon });
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        hint={hint}
        error={error}
        icon={MapPin}
        valueText={value?.label}
        placeholder="Choose a place"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} layout="fixed" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PlacePicker currentPlace={value} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

interface PlacePickerProps {
  currentPlace: Place | null;
  onSelect: (place: Place) => void;
}

function PlacePicker({ currentPlace, onSelect }: PlacePickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [isDroppingPin, setIsDroppingPin] = useState(false);

  if (isDroppingPin) {
    return (
      <PinPicker
        initialPin={currentPlace}
        initialName={searchText}
        onSelect={onSelect}
        onBack={() => setIsDroppingPin(false)}
      />
    );
  }
  return (
    <>
      <View style={styles.section}>
        <SearchField
          label="Search places"
          placeholder="Town, neighbourhood or park"
          autoFocus
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <ScrollArea>
        <View style={styles.section}>
          {searchText.trim() !== '' && <PlaceResults searchText={searchText} onSelect={onSelect} />}
        </View>
      </ScrollArea>
      <Stack padding="lg">
        <Button
          label="Drop a pin on the map"
          icon={MapPinPlus}
          variant="tinted"
          onPress={() => setIsDroppingPin(true)}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
