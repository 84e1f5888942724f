import { createApiClient, type ApiClient } from '@turnout/domain/api/client.ts';
import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import { hasErrorCode } from '@turnout/domain/api/errors.ts';
import { ACTIVITIES, ACTIVITY_LABELS } from '@turnout/domain/interests/activity.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import type { ProfileChanges } from '@turnout/domain/users/user.ts';
import { zipObject } from 'es-toolkit/array';
import type { SampleAccount } from '../app/src/control-contract.ts';
import { toMessage } from '../runner/messages.ts';
import type { Mailbox } from '../support/mailbox.ts';
import { PEOPLE, USERNAMES, type Person, type Username } from './fixtures/people.ts';

const SAMPLE_PASSWORD = 'sample-leeds-turnout';

export const SAMPLE_ACCOUNTS: SampleAccount[] = USERNAMES.map((username) => {
  const person: Person = PEOPLE[username];
  const activityLabels = listInterests(person).map(({ activity }) => ACTIVITY_LABELS[activity]);
  return {
    displayName: person.name,
    email: toEmail(username),
    password: SAMPLE_PASSWORD,
    summary: person.summary ?? activityLabels.join(', '),
  };
});

interface SampleUser {
  id: string;
  token: string;
  api: ApiClient;
}

export type SampleUsers = Record<Username, SampleUser>;

/** Signs every sample user in, first creating and onboarding those who do not exist. */
export async function signInSampleUsers(serverUrl: string, mailbox: Mailbox): Promise<SampleUsers> {
  const anonymousApi = createApiClient({ serverUrl, fetch });
  const users = await Promise.all(
    USERNAMES.map(async (username) => {
      const { token, user } = await signInOrSignUp(anonymousApi, mailbox, toEmail(username));
      const api = createApiClient({ serverUrl, fetch, token });
      if (user.homeLabel === null) await api.updateMe({ body: toProfile(PEOPLE[username]) });
      return { id: user.id, token, api };
    }),
  );
  return zipObject(USERNAMES, users);
}

/** The one-time code also restores the sample password where a developer has changed it. */
async function signInOrSignUp(
  api: ApiClient,
  mailbox: Mailbox,
  email: string,
): Promise<ResponseOf<'signIn'>> {
  try {
    return await api.signIn({ body: { email, password: SAMPLE_PASSWORD } });
  } catch (error) {
    if (!hasErrorCode(error, 'sign-in-failed')) throw error;
  }
  await api.requestCode({ body: { email } });
  const code = mailbox.messages
    .map(toMessage)
    .findLast(({ recipient }) => recipient === email)?.code;
  if (!code) throw new Error(`The mailbox holds no one-time code for ${email}`);
  return api.signIn({ body: { email, code, password: SAMPLE_PASSWORD } });
}

function toEmail(username: Username): string {
  return `${username}@example.com`;
}

function toProfile(person: Person): ProfileChanges {
  return {
    displayName: person.name,
    homeLat: person.home.lat,
    homeLon: person.home.lon,
    homeLabel: person.home.label,
    interests: listInterests(person),
    goals: [person.goal],
  };
}

function listInterests({ skills }: Person): Interest[] {
  return ACTIVITIES.flatMap((activity) => {
    const skill = skills[activity];
    return skill ? [{ activity, skill }] : [];
  });
}
