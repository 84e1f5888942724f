import type { Platform } from '@turnout/client/platform/platform.ts';
import { randomUUID } from 'expo-crypto';
import { DateTimeInput } from './adapters/date-time-input.tsx';
import { files } from './adapters/files.ts';
import { getFirstWeekday } from './adapters/first-weekday.ts';
import { location } from './adapters/location.ts';
import { MapView } from './adapters/map-view.tsx';
import { network } from './adapters/network.ts';
import { notifications } from './adapters/notifications.ts';
import { photos } from './adapters/photos.ts';
import { storage } from './adapters/storage.ts';
import { tokenStorage } from './adapters/token-storage.ts';
import { tracking } from './adapters/tracking.ts';

export function createPhonePlatform(serverUrl: string): Platform {
  return {
    serverUrl,
    linkPrefixes: ['turnout://', serverUrl],
    storage,
    tokenStorage,
    network,
    location,
    tracking,
    photos,
    files,
    notifications,
    MapView,
    DateTimeInput,
    loadLineChart: async () => (await import('./adapters/line-chart.ts')).LineChart,
    loadScanner: async () => (await import('./adapters/scanner.tsx')).Scanner,
    createUuid: randomUUID,
    getFirstWeekday,
  };
}
