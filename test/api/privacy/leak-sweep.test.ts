import { contract } from '@turnout/domain/api/contract.ts';
import { isAccessError } from '@turnout/domain/api/errors.ts';
import { afterAll, describe, expect, test } from 'vitest';
import { readZip } from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createReadCases } from './read-cases.ts';
import { MARKERS, seedContent } from './seeded-content.ts';

const READ_ROUTE_NAMES = Object.keys(contract).filter((name) => contract[name].method === 'GET');
/** Stands for an image. Every seeded photo is hidden from the outsider. */
const PHOTO_MARKER = 'xphotox';
/** Settings list the people whom the user has blocked, by name. */
const PERMITTED_SECRETS = { listBlocks: ['blockedName'] };

const server = await startTestServer();
afterAll(server.close);
const content = await seedContent(server);
const inputsByRoute = createReadCases(content);
const secrets = {
  ...MARKERS,
  ...content.hiddenIds,
  photo: PHOTO_MARKER,
};

/** Calls a route with each of its inputs, and returns the responses and refusals as text. */
function callRoute(user, routeName) {
  return Promise.all(
    (inputsByRoute[routeName] ?? []).map(async (input) => {
      try {
        const response = await user.api[routeName](input);
        if (contract[routeName].responseMediaType === 'image/jpeg') return PHOTO_MARKER;
        if (contract[routeName].responseMediaType === 'application/zip') {
          return JSON.stringify(await readZip(response));
        }
        return response instanceof Uint8Array
          ? Buffer.from(response).toString()
          : JSON.stringify(response);
      } catch (error) {
        // Any other error means that the case never reached the access check.
        if (!isAccessError(error)) throw error;
        return error.message;
      }
    }),
  );
}

/** The names of the secrets that a response holds. */
function findSecrets(responseText) {
  const names = Object.keys(secrets).filter((name) => responseText.includes(secrets[name]));
  const numbers = new Set(responseText.match(/-?\d+\.\d+/g)?.map(Number));
  for (const { email, homeLat, homeLon } of content.otherUsers) {
    if (responseText.includes(email)) names.push('email');
    if (numbers.has(homeLat) && numbers.has(homeLon)) names.push('home');
  }
  return names;
}

async function listReceivedSecrets(user, routeNames) {
  const responses = await Promise.all(routeNames.map((routeName) => callRoute(user, routeName)));
  return [...new Set(responses.flat().flatMap(findSecrets))].toSorted();
}

test('every read route has a case in read-cases.ts', () => {
  expect(READ_ROUTE_NAMES.filter((routeName) => !inputsByRoute[routeName]?.length)).toEqual([]);
});

describe('an outsider receives no secret', () => {
  test.each(READ_ROUTE_NAMES)('from %s', async (routeName) => {
    expect(await listReceivedSecrets(content.outsider, [routeName])).toEqual(
      PERMITTED_SECRETS[routeName] ?? [],
    );
  });
});

test('the same calls give an insider every secret', async () => {
  expect(await listReceivedSecrets(content.insider, READ_ROUTE_NAMES)).toEqual(
    [...Object.keys(secrets), 'email', 'home'].toSorted(),
  );
});
