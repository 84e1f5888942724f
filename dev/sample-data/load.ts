import type { Mailbox } from '../support/mailbox.ts';
import { signInSampleUsers, type SampleUsers } from './accounts.ts';
import { loadSampleChats } from './chat.ts';
import { loadSampleActivities } from './activities.ts';
import { loadSampleCommunities } from './communities.ts';
import { loadSampleConnections } from './connections.ts';
import { loadSampleEvents } from './events.ts';
import { loadSampleInvitation } from './hosting.ts';
import { loadSampleProfilePhotos } from './photos.ts';
import { loadSampleProgress } from './progress.ts';

interface SampleDataOptions {
  serverUrl: string;
  /** The mailbox that the server sends to. A new account's one-time code is read from it. */
  mailbox: Mailbox;
  /** The server's time, where its clock has been moved. */
  now?: Date;
}

/**
 * Creates, through the API, whichever sample data is missing, and leaves the rest as it is.
 * Returns the sample users, signed in.
 */
export async function loadSampleData({
  serverUrl,
  mailbox,
  now = new Date(),
}: SampleDataOptions): Promise<SampleUsers> {
  const users = await signInSampleUsers(serverUrl, mailbox);
  await loadSampleConnections(users);
  await loadSampleCommunities(users);
  await loadSampleProfilePhotos(users);
  await loadSampleEvents(users, now);
  await loadSampleActivities(users, now);
  await loadSampleChats(users);
  await loadSampleInvitation(users);
  await loadSampleProgress(users, now);
  return users;
}
