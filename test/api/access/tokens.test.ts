import { CLOSE_CODES, USER_SOCKET_PATH } from '@turnout/domain/realtime/protocol.ts';
import { importTokenKey, signSessionToken } from '@turnout/server/core/sessions.ts';
import { createUnsubscribeUrl } from '@turnout/server/features/notifications/unsubscribe.ts';
import { milliseconds } from 'date-fns/milliseconds';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestApiClient } from '../../support/api-client.ts';
import { openRawSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createAccount } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const idleUser = await createAccount(server);
// Due work does not run, so the idle session's row still exists.
server.clock.advanceBy(milliseconds({ days: 61 }));
const user = await createAccount(server);
const otherUser = await createAccount(server);

const [header, payload, signature] = user.token.split('.');
const { sid: sessionId } = JSON.parse(Buffer.from(payload, 'base64url'));
const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
const otherKey = await importTokenKey('the secret of a different deployment');
const unsubscribeUrl = await createUnsubscribeUrl(server.services, user.id);

describe.each([
  ['that has been idle for 61 days', idleUser.token],
  ["with another user's payload", [header, otherUser.token.split('.')[1], signature].join('.')],
  ['with a truncated signature', user.token.slice(0, -4)],
  ['with the algorithm "none"', [unsignedHeader, payload, ''].join('.')],
  ['signed with another key', await signSessionToken(otherKey, { userId: user.id, sessionId })],
  ['from an unsubscribe link', unsubscribeUrl.split(/[/=]/).at(-1)],
])('a token %s', (_description, token) => {
  test('is refused by the API', async () => {
    const api = createTestApiClient(server, token);

    await expect(api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is refused by a socket', async () => {
    const socket = await openRawSocket(server.url, USER_SOCKET_PATH);

    socket.sendFrame({ type: 'auth', token });

    await expect.poll(socket.getCloseCode).toBe(CLOSE_CODES.unauthenticated);
  });
});
