import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const MORNING = { date: '2027-03-01', kg: 80, loggedAt: '2027-03-01T07:00:00-08:00' };
const EVENING = { date: '2027-03-01', kg: 79.5, loggedAt: '2027-03-01T20:00:00-08:00' };
const NEXT_MORNING = { date: '2027-03-02', kg: 79, loggedAt: '2027-03-02T07:00:00-08:00' };

const server = await startTestServer({ now: '2027-03-03T00:00:00Z' });
afterAll(server.close);

function logWeight(user, { date, ...body }) {
  return user.api.logWeight({ params: { date }, body });
}

async function listWeights(user) {
  return (await user.api.listWeights()).items.map(({ date, kg }) => [date, kg]);
}

test.each([
  ['in order', [MORNING, EVENING, NEXT_MORNING]],
  ['in reverse', [NEXT_MORNING, EVENING, MORNING]],
])('the entry typed later wins its local day when entries arrive %s', async (_name, entries) => {
  const user = await createUser(server);

  for (const entry of entries) await logWeight(user, entry);

  expect(await listWeights(user)).toEqual([
    ['2027-03-02', 79],
    ['2027-03-01', 79.5],
  ]);
});

test('an older entry that arrives late does not undo a deletion', async () => {
  const user = await createUser(server);
  await user.api.deleteWeight({
    params: { date: EVENING.date },
    query: { loggedAt: EVENING.loggedAt },
  });

  await logWeight(user, MORNING);

  expect(await listWeights(user)).toEqual([]);
});

test('an entry from a clock that is a year fast does not outrank a later correction', async () => {
  const user = await createUser(server);
  await logWeight(user, { ...MORNING, loggedAt: '2028-03-01T07:00:00Z' });

  await logWeight(user, { ...EVENING, loggedAt: server.clock.getNow().toISOString() });

  expect(await listWeights(user)).toEqual([['2027-03-01', 79.5]]);
});

test.each([19.99, 400.01])('%d kg is refused', async (kg) => {
  await expect(logWeight(await createUser(server), { ...MORNING, kg })).rejects.toMatchObject({
    fields: { kg: 'Weight must be between 20 and 400 kg' },
  });
});

test('a date that does not exist is refused', async () => {
  const entry = { ...MORNING, date: '2027-02-30' };

  await expect(logWeight(await createUser(server), entry)).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test("weights are their owner's alone", async () => {
  const [owner, other] = await createUsers(server, 2);
  await logWeight(owner, MORNING);

  expect(await listWeights(other)).toEqual([]);
});
