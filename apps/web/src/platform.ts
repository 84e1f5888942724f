import type { Platform } from '@turnout/client/platform/platform.ts';
import { DateTimeInput } from './adapters/date-time-input.tsx';
import { files } from './adapters/files.ts';
import { getFirstWeekday } from './adapters/first-weekday.ts';
import { location } from './adapters/location.ts';
import { LazyMapView } from './adapters/map/lazy-map-view.tsx';
import { network } from './adapters/network.ts';
import { photos } from './adapters/photos.ts';
import { storage } from './adapters/storage.ts';
import { tokenStorage } from './adapters/token-storage.ts';
import { tracking } from './adapters/tracking.ts';

export function createWebPlatform(serverUrl: string): Platform {
  return {
    serverUrl,
    linkPrefixes: [window.location.origin],
    storage,
    tokenStorage,
    network,
    location,
    tracking,
    photos,
    files,
    MapView: LazyMapView,
    DateTimeInput,
    loadLineChart: async () => (await import('./adapters/line-chart.ts')).LineChart,
    loadScanner: async () => (await import('./adapters/scanner.tsx')).Scanner,
    createUuid: () => crypto.randomUUID(),
    getFirstWeekday,
  };
}
