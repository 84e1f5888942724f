import { randomInt } from 'node:crypto';
import { toRadians } from '@turnout/domain/geo/angles.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { addOffset, toOffset } from '@turnout/domain/geo/offset.ts';
import { getHome } from '@turnout/domain/users/home.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';

const ZONE_RADIUS_M = 500;
const MAX_CENTER_OFFSET_M = 150;
/** A zone serves every place this close to its centre, so each is at least 250 m inside it. */
const ZONE_REUSE_RADIUS_M = 250;
/** The stored home is the centre of a grid cell, and the real one is up to 790 m from it. */
const HOME_ZONE_RADIUS_M = 800;

export interface PrivacyZone {
  center: Coordinates;
  radiusM: number;
}

/**
 * The zones that hide `places` and the user's home. A zone is created once and then reused:
 * the centres of many fresh zones would average out to the place that they hide.
 */
export async function ensurePrivacyZones(
  ctx: WriteContext,
  places: Coordinates[],
): Promise<PrivacyZone[]> {
  await acquireAdvisoryLock(ctx, `privacy-zones:${ctx.userId}`);
  const zones: PrivacyZone[] = [];
  for (const place of places) {
    zones.push({ center: await ensureZoneCenter(ctx, place), radiusM: ZONE_RADIUS_M });
  }
  return [...zones, ...(await loadHomeZones(ctx))];
}

/** The zone that hides the user's home, or none before they have set one. */
export async function loadHomeZones(ctx: ReadContext): Promise<PrivacyZone[]> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['homeLat', 'homeLon'])
    .where('id', '=', ctx.userId)
    .executeTakeFirstOrThrow();
  const home = getHome(user);
  return home ? [{ center: home, radiusM: HOME_ZONE_RADIUS_M }] : [];
}

async function ensureZoneCenter(ctx: WriteContext, place: Coordinates): Promise<Coordinates> {
  const centers = await ctx.db
    .selectFrom('privacyZones')
    .select(['lat', 'lon'])
    .where('userId', '=', ctx.userId)
    .orderBy('id')
    .execute();
  const storedCenter = centers.find(
    (center) => computeDistanceM(center, place) <= ZONE_REUSE_RADIUS_M,
  );
  if (storedCenter) return storedCenter;

  // The square root spreads the centres evenly over the disc.
  const offsetM = Math.sqrt(randomInt(MAX_CENTER_OFFSET_M ** 2));
  const center = addOffset(place, toOffset(offsetM, toRadians(randomInt(360))));
  await ctx.db
    .insertInto('privacyZones')
    .values({ ...center, userId: ctx.userId })
    .execute();
  return center;
}
