import path from 'node:path';
import { Cli } from 'kysely-codegen';
import { createMigratedDatabase } from './support/migrated-database.ts';

const database = await createMigratedDatabase();
try {
  await new Cli().generate({
    url: database.url,
    dialect: 'postgres',
    outFile: path.resolve(import.meta.dirname, '../apps/server/src/db/tables.ts'),
    verify: process.argv.includes('--verify'),
    includePattern: 'public.*',
    camelCase: true,
    // These match the type parsers in `connectDatabase`.
    typeMapping: { int8: 'number', date: 'string' },
    customImports: {
      AchievementCode: '@turnout/domain/achievements/targets.ts',
      Activity: '@turnout/domain/interests/activity.ts',
      NotificationKind: '@turnout/domain/notifications/notification.ts',
    },
    overrides: {
      columns: {
        'achievements.code': 'AchievementCode',
        'communities.activities': 'Activity[]',
        'event_series.every_weeks': '1 | 2',
        'events.activity': 'Activity',
        'interests.activity': 'Activity',
        'notifications.kind': 'NotificationKind',
      },
    },
  });
} finally {
  await database.drop();
}
