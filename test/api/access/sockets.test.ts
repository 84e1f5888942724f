import { CLOSE_CODES } from '@turnout/domain/realtime/protocol.ts';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import { suspendAccount } from '@turnout/server/features/moderation/suspension.ts';
import { createSocketRoutes } from '@turnout/server/socket-routes.ts';
import { afterAll, afterEach, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat.ts';
import { blockUser, removeConnection } from '../../support/people.ts';
import { STRONG_PASSWORD } from '../../support/sign-in.ts';
import { openRawSocket, openThreadSocket } from '../../support/sockets.ts';
import { addSession } from '../../support/users.ts';
import { createSocketMatrix } from './matrix.ts';
import { EVERYONE, SIGNED_OUT, startScenario } from './scenario.ts';

const scenario = await startScenario();
const { server, users, event, community, directThread } = scenario;
const { host, going, member, invited } = users;
const matrix = createSocketMatrix(scenario);
afterEach(scenario.snapshot.revertChanges);
afterAll(server.close);

/** `ready`, or the code with which the server closed the socket. */
async function getOutcome(path, { token = '' }) {
  const socket = await openRawSocket(server.url, path);
  socket.sendFrame({ type: 'auth', token });
  const readOutcome = () => socket.listFrames('ready')[0]?.type ?? socket.getCloseCode();
  await expect.poll(readOutcome).toBeDefined();
  return readOutcome();
}

function getExpectedOutcome(roles, role) {
  if (roles.includes(role)) return 'ready';
  return SIGNED_OUT.includes(role) ? CLOSE_CODES.unauthenticated : CLOSE_CODES.forbidden;
}

test('every socket route has a row in matrix.ts', () => {
  const controller = new AbortController();
  const routes = createSocketRoutes(server.services, controller.signal);
  controller.abort();

  expect(new Set(matrix.map((row) => row.route))).toEqual(new Set(routes.map(({ path }) => path)));
});

test.each(matrix)('$route admits only $roles', async ({ path, roles }) => {
  const outcomes = await Promise.all(
    EVERYONE.map(async (role) => `${role}: ${await getOutcome(path, users[role])}`),
  );

  expect(outcomes).toEqual(EVERYONE.map((role) => `${role}: ${getExpectedOutcome(roles, role)}`));
});

test.each([
  { cause: 'leaving the event', revoke: () => going.api.leaveEvent({ params: event }) },
  {
    cause: 'removal by the host',
    revoke: () => host.api.removeRegistrant({ params: { id: event.id, userId: going.id } }),
  },
  { cause: 'a block by the host', revoke: () => blockUser(host, going) },
  { cause: 'signing out', revoke: () => going.api.signOut() },
  { cause: 'account deletion', revoke: () => going.api.deleteMe({ body: { code: going.code } }) },
  {
    cause: 'suspension',
    revoke: () =>
      runInTransaction(createSystemContext(server.services), (ctx) =>
        suspendAccount(ctx, going.id),
      ),
  },
  {
    cause: 'a password change on another device',
    revoke: async () => {
      const { api } = await addSession(server, going);
      await api.changePassword({ body: { code: going.code, newPassword: STRONG_PASSWORD } });
    },
  },
  {
    cause: 'leaving the community',
    user: member,
    threadId: community.threadId,
    revoke: () => member.api.leaveCommunity({ params: community }),
  },
])(
  'an open socket closes on $cause, before the next message',
  async ({ user = going, threadId = event.threadId, revoke }) => {
    const socket = await openThreadSocket(server.url, threadId, user);

    await revoke();
    await sendMessage(host, threadId, 'Sent afterwards');

    await expect.poll(socket.getCloseCode).toBeOneOf(Object.values(CLOSE_CODES));
    expect(socket.listTexts()).not.toContain('Sent afterwards');
  },
);

test("a direct thread's open socket closes when the connection ends", async () => {
  const socket = await openThreadSocket(server.url, directThread.id, invited);

  await removeConnection(host, invited);

  await expect.poll(socket.getCloseCode).toBe(CLOSE_CODES.forbidden);
});
