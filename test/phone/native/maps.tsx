// The native map view. Markers and polylines render as the preset's plain host components.
import { beforeEach, jest } from '@jest/globals';
import { Component } from 'react';
import { NativeModules, Platform, View } from 'react-native';
import { buildSettings } from './constants.ts';

export const nativeMap = {
  /** When false the map behaves as with no network or a rejected key: it reports no error. */
  canLoad: true,
  /** The view that mounted last. */
  view: null,
};

// A class, because the library passes the ref to `findNodeHandle`.
class NativeMapView extends Component {
  region = this.props.initialRegion;

  componentDidMount() {
    const isGoogleMaps = Platform.OS === 'android';
    if (isGoogleMaps && !buildSettings.hasGoogleMapsApiKey) {
      throw new Error('API key not found: com.google.android.geo.API_KEY is not in the manifest');
    }
    nativeMap.view = this;
    // Google Maps is ready before it has any tiles, and only it reports that they have loaded.
    if (nativeMap.canLoad || isGoogleMaps) this.props.onMapReady();
    if (nativeMap.canLoad && isGoogleMaps) this.props.onMapLoaded?.();
  }

  /** Moves the camera as a gesture or a command does, and reports the region once it has settled. */
  moveCamera(region) {
    this.region = region;
    const crossesAntimeridian = Math.abs(region.longitude) + region.longitudeDelta / 2 > 180;
    const isDeltaNegative = Platform.OS === 'android' && crossesAntimeridian;
    const longitudeDelta = region.longitudeDelta - (isDeltaNegative ? 360 : 0);
    this.props.onRegionChangeComplete({ nativeEvent: { region: { ...region, longitudeDelta } } });
  }

  render() {
    return <View {...this.props} />;
  }
}

NativeModules.RNMapsAirModule = {};
jest.doMock('react-native-maps/src/specs/NativeComponentMapView', () => ({
  __esModule: true,
  default: NativeMapView,
  Commands: { animateToRegion: (view, regionJson) => view.moveCamera(JSON.parse(regionJson)) },
}));

beforeEach(() => {
  Object.assign(nativeMap, { canLoad: true, view: null });
});
