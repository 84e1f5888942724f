import type { Coordinates } from '../geo/coordinates.ts';
import { getHome } from './home.ts';
import type { Me } from './user.ts';

/** The point from which a user's distances are measured. */
export interface Origin extends Coordinates {
  source: 'position' | 'home';
}

/** The device's position while location sharing is on, and otherwise home. Null with neither. */
export function chooseOrigin(
  user: Pick<Me, 'homeLat' | 'homeLon' | 'sharesLocation'>,
  position: Coordinates | null,
): Origin | null {
  if (user.sharesLocation && position) return { ...position, source: 'position' };
  const home = getHome(user);
  return home && { ...home, source: 'home' };
}
