import { parseOffers } from '@turnout/server/admin/offers/parse.ts';
import { applyOfferChanges, planOfferChanges } from '@turnout/server/admin/offers/save.ts';
import { connectDatabase } from '@turnout/server/db/database.ts';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { pino } from 'pino';

/** The API cannot create offers, so they go through the importer. Each load moves their dates. */
export async function loadSampleOffers(databaseUrl: string, now: Date): Promise<void> {
  const rows = parseOffers(buildCsv(now), { timeZone: 'Europe/London', dateOrder: undefined });
  await using pool = connectDatabase(databaseUrl, pino({ level: 'silent' }));
  await pool.transaction().execute(async (db) => {
    await applyOfferChanges({ db, now }, await planOfferChanges({ db, now }, rows));
  });
}

function buildCsv(now: Date): string {
  const formatDay = (dayOffset: number): string =>
    lightFormat(addDays(now, dayOffset), 'yyyy-MM-dd');
  const start = formatDay(-7);
  return `partnerName,title,terms,validFrom,validTo,code
    Lakeside Café (sample),Free coffee after your run,"Any regular hot drink, until noon.",${start},${formatDay(14)},COFFEE
    Stride Running Shop (sample),15% off shoes,Full-price pairs in store. Includes a gait check.,${start},${formatDay(45)},STRIDE15
    Canal Yoga Studio (sample),Your first class free,For new students. Mats are provided.,${start},${formatDay(90)},FIRSTFLOW`;
}
