import { hasNameWords, hasNameWordsUnindexed } from '@turnout/server/features/places/name-words.ts';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

// A search uses either condition, depending on how common its words are.
describe.each(Object.entries({ hasNameWords, hasNameWordsUnindexed }))('%s', (_name, hasWords) => {
  async function isMatch(searchText, name) {
    const { rows } = await sql`
      select ${hasWords('name', searchText)} as is_match from (select ${name}::text as name) as names
    `.execute(server.db);
    return rows[0].isMatch;
  }

  test.each([
    ['strasse', 'Straße Lauf'],
    ['lete velo', 'L’été à vélo'],
    ["o's", "O'Sullivan cup"],
    ['side 5', '5-a-side football'],
    ['10,5km', '10.5km loop'],
    ['run', 'Park\trun'],
    ['(c++) [devs]', 'C++ devs'],
    ['👩‍👩‍👧 walk', '👩‍👩‍👧 Walk'],
    ['北京', '北京朝阳公园晨跑'],
    ['пробеж', 'Утренняя пробежка'],
    ['Αθηνα', 'Τρέξιμο στην Αθήνα'],
    ['दौड़', 'सुबह की दौड़'],
  ])('"%s" matches "%s"', async (searchText, name) => {
    expect(await isMatch(searchText, name)).toBe(true);
  });

  test.each([
    ['running', 'Trailrunning'],
    ['marathons', 'Marathon'],
    ['park yoga', 'Park run'],
    ['p_k', 'Pyke run'],
    ['p%k', 'Park run'],
    ["o's", 'Open swim'],
  ])('"%s" does not match "%s"', async (searchText, name) => {
    expect(await isMatch(searchText, name)).toBe(false);
  });
});
