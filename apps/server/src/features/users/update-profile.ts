import type { Interest } from '@turnout/domain/interests/interest.ts';
import { snapHomeToGrid } from '@turnout/domain/users/home.ts';
import type { ProfileChanges } from '@turnout/domain/users/user.ts';
import type { WriteContext } from '../../core/context.ts';
import { assertNoSlurs } from '../../core/slurs.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { assertOwnPhoto } from '../photos/attach.ts';
import { refreshMatchProfiles } from './match-profile.ts';

export async function updateProfile(ctx: WriteContext, changes: ProfileChanges): Promise<void> {
  assertNoSlurs(changes, ['displayName', 'goals']);
  await acquireAdvisoryLock(ctx, `profile:${ctx.userId}`);
  const { interests, ...columns } = changes;
  await assertOwnPhoto(ctx, columns.photoUrl);
  if (columns.homeLat !== undefined && columns.homeLon !== undefined) {
    const home = snapHomeToGrid({ lat: columns.homeLat, lon: columns.homeLon });
    columns.homeLat = home.lat;
    columns.homeLon = home.lon;
  }
  if (Object.keys(columns).length > 0) {
    await ctx.db.updateTable('users').set(columns).where('id', '=', ctx.userId).execute();
  }
  if (interests) await replaceInterests(ctx, interests);
  await refreshMatchProfiles(ctx, [ctx.userId]);
}

async function replaceInterests(ctx: WriteContext, interests: Interest[]): Promise<void> {
  await ctx.db.deleteFrom('interests').where('userId', '=', ctx.userId).execute();
  if (interests.length === 0) return;
  await ctx.db
    .insertInto('interests')
    .values(interests.map((interest) => ({ ...interest, userId: ctx.userId })))
    .execute();
}
