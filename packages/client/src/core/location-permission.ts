import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../platform/context.ts';
import type { LocationPermission } from '../platform/location.ts';
import { useIsScreenFocused } from '../platform/screen-focus.ts';

export const LOCATION_PERMISSION_KEY = ['location-permission'];

/** Reads the permission again whenever the screen or the app regains focus. */
export function useLocationPermissionQuery(): UseQueryResult<LocationPermission> {
  return useQuery({
    queryKey: LOCATION_PERMISSION_KEY,
    queryFn: usePlatform().location.getPermission,
    subscribed: useIsScreenFocused(),
    meta: { isTransient: true },
  });
}
