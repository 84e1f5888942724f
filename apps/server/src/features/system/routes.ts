import { contract } from '@turnout/domain/api/contract.ts';
import { sql } from 'kysely';
import { definePublicRoute, type Route } from '../../http/route.ts';

export const systemRoutes: Route[] = [
  definePublicRoute(contract.getHealth, async (ctx) => {
    await sql`select 1`.execute(ctx.db);
    return { status: 'ok' as const };
  }),
  definePublicRoute(contract.getConfig, ({ services }) => ({
    isSmsEnabled: services.sms !== undefined,
    mapStyleUrl: services.settings.mapStyleUrl ?? null,
  })),
];
