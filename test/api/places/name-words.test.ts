import { hasNameWords, hasNameWordsUnindexed } from '@turnout/server/features/places/name-words.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

const fragment = fc.constantFrom(
  'a',
  'É',
  'run',
  'ning',
  '東',
  '🏃',
  '5',
  ' ',
  ' ',
  ..."'’-_+(\\$",
);

test('a name matches the same searches with and without its index', async () => {
  const names = await fc.sample(fc.string({ unit: fragment }), { numRuns: 200, seed: 1 });
  const listMatches = async (condition) =>
    (
      await sql`select name from unnest(${names}::text[]) as name where ${condition}`.execute(
        server.db,
      )
    ).rows;

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fragment, maxLength: 4 }), async (searchText) => {
      expect(await listMatches(hasNameWordsUnindexed('name', searchText))).toEqual(
        await listMatches(hasNameWords('name', searchText)),
      );
    }),
    { seed: 1 },
  );
});
