import type { ComponentType } from 'react';
import type { LineChartProps } from './chart.ts';
import type { DateTimeInputProps } from './date-time-input.ts';
import type { FileAdapter } from './files.ts';
import type { LocationAdapter } from './location.ts';
import type { MapViewProps } from './map.ts';
import type { NetworkAdapter } from './network.ts';
import type { NotificationAdapter } from './notifications.ts';
import type { PhotoAdapter } from './photos.ts';
import type { ScannerProps } from './scanner.ts';
import type { KeyValueStorage, TokenStorage } from './storage.ts';
import type { TrackingAdapter } from './tracking.ts';

/** Everything that differs between a phone and a browser. Each entry point passes one to `<App>`. */
export interface Platform {
  /** Absolute origin of the server, with no trailing slash. */
  serverUrl: string;
  /** URL prefixes that open the app, such as `turnout://`. */
  linkPrefixes: string[];
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkAdapter;
  location: LocationAdapter;
  tracking: TrackingAdapter;
  photos: PhotoAdapter;
  files: FileAdapter;
  /** Without one, notifications are shown inside the app. */
  notifications?: NotificationAdapter;
  MapView: ComponentType<MapViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  loadLineChart: () => Promise<ComponentType<LineChartProps>>;
  loadScanner: () => Promise<ComponentType<ScannerProps>>;
  createUuid: () => string;
  /** The day on which the device's calendar starts a week: 0 for Sunday, 1 for Monday, and so on. */
  getFirstWeekday: () => number;
}
