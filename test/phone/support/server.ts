import { createApiClient } from '@turnout/domain/api/client.ts';
import { REQUEST_TIMEOUT_MS } from '../../support/api-client.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { nodeFetch } from './node-fetch.ts';

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

async function callFixture(path, body = {}) {
  const response = await nodeFetch(`${process.env.TEST_FIXTURE_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Fixture ${path} failed: ${await response.text()}`);
  return response.json();
}

function addApiClient(account) {
  return {
    ...account,
    api: createApiClient(
      { serverUrl, fetch: nodeFetch, token: account.token },
      { timeoutMs: REQUEST_TIMEOUT_MS },
    ),
  };
}

/** An account that has not been through onboarding. */
export async function createAccount() {
  return addApiClient(await callFixture('/accounts'));
}

/** An onboarded user. Its `api` works while the phone is offline. */
export async function createUser(profile) {
  return addApiClient(await callFixture('/users', profile));
}

/** Coordinates over 100 km from those of any other test, because all tests share one server. */
export function reserveArea() {
  return callFixture('/areas');
}

export function getMail(recipient) {
  return callFixture('/mail', { recipient });
}

/** An onboarded user whose home is at `area`. */
export function createResident(area, profile) {
  return createUser({ homeLat: area.lat, homeLon: area.lon, ...profile });
}

/** A user, and another user's published "Park run", which is the only event near them. */
export async function createUserNearEvent(eventFields) {
  const area = await reserveArea();
  const [user, host] = await Promise.all([createResident(area), createResident(area)]);
  const event = await createPublishedEvent(host, { ...area, ...eventFields });
  return { user, host, event, area };
}
