import { PHOTO_SIZES } from '@turnout/domain/photos/photo.ts';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, runQuery } from '../../../dev/support/databases.ts';
import { countRowsByTable, readSnapshots, restoreServer } from '../../stored-data/snapshot.ts';
import { createTestApiClient } from '../../support/api-client.ts';
import { downloadPhoto } from '../../support/photos.ts';

const SCHEMA_QUERY = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, generation_expression) as definition
  from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select concat_ws(' ', conrelid::regclass, conname, confdeltype)
  from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
  union all select concat_ws(' ', enumtypid::regtype, enumlabel) from pg_enum
  union all select concat_ws(' ', tgrelid::regclass, tgname) from pg_trigger where not tgisinternal`;

async function listSchemaDefinitions(databaseUrl) {
  const { rows } = await runQuery(databaseUrl, SCHEMA_QUERY);
  return rows.map(({ definition }) => definition).sort();
}

describe.each(readSnapshots())('the database of release $version, once migrated', (snapshot) => {
  const { expected } = snapshot;
  let server, api;
  beforeAll(async () => {
    server = await restoreServer(snapshot);
    api = createTestApiClient(server, snapshot.phone.token);
  });
  afterAll(() => server.close());

  test('has the schema of a new database', async ({ onTestFinished }) => {
    const newDatabase = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
    onTestFinished(newDatabase.drop);

    expect(await listSchemaDefinitions(server.environment.DATABASE_URL)).toEqual(
      await listSchemaDefinitions(newDatabase.url),
    );
  });

  test('keeps every row', async () => {
    expect(await countRowsByTable(server.environment.DATABASE_URL)).toMatchObject(
      server.initialRowCounts,
    );
  });

  test.each(expected.reads)(
    'gives the same response to $name',
    async ({ name, input, response }) => {
      expect(await api[name](input)).toMatchObject(response);
    },
  );

  test("accepts the user's password", async () => {
    const { user } = await server.anonymousApi.signIn({ body: expected.credentials });

    expect(user.id).toBe(expected.userId);
  });

  test.each(expected.linkPaths)('serves the link %s', async (linkPath) => {
    expect(await fetch(server.url + linkPath)).toMatchObject({ status: 200 });
  });

  test.each(PHOTO_SIZES)('serves the photo in size %s', async (size) => {
    const bytes = await downloadPhoto({ api }, expected.photoUrl, size);

    expect(await sharp(bytes).stats()).toMatchObject({ isOpaque: true });
  });
});
