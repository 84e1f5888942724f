import { useSession } from '../../core/session/context.ts';

/** Returns a function that asks for the location permission, and resolves with whether it is held. */
export function useRequestLocation(): () => Promise<boolean> {
  const { platform, position } = useSession();
  return async () => {
    const permission = await platform.location.requestPermission();
    const isGranted = permission === 'approximate' || permission === 'precise';
    if (isGranted) position.refreshPosition();
    return isGranted;
  };
}
