import { useQueryClient } from '@tanstack/react-query';
import {
  LOCATION_PERMISSION_KEY,
  useLocationPermissionQuery,
} from '../../core/location-permission.ts';
import { usePlatform } from '../../platform/context.ts';
import type { LocationPermission } from '../../platform/location.ts';

interface LocationPermissionState {
  /** Undefined until it has been read. */
  permission: LocationPermission | undefined;
  isBlocked: boolean;
  /** Prompts if necessary, and resolves with whether a route can be recorded. */
  ensurePermission: () => Promise<boolean>;
}

export function useLocationPermission(): LocationPermissionState {
  const { location } = usePlatform();
  const queryClient = useQueryClient();
  const { data: permission } = useLocationPermissionQuery();

  async function ensurePermission(): Promise<boolean> {
    const isHeld = (await location.getPermission()) === 'precise';
    const answer = isHeld ? 'precise' : await location.requestPermission();
    queryClient.setQueryData(LOCATION_PERMISSION_KEY, answer);
    return answer === 'precise';
  }

  return {
    permission,
    isBlocked: permission === 'denied' || permission === 'approximate',
    ensurePermission,
  };
}
