import { contract } from '@turnout/domain/api/contract.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { sql } from 'kysely';
import { definePublicRoute, type Route } from '../../http/route.ts';

export const systemRoutes: Route[] = [
  definePublicRoute(contract.getHealth, async (ctx) => {
    try {
      await sql`select 1`.execute(ctx.db);
    } catch {
      throw new ApiError('unavailable', 'The database is unreachable');
    }
    return { status: 'ok' as const };
  }),
  definePublicRoute(contract.getConfig, ({ services }) => ({
    isSmsEnabled: services.sms !== undefined,
    mapStyleUrl: services.settings.mapStyleUrl ?? null,
  })),
];
