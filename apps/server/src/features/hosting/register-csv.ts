import { REGISTER_STATUS_LABELS } from '@turnout/domain/hosting/register.ts';
import { stringify } from 'csv-stringify/sync';
import type { ReadContext } from '../../core/context.ts';
import { findHostedEvent } from '../events/locks.ts';
import { listGuests } from './guests.ts';
import { selectRegister } from './register.ts';

const COLUMNS = {
  displayName: 'Name',
  status: 'Status',
  waitlistPosition: 'Waitlist position',
  checkedIn: 'Checked in',
  isWalkIn: 'Walk-in',
  isNoShow: 'No-show',
};

export async function exportRegister(ctx: ReadContext, eventId: string): Promise<Uint8Array> {
  await findHostedEvent(ctx, eventId);
  const registrants = await selectRegister(ctx, eventId)
    .select(['displayName', 'status', 'waitlistPosition', 'checkedIn', 'isWalkIn', 'isNoShow'])
    .execute();
  const guests = await listGuests(ctx, eventId);
  const rows = [
    ...registrants.map((registrant) => ({
      ...registrant,
      status: REGISTER_STATUS_LABELS[registrant.status],
    })),
    ...guests.map(({ name }) => ({
      displayName: name,
      status: 'Guest',
      checkedIn: true,
      isWalkIn: true,
      isNoShow: false,
    })),
  ];
  const text = stringify(rows, {
    columns: COLUMNS,
    header: true,
    // Without the byte order mark, Excel reads the file in the system's legacy encoding.
    bom: true,
    record_delimiter: 'windows',
    // A name is users' text. Quotes keep it in one cell where the separator is a semicolon.
    escape_formulas: true,
    quoted_string: true,
    cast: { boolean: (value) => (value ? 'Yes' : 'No') },
  });
  return Buffer.from(text);
}
