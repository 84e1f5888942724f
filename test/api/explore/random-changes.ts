import { addHours } from 'date-fns/addHours';
import * as fc from 'fast-check';
import { createInstantArbitrary, createPointArbitrary } from '../feed/random-data.ts';

/** An arbitrary of queries, each of which changes something that the map depends on. */
export async function createChangeArbitrary(db, { center, now, users }) {
  const createIdArbitrary = async (table) => {
    const rows = await db.selectFrom(table).select('id').orderBy('id').execute();
    return fc.constantFrom(...rows.map((row) => row.id));
  };
  const eventId = await createIdArbitrary('events');
  const communityId = await createIdArbitrary('communities');
  const seriesId = await createIdArbitrary('eventSeries');
  const userId = fc.constantFrom(...users.map((user) => user.id));
  const point = createPointArbitrary(center);

  const eventColumns = fc.oneof(
    point,
    createInstantArbitrary(now).map((startAt) => ({ startAt, endAt: addHours(startAt, 1) })),
    fc.record({ status: fc.constantFrom('draft', 'published', 'cancelled', 'completed') }),
    fc.record({ visibility: fc.constantFrom('public', 'invite') }),
    fc.record({ visibility: fc.constant('members'), communityId }),
    fc.record({ hostId: fc.option(userId) }),
    fc.record({ seriesId: fc.option(seriesId) }),
  );
  const createUpdateArbitrary = (table, keyColumn, key, columns) =>
    fc
      .tuple(key, columns)
      .map(([keyValue, values]) =>
        db.updateTable(table).set(values).where(keyColumn, '=', keyValue),
      );

  return fc.oneof(
    { weight: 12, arbitrary: createUpdateArbitrary('events', 'id', eventId, eventColumns) },
    eventId.map((id) => db.deleteFrom('events').where('id', '=', id)),
    createUpdateArbitrary('communities', 'id', communityId, point),
    createUpdateArbitrary('communities', 'id', communityId, fc.record({ ownerId: userId })),
    createUpdateArbitrary(
      'memberships',
      'userId',
      userId,
      fc.record({ role: fc.constantFrom('member', 'host') }),
    ),
  );
}
