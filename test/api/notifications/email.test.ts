import { afterAll, expect, test } from 'vitest';
import { toUserInput } from '../../support/clubs.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);

function listMail(user) {
  return server.mailbox.messages.filter(({ recipients }) => recipients.includes(user.email));
}

function listOwedEmails() {
  return server.db.selectFrom('owedEmails').selectAll().execute();
}

async function cancelJoinedEvent(user, title = 'Park run') {
  const event = await createPublishedEvent(host, { title });
  await joinInOrder(event, [user]);
  await host.api.cancelEvent({ params: { id: event.id }, body: {} });
}

async function createUserWithUnsubscribeUrl() {
  const user = await createUser(server);
  await cancelJoinedEvent(user);
  await expect.poll(() => listMail(user)).toHaveLength(1);
  return { user, unsubscribeUrl: /\S+\/unsubscribe\S+/.exec(listMail(user)[0].text)[0] };
}

/** Leaves `user` owed one e-mail, whose first attempt failed because the mailer was down. */
async function queueEmail(user) {
  const { mailer } = server.services;
  server.services.mailer = { sendMail: () => Promise.reject(new Error('connect ECONNREFUSED')) };
  await cancelJoinedEvent(user);
  const getRetryDelayMs = async () => {
    const [{ attemptCount, nextAttemptAt }] = await listOwedEmails();
    return attemptCount === 1 ? nextAttemptAt - server.clock.getNow() : Infinity;
  };
  await expect.poll(getRetryDelayMs).toBeLessThanOrEqual(15_000);
  server.services.mailer = mailer;
}

test('a promotion is e-mailed at once, with a link to the event', async () => {
  const [first, second] = await createUsers(server, 2);
  const event = await createPublishedEvent(host, { capacity: 1 });
  await joinInOrder(event, [first, second]);

  await first.api.leaveEvent({ params: { id: event.id } });

  await expect
    .poll(() => listMail(second))
    .toMatchObject([
      {
        subject: "You're in: Park run",
        text: expect.stringContaining(`${server.url}/events/${event.id}`),
      },
    ]);
});

test('a removal and a readmission are e-mailed', async () => {
  const user = await createUser(server);
  const event = await createPublishedEvent(host);
  await joinInOrder(event, [user]);

  await host.api.removeRegistrant(toUserInput(event, user));
  await host.api.readmitRegistrant(toUserInput(event, user));

  await expect
    .poll(() => new Set(listMail(user).map(({ subject }) => subject)))
    .toEqual(new Set(['Removed: Park run', 'Readmitted: Park run']));
});

test('an approved request to join is e-mailed', async () => {
  const user = await createUser(server);
  const community = await createCommunity(host, { requiresApproval: true });
  await joinCommunity(community, [user]);

  await host.api.approveMember(toUserInput(community, user));

  await expect
    .poll(() => listMail(user))
    .toMatchObject([{ subject: `Welcome to ${community.name}` }]);
});

test('a title that looks like a mail header stays text', async () => {
  const user = await createUser(server);

  await cancelJoinedEvent(user, 'Run\r\nBcc: other@example.com');

  await expect
    .poll(() => listMail(user))
    .toMatchObject([
      { recipients: [user.email], subject: 'Cancelled: Run Bcc: other@example.com' },
    ]);
});

test('no e-mail is sent to a user who has turned it off', async () => {
  const user = await createUser(server, { receivesEmail: false });

  await cancelJoinedEvent(user);

  await expect.poll(listOwedEmails).toEqual([]);
  expect(listMail(user)).toEqual([]);
});

test('opening the unsubscribe link changes nothing', async () => {
  const { user, unsubscribeUrl } = await createUserWithUnsubscribeUrl();

  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<form method="post">');
  expect(await user.api.getMe()).toMatchObject({ receivesEmail: true });
});

test("a mail client's one-click request unsubscribes", async () => {
  const { user } = await createUserWithUnsubscribeUrl();
  const { unsubscribe } = listMail(user)[0].headers.get('list');

  await fetch(unsubscribe.url, {
    method: 'POST',
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  });

  expect(await user.api.getMe()).toMatchObject({ receivesEmail: false });
});

test('an unsubscribe token and a session token cannot replace each other', async () => {
  const { user, unsubscribeUrl } = await createUserWithUnsubscribeUrl();
  const headers = { authorization: `Bearer ${new URL(unsubscribeUrl).searchParams.get('token')}` };

  expect((await fetch(`${server.url}/api/me`, { headers })).status).toBe(401);
  expect((await fetch(`${server.url}/unsubscribe?token=${user.token}`)).status).toBe(400);
});

test('a failed e-mail is retried, and arrives once', async () => {
  const user = await createUser(server);
  await queueEmail(user);

  await server.advanceClock({ minutes: 1 });
  await server.advanceClock({ minutes: 10 });

  expect(listMail(user)).toHaveLength(1);
});
