import { InvalidArgumentError, Option, type Command } from '@commander-js/extra-typings';
import { findTimeZone } from '@turnout/domain/time/time-zone.ts';
import { getOfferStatus } from '../../features/card/offer-status.ts';
import { logAdminAction } from '../action-log.ts';
import { parseFilePath, parseId } from '../arguments.ts';
import { runWithDatabase } from '../context.ts';
import { DATE_ORDERS } from '../offers/dates.ts';
import { importOfferFile } from '../offers/import.ts';
import { toOfferColumns } from '../offers/report.ts';
import { formatTable, toPlainLine } from '../output.ts';

const IMPORT_HELP = `
The file has the columns partnerName, title, terms, validFrom, validTo and code:

  partnerName,title,terms,validFrom,validTo,code
  Lakeside Café,Free coffee,One per member,2027-01-01,2027-03-31,COFFEE27

A row updates its partner's offer with the same code, or else with the same
title and overlapping dates. If any row has a fault, nothing is imported.`;

export function addOfferCommands(program: Command): void {
  const offers = program
    .command('offers')
    .description("import, list and withdraw partners' offers");
  const systemTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  offers
    .command('import')
    .description('add and update offers from a CSV file')
    .argument('<file>', 'the CSV file', parseFilePath)
    .option('--dry-run', 'show what would change, and save nothing')
    .option('--time-zone <zone>', 'the IANA zone of the dates', parseTimeZone, systemTimeZone)
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2027').choices(DATE_ORDERS))
    .option('--encoding <name>', "the file's encoding, such as windows-1252", 'utf-8')
    .addHelpText('after', IMPORT_HELP)
    .action(importOfferFile);
  offers
    .command('list')
    .description('list every offer with its redemption counts')
    .action(printOffers);
  offers
    .command('withdraw')
    .description('hide an offer and expire its unused codes')
    .argument('<id>', 'the id that "offers list" shows', parseId)
    .action((offerId) => changeAvailability(offerId, 'withdraw'));
  offers
    .command('restore')
    .description('undo a withdrawal')
    .argument('<id>', 'the id that "offers list" shows', parseId)
    .action((offerId) => changeAvailability(offerId, 'restore'));
}

function parseTimeZone(name: string): string {
  const timeZone = findTimeZone(name);
  if (!timeZone) throw new InvalidArgumentError('Expected an IANA name, such as Europe/London.');
  return timeZone;
}

async function printOffers(): Promise<void> {
  const rows = await runWithDatabase(async ({ db, now }) => {
    const offers = await db
      .selectFrom('offers')
      .leftJoin('redemptions', 'redemptions.offerId', 'offers.id')
      .selectAll('offers')
      .select(({ fn }) => [
        fn.count<number>('redeemedAt').as('redeemedCount'),
        fn.count<number>('usedAt').as('usedCount'),
      ])
      .groupBy('offers.id')
      .orderBy('validTo', 'desc')
      .orderBy('partnerName')
      .orderBy('title')
      .execute();
    return offers.map((offer) => ({
      Id: offer.id,
      ...toOfferColumns(offer),
      Status: getOfferStatus(offer, now),
      Redeemed: offer.redeemedCount,
      Used: offer.usedCount,
    }));
  });
  console.log(formatTable(rows, 'There are no offers. Add some with "offers import".'));
}

async function changeAvailability(offerId: string, action: 'withdraw' | 'restore'): Promise<void> {
  const description = await runWithDatabase(async (ctx) => {
    const offer = await ctx.db
      .updateTable('offers')
      .set({ withdrawnAt: action === 'withdraw' ? ctx.now : null })
      .where('id', '=', offerId)
      .returning(['partnerName', 'title'])
      .executeTakeFirst();
    if (!offer) throw new Error(`No offer has the id ${offerId}. See "offers list".`);
    const detail = `${offer.title} (${offer.partnerName})`;
    await logAdminAction(ctx, { command: `offers ${action}`, subject: offerId, detail });
    return detail;
  });
  console.log(`${action === 'withdraw' ? 'Withdrawn' : 'Restored'}: ${toPlainLine(description)}`);
}
