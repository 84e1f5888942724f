import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';
import { usePlatform } from '../../platform/context.ts';
import type { LocationPermission } from '../../platform/location.ts';

const QUERY_KEY = ['location-permission'];

interface LocationPermissionState {
  /** Undefined until it has been read. */
  permission: LocationPermission | undefined;
  isBlocked: boolean;
  /** Prompts if necessary, and resolves with whether a route can be recorded. */
  ensurePermission: () => Promise<boolean>;
}

/** Reads the permission again whenever the screen or the app regains focus. */
export function useLocationPermission(): LocationPermissionState {
  const { location } = usePlatform();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: location.getPermission,
    subscribed: useIsScreenFocused(),
    meta: { isTransient: true },
  });

  async function ensurePermission(): Promise<boolean> {
    const isHeld = (await location.getPermission()) === 'precise';
    const answer = isHeld ? 'precise' : await location.requestPermission();
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer === 'precise';
  }

  return {
    permission,
    isBlocked: permission === 'denied' || permission === 'approximate',
    ensurePermission,
  };
}
