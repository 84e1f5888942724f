import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { PlaceKind, PlaceResult } from '@turnout/domain/places/place.ts';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../core/query/hooks.ts';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';

const PLACE_ICONS: Record<PlaceKind, LucideIcon> = {
  town: Building,
  neighbourhood: House,
  park: Trees,
  venue: MapPin,
};

interface PlaceResultsProps {
  searchText: string;
  onSelect: (place: PlaceResult) => void;
}

export function PlaceResults({ searchText, onSelect }: PlaceResultsProps): ReactElement {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const query = useApiQuery(
    'searchPlaces',
    { query: { q: searchText.trim(), timeZone } },
    { isTransient: true, keepsPreviousData: true },
  );
  return (
    <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={SearchX}
            message="No places found"
            hint="Check the spelling, or try a nearby town."
          />
        ) : (
          <View>
            {items.map((place, index) => (
              <PlaceRow
                key={`${index}:${place.label}`}
                place={place}
                onPress={() => onSelect(place)}
              />
            ))}
            <Text variant="caption" color="muted" style={{ paddingBottom: space.md }}>
              Place names from GeoNames, CC BY 4.0. May include data © OpenStreetMap contributors,
              ODbL.
            </Text>
          </View>
        )
      }
    </QueryView>
  );
}

function PlaceRow({ place, onPress }: { place: PlaceResult; onPress: () => void }): ReactElement {
  const { name, region } = splitPlaceLabel(place.label);
  return (
    <ListRow
      title={name}
      subtitle={region}
      leading={
        <IconTile
          icon={PLACE_ICONS[place.kind]}
          tone={place.kind === 'park' ? 'accent' : 'neutral'}
        />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
