import { connectDatabase } from '@turnout/server/db/database.ts';
import { pino } from 'pino';
import { getDatabaseUrl } from '../../../dev/support/databases.ts';

/** For statements that need none of our tables. The caller destroys the result. */
export function connectMaintenanceDatabase() {
  return connectDatabase(getDatabaseUrl('postgres'), pino({ level: 'error' }));
}
