import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test('two homes in one grid cell are stored as the same point', async () => {
  const firstUser = await createUser(server, { homeLat: 53.80123, homeLon: -1.55678 });
  const secondUser = await createUser(server, { homeLat: 53.79911, homeLon: -1.55901 });

  expect([firstUser.homeLat, firstUser.homeLon]).toEqual([secondUser.homeLat, secondUser.homeLon]);
});

test('an update changes only the given fields', async () => {
  const { api } = await createUser(server);
  const original = await api.getMe();

  expect(await api.updateMe({ body: { units: 'imperial' } })).toEqual({
    ...original,
    units: 'imperial',
  });
});

test('interests are replaced as a whole', async () => {
  const { api } = await createUser(server);
  const interests = [{ activity: 'yoga', skill: 'beginner' }];

  expect(await api.updateMe({ body: { interests } })).toMatchObject({ interests });
});

test('a latitude with no longitude is refused', async () => {
  const { api } = await createUser(server);

  await expect(api.updateMe({ body: { homeLat: 50 } })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});
