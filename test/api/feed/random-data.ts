import { wrapLongitude } from '@turnout/domain/geo/angles.ts';
import { createBoundsAround, getLongitudeSpan } from '@turnout/domain/geo/bounding-box.ts';
import { LEVELS, SKILLS } from '@turnout/domain/interests/skill.ts';
import { addHours } from 'date-fns/addHours';
import { range, uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { createUser } from '../../support/users.ts';

const USER_COUNT = 10;
const COMMUNITY_COUNT = 6;
const SERIES_COUNT = 60;
const SERIES_DATE_COUNT = 4;

/** Few activities and coarse start times give long tiers and many ties. */
export const activityArbitrary = fc.constantFrom('run', 'walk', 'yoga', 'tennis');

/** Multiples of 8 hours, so that some fall on the boundaries of the ranking's time windows. */
export function createInstantArbitrary(now) {
  return fc.integer({ min: -3, max: 24 }).map((multiplier) => addHours(now, 8 * multiplier));
}

/** Points at four scales, so that every radius has some inside it and some outside. */
export function createPointArbitrary(center, scalesM = [1_500, 12_000, 60_000, 300_000]) {
  const fraction = fc.nat(1e6).map((value) => value / 1e6);
  return fc.tuple(fc.constantFrom(...scalesM), fraction, fraction).map(([radiusM, y, x]) => {
    const bounds = createBoundsAround(center, radiusM);
    return {
      lat: bounds.south + y * (bounds.north - bounds.south),
      lon: wrapLongitude(bounds.west + x * getLongitudeSpan(bounds)),
    };
  });
}

/** Fills the database with seeded users, communities and events around `center`. Returns the users. */
export async function insertRandomData(server, { center, now, seed, singleEventCount = 400 }) {
  let nextSeed = seed;
  const drawSamples = (arbitrary, numRuns) =>
    fc.sample(arbitrary, { numRuns, seed: nextSeed++, unbiased: true });
  const insertRows = (table, rows) =>
    server.db
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  const insertSamples = async (table, rowCount, columns) =>
    insertRows(table, await drawSamples(fc.record(columns), rowCount));

  const interest = fc.record({ activity: activityArbitrary, skill: fc.constantFrom(...SKILLS) });
  const interestLists = await drawSamples(fc.array(interest, { maxLength: 3 }), USER_COUNT);
  const users = await Promise.all(
    interestLists.map((interests) =>
      createUser(server, { interests: uniqBy(interests, ({ activity }) => activity) }),
    ),
  );
  const userId = fc.constantFrom(...users.map((user) => user.id));

  const communityIds = await drawSamples(fc.uuid(), COMMUNITY_COUNT);
  await insertRows(
    'threads',
    communityIds.map((id) => ({ id, kind: 'community' })),
  );
  await insertRows(
    'communities',
    communityIds.map((id) => buildCommunityRow(id, now)),
  );
  const communityId = fc.constantFrom(...communityIds);

  const fields = {
    hostId: userId,
    communityId: fc.option(communityId, { freq: 2 }),
    activity: activityArbitrary,
    level: fc.constantFrom(...LEVELS),
    point: createPointArbitrary(center),
    startAt: createInstantArbitrary(now),
    durationHours: fc.constantFrom(1, 30),
    visibility: fc.constantFrom('public', 'public', 'public', 'public', 'invite'),
    status: fc.option(fc.constant('published'), { freq: 8, nil: 'cancelled' }),
  };
  const singleEvents = await drawSamples(fc.record({ ...fields, id: fc.uuid() }), singleEventCount);
  const seriesList = await drawSamples(createSeriesArbitrary(fields), SERIES_COUNT);
  const events = [...singleEvents, ...seriesList.flat()].map((event) => buildEventRow(event, now));
  const seriesIds = events.flatMap((event) => event.seriesId ?? []);
  await insertRows(
    'eventSeries',
    seriesIds.map((id) => ({ id, everyWeeks: 1, dateCount: SERIES_DATE_COUNT })),
  );
  await insertRows(
    'threads',
    events.map(({ id }) => ({ id, kind: 'event' })),
  );
  await insertRows('events', events);

  const createdAt = fc.constant(now);
  await insertSamples('memberships', 15, {
    communityId,
    userId,
    role: fc.constant('member'),
    joinedAt: createdAt,
  });
  await insertSamples('registrations', 800, {
    eventId: fc.constantFrom(...events.map((event) => event.id)),
    userId,
    status: fc.constantFrom('going', 'waitlist', 'left', 'removed'),
    isInvited: fc.boolean(),
    createdAt,
  });
  await insertRows(
    'blocks',
    range(4).map((index) => ({
      blockerId: users[index].id,
      blockedId: users[index + 3].id,
      createdAt: now,
    })),
  );
  return users;
}

/** Weekly dates, about half of which have had some fields edited on their own. */
function createSeriesArbitrary(fields) {
  const edits = fc.option(fc.record(fields, { requiredKeys: [] }), { freq: 2 });
  const dates = range(SERIES_DATE_COUNT).map(() => fc.record({ id: fc.uuid(), edits }));
  return fc
    .tuple(fc.record({ ...fields, seriesId: fc.uuid() }), fc.tuple(...dates))
    .map(([series, seriesDates]) =>
      seriesDates.map((date, index) => ({
        ...series,
        id: date.id,
        startAt: addHours(series.startAt, index * 7 * 24),
        ...date.edits,
      })),
    );
}

export function buildCommunityRow(id, createdAt) {
  return {
    id,
    threadId: id,
    name: 'Club',
    description: '',
    activities: [],
    lat: 0,
    lon: 0,
    areaLabel: 'Area',
    createdAt,
  };
}

function buildEventRow({ point, durationHours, ...event }, createdAt) {
  return {
    ...event,
    ...point,
    threadId: event.id,
    endAt: addHours(event.startAt, durationHours),
    title: 'Event',
    description: '',
    timeZone: 'UTC',
    placeLabel: 'Park',
    capacity: 20,
    createdAt,
  };
}
