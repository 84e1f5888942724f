import { v5 as createUuidV5 } from 'uuid';

/**
 * The same arguments always give the same id, so repeating a `PUT` creates nothing new. A sample
 * account that was deleted comes back with another `ownerId`, and so with ids of its own.
 */
export function createSampleId(ownerId: string, name: string): string {
  return createUuidV5(name, ownerId);
}
