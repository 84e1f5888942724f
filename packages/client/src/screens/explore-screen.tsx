import { useNavigation } from '@react-navigation/native';
import { createBoundsAround, getBoundsCenter } from '@turnout/domain/geo/bounding-box.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { PlaceResult } from '@turnout/domain/places/place.ts';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import UserSearch from 'lucide-react-native/icons/user-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { EventList } from '../features/explore/event-list.tsx';
import { ExploreMap } from '../features/explore/explore-map.tsx';
import { SearchOverlay } from '../features/explore/search-overlay.tsx';
import { useViewport } from '../features/explore/viewport.ts';
import { MapUnavailable } from '../features/places/map-unavailable.tsx';
import { Button } from '../ui/controls/button.tsx';
import { IconButton } from '../ui/controls/icon-button.tsx';
import { SearchField } from '../ui/fields/search-field.tsx';
import { useHardwareBack } from '../ui/hooks/use-hardware-back.ts';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { Row, Stack } from '../ui/layout/stack.tsx';

/** With no map to zoom out, the list covers a wider area. */
const MAPLESS_LIST_RADIUS_M = 25_000;

export function ExploreScreen(): ReactElement {
  const navigation = useNavigation();
  const viewport = useViewport();
  const [mode, setMode] = useState<'map' | 'list' | 'map-unavailable'>('map');
  const [search, setSearch] = useState({ text: '', showsResults: false });

  function showList(): void {
    // The map unmounts, and must come back where the user left it.
    viewport.moveCamera(viewport.visibleBounds);
    setMode('list');
  }

  function showPlace(place: PlaceResult): void {
    Keyboard.dismiss();
    setSearch({ text: splitPlaceLabel(place.label).name, showsResults: false });
    viewport.showPlace(place);
  }

  function clearSearch(): void {
    Keyboard.dismiss();
    setSearch({ text: '', showsResults: false });
  }

  function showMyArea(): void {
    clearSearch();
    viewport.showMyArea();
  }

  useHardwareBack(search.showsResults ? clearSearch : undefined);

  const modeAction =
    mode === 'map'
      ? { label: 'List', icon: List, onPress: showList }
      : { label: 'Map', icon: MapIcon, onPress: () => setMode('map') };

  return (
    <Screen
      layout={mode === 'map' ? 'full-width' : 'fixed'}
      header={
        <ScreenHeader
          title="Explore"
          variant="large"
          actions={
            mode !== 'map-unavailable' && <Button {...modeAction} variant="tinted" size="compact" />
          }
        >
          <Row>
            <Stack flex>
              <SearchField
                label="Search places"
                value={search.text}
                onChange={(text) => setSearch({ text, showsResults: text.trim() !== '' })}
              />
            </Stack>
            <IconButton
              icon={LocateFixed}
              label="Back to my area"
              variant="tinted"
              onPress={showMyArea}
            />
          </Row>
          {!search.showsResults && (
            <Row wrap>
              <Button
                flex
                label="Communities"
                icon={UsersRound}
                variant="neutral"
                size="compact"
                onPress={() => navigation.navigate('Communities')}
              />
              <Button
                flex
                label="People"
                icon={UserSearch}
                variant="neutral"
                size="compact"
                onPress={() => navigation.navigate('People')}
              />
            </Row>
          )}
        </ScreenHeader>
      }
    >
      {search.showsResults && <SearchOverlay searchText={search.text} onSelect={showPlace} />}
      <Stack flex>
        {mode === 'map' && (
          <ExploreMap viewport={viewport} onUnavailable={() => setMode('map-unavailable')} />
        )}
        {mode === 'list' && <EventList bounds={viewport.visibleBounds} />}
        {mode === 'map-unavailable' && (
          <EventList
            bounds={createBoundsAround(
              getBoundsCenter(viewport.visibleBounds),
              MAPLESS_LIST_RADIUS_M,
            )}
            header={<MapUnavailable onRetry={() => setMode('map')} />}
          />
        )}
      </Stack>
    </Screen>
  );
}
